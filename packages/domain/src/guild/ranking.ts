import { mondayOf } from '../time/index.ts';

export const RANKING_PERIODS = { month: '30 dias', week: 'Semana', all: 'Geral' } as const;
export type RankingPeriod = keyof typeof RANKING_PERIODS;

/** What one day can add to the week and the 30 days, so that a marathon of marks does not win them. */
export const DAILY_RANKING_CAP = 300;

/** The first community day that a period counts. */
export function periodStart(period: 'month' | 'week', today: number): number {
  return period === 'month' ? today - 29 : mondayOf(today);
}
