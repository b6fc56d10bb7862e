/** Written records that tests rely on. */
export const TITLES = {
  /** 28 episodes. */
  frieren: 52991,
  /** 12 episodes. */
  onePunchMan: 30276,
  /** 148 episodes. */
  hunter: 11061,
  /** No total. */
  onePiece: 21,
} as const;

export const UNKNOWN_ANIME = 999_999_999;
