import { subtract, union, type Range, type Ranges } from './ranges.ts';

/** Who last wrote a cell, when, and in which revision. A tuple, because a long series stores one per episode. */
export type Stamp = [device: number, at: number, rev: number];

export type Field = 'status' | 'favorite' | 'private' | 'score';

/** Each field and each episode is a cell. A cell without a stamp, as after an import, loses to any edit. */
export interface Stamps extends Partial<Record<Field, Stamp>> {
  episodes: [...Range, ...Stamp][];
  /** The last edit that put the entry on the list, or confirmed it there. */
  presence?: Stamp;
  /** The last removal. After a clean start it guards every cell that has no stamp of its own. */
  removal?: Stamp;
  /** The entry was started clean after `removal`. */
  isFresh?: true;
}

export const NO_STAMPS: Stamps = { episodes: [] };

export interface Writer {
  device: number;
  at: number;
  /** The revision that it had seen. */
  baseRev: number;
  /** The revision that it is writing. */
  rev: number;
}

export function stampOf({ device, at, rev }: Writer): Stamp {
  return [device, at, rev];
}

export function hasSeen(writer: Writer, stamp: Stamp | undefined): boolean {
  return !stamp || stamp[0] === writer.device || stamp[2] <= writer.baseRev;
}

/** An edit wins a cell if its device wrote the cell, had seen its value, or is later. */
export function wins(writer: Writer, stamp: Stamp | undefined): boolean {
  return hasSeen(writer, stamp) || writer.at > (stamp?.[1] ?? 0);
}

export function winsEpisodes(writer: Writer, { episodes }: Stamps, wanted: Ranges): Ranges {
  const lost = episodes.filter(([, , ...stamp]) => !wins(writer, stamp)).map(([from, to]): Range => [from, to]);
  return subtract(wanted, union(lost));
}

export function stampEpisodes(writer: Writer, { episodes }: Stamps, won: Ranges): Stamps['episodes'] {
  const stamped = (ranges: Ranges, stamp: Stamp): Stamps['episodes'] => ranges.map((range) => [...range, ...stamp]);
  const kept = episodes.flatMap(([from, to, ...stamp]) => stamped(subtract([[from, to]], won), stamp));
  return [...kept, ...stamped(won, stampOf(writer))];
}

export function allStamps({ episodes, status, favorite, private: hidden, score, presence }: Stamps): Stamp[] {
  const fields = [status, favorite, hidden, score, presence].filter((stamp) => stamp !== undefined);
  return [...fields, ...episodes.map(([, , ...stamp]) => stamp)];
}
