export const XP_POINTS = { episode: 1, completion: 20, review: 30 } as const;
export type XpKind = keyof typeof XP_POINTS;

export const RANKS = [
  { name: 'Novato', xp: 0 },
  { name: 'Aprendiz', xp: 100 },
  { name: 'Guerreiro', xp: 500 },
  { name: 'Veterano', xp: 1500 },
  { name: 'Mestre', xp: 5000 },
  { name: 'Lenda', xp: 15000 },
] as const;

export type Rank = (typeof RANKS)[number];
export type RankName = Rank['name'];

export function rankFor(xp: number): Rank {
  return RANKS.filter((rank) => rank.xp <= xp).at(-1) ?? RANKS[0];
}

export function nextRankFor(xp: number): Rank | null {
  return RANKS.find((rank) => rank.xp > xp) ?? null;
}
