import { HOUR } from '../time/index.ts';
import { keysOf } from './vocabulary.ts';

/** Shown with their months, because Japan's winter is Brazil's summer. */
export const SEASONS = {
  winter: { name: 'Inverno', months: 'jan-mar' },
  spring: { name: 'Primavera', months: 'abr-jun' },
  summer: { name: 'Verão', months: 'jul-set' },
  fall: { name: 'Outono', months: 'out-dez' },
} as const;

export type Season = keyof typeof SEASONS;

export interface SeasonOfYear {
  season: Season;
  year: number;
}

const JAPAN_OFFSET = 9 * HOUR;

function fromQuarters(quarters: number): SeasonOfYear {
  return { season: keysOf(SEASONS)[quarters % 4] as Season, year: Math.floor(quarters / 4) };
}

export function seasonAt(instant: number): SeasonOfYear {
  const date = new Date(instant + JAPAN_OFFSET);
  return fromQuarters(date.getUTCFullYear() * 4 + Math.floor(date.getUTCMonth() / 3));
}

export function shiftSeason({ season, year }: SeasonOfYear, steps: number): SeasonOfYear {
  return fromQuarters(year * 4 + keysOf(SEASONS).indexOf(season) + steps);
}

/** "Inverno 2027 (jan-mar)". */
export function describeSeason(season: Season, year?: number | null): string {
  return [SEASONS[season].name, year, `(${SEASONS[season].months})`].filter(Boolean).join(' ');
}
