export const MAX_TIERS = 10;
export const MAX_ITEMS = 500;
export const TIER_SUBJECTS = {
  characters: 'Personagens',
  villains: 'Vilões',
  openings: 'Aberturas',
  other: 'Animes e outros',
} as const;
export const TIER_COLORS = [
  '#FF7F7F',
  '#FFB26B',
  '#FFDF7F',
  '#9BE59B',
  '#8FC7FF',
  '#C3A6FF',
  '#FFA6D9',
  '#8FE3D6',
  '#D9C7A6',
  '#C4C4CF',
];

export type TierSubject = keyof typeof TIER_SUBJECTS;

export interface TierItem {
  /** Unique in its list. */
  key: string;
  label: string;
  ref?: string;
  imageUrl?: string;
}

export interface Board {
  tiers: { label: string; items: TierItem[] }[];
  /** The items that are not ranked yet. */
  tray: TierItem[];
}

/** A tier's position, or the tray. */
export type Zone = number | 'tray';

export const EMPTY_BOARD: Board = { tiers: ['S', 'A', 'B', 'C', 'D'].map((label) => ({ label, items: [] })), tray: [] };

export function allItems({ tiers, tray }: Board): TierItem[] {
  return [...tiers.flatMap(({ items }) => items), ...tray];
}

/** A zone whose items come back the same keeps its identity, so that the screen does not redraw it. */
export function mapZones(board: Board, change: (items: TierItem[], zone: Zone) => TierItem[]): Board {
  const keep = (before: TierItem[], after: TierItem[]): TierItem[] =>
    before.length === after.length && before.every((item, n) => item === after[n]) ? before : after;
  return {
    tiers: board.tiers.map((tier, zone) => ({ ...tier, items: keep(tier.items, change(tier.items, zone)) })),
    tray: keep(board.tray, change(board.tray, 'tray')),
  };
}

export function removeItem(board: Board, key: string): Board {
  return mapZones(board, (items) => items.filter((item) => item.key !== key));
}

/** `index` counts the zone's other items; without it the item goes last. */
export function moveItem(board: Board, key: string, to: Zone, index = Infinity): Board {
  const moved = allItems(board).filter((item) => item.key === key);
  return mapZones(removeItem(board, key), (items, zone) =>
    zone === to ? [...items.slice(0, index), ...moved, ...items.slice(index)] : items,
  );
}

/** Leaves out what the board already has, and what would pass its limit. */
export function addItems(board: Board, added: TierItem[], to: Zone = 'tray'): Board {
  const present = new Set(allItems(board).map(({ key }) => key));
  const fresh = added.filter(({ key }) => !present.has(key)).slice(0, MAX_ITEMS - present.size);
  return mapZones(board, (items, zone) => (zone === to ? [...items, ...fresh] : items));
}

/** Its items go back to the tray. */
export function removeTier({ tiers, tray }: Board, position: number): Board {
  return { tiers: tiers.filter((_, n) => n !== position), tray: [...tray, ...(tiers[position]?.items ?? [])] };
}

export function swapTiers(board: Board, a: number, b: number): Board {
  return { ...board, tiers: board.tiers.map((tier, n) => board.tiers[n === a ? b : n === b ? a : n] ?? tier) };
}

/** Tens go in the first tier, nines in the second and so on; the last takes the rest. */
export function addByScore(board: Board, scored: { item: TierItem; score: number }[]): Board {
  const last = board.tiers.length - 1;
  return board.tiers.reduce(
    (filled, _, zone) =>
      addItems(
        filled,
        scored.filter(({ score }) => Math.min(10 - score, last) === zone).map(({ item }) => item),
        zone,
      ),
    board,
  );
}
