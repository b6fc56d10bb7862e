import { LIST_STATUSES } from '../list/index.ts';

export const SOURCE_STATUSES = {
  ...LIST_STATUSES,
  repeating: 'Reassistindo',
  unknown: 'Sem situação conhecida',
} as const;
export type SourceStatus = keyof typeof SOURCE_STATUSES;

/** One entry of another tracker, in terms that every source shares. */
export interface SourceRow {
  /** The source's own id, where it is not MyAnimeList's. */
  sourceId?: number;
  malId: number | null;
  title: string | null;
  status: SourceStatus;
  progress: number;
  total: number | null;
  score: number | null;
  startedAt: string | null;
  finishedAt: string | null;
  private: boolean;
}

/** Zero is no score, and any other stays a score. */
export function fromHundredPoints(points: number | null | undefined): number | null {
  return points && points > 0 ? Math.min(10, Math.max(1, Math.round(points / 10))) : null;
}

/** `YYYY-MM-DD`, or as much of it as is known and possible. */
export function partialDate(year?: number | null, month?: number | null, day?: number | null): string | null {
  if (!year || year < 1900 || year > 9999) return null;
  if (!month || month < 1 || month > 12) return String(year);
  const isRealDay = day && new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
  return [year, month, ...(isRealDay ? [day] : [])].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Rows that repeat an id count once, and the first stands. */
export function distinctRows(rows: SourceRow[]): SourceRow[] {
  const seen = new Set<string>();
  return rows.filter(({ sourceId, malId }) => {
    const keys = [sourceId && `source ${sourceId}`, malId && `mal ${malId}`].filter((key) => typeof key === 'string');
    const isNew = !keys.some((key) => seen.has(key));
    for (const key of keys) seen.add(key);
    return isNew;
  });
}
