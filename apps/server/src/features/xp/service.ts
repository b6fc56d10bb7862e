import { XP_POINTS, type XpKind } from '@anime/domain/guild';
import { countOf, intersect, subtract, union, type Range, type Ranges } from '@anime/domain/list';
import { inChunks } from '../../platform/db/chunks.ts';
import type { Db } from '../../platform/db/schema.ts';

/** What earned XP before an edit and what earns it now. */
export interface AwardChange {
  animeId: number;
  kind: XpKind;
  before: Ranges;
  after: Ranges;
  at: number;
}

/** For the kinds that are awarded once per anime. */
export function once(isEarned: boolean): Ranges {
  return isEarned ? [[1, 1]] : [];
}

/** Returns the points gained or lost. */
async function settle(trx: Db, userId: string, { animeId, kind, before, after, at }: AwardChange): Promise<number> {
  const gained = subtract(after, before);
  const changed = union(gained, subtract(before, after));
  const [lowest, highest] = [changed[0]?.[0], changed.at(-1)?.[1]];
  if (!lowest || !highest) return 0;

  const key = { userId, animeId, kind };
  const pointsFor = (range: Range): number => countOf(intersect([range], after)) * XP_POINTS[kind];
  const earlier = await trx
    .selectFrom('xpAwards')
    .select(['first', 'last', 'points'])
    .where((row) => row.and(key))
    .where('last', '>=', lowest)
    .where('first', '<=', highest)
    .execute();

  let difference = 0;
  const stale = earlier.filter(({ first, last, points }) => pointsFor([first, last]) !== points);
  for (const [points, rows] of Map.groupBy(stale, ({ first, last }) => pointsFor([first, last]))) {
    difference += rows.reduce((sum, row) => sum + points - row.points, 0);
    const ends = rows.map(({ last }) => last);
    await trx
      .updateTable('xpAwards')
      .set({ points })
      .where((row) => row.and(key))
      .where('last', 'in', ends)
      .execute();
  }
  const fresh = subtract(gained, union(earlier.map(({ first, last }): Range => [first, last])));
  for (const ranges of inChunks(fresh)) {
    const rows = ranges.map(([first, last]) => ({
      ...key,
      first,
      last,
      points: pointsFor([first, last]),
      createdAt: at,
    }));
    await trx.insertInto('xpAwards').values(rows).execute();
  }
  return difference + countOf(fresh) * XP_POINTS[kind];
}

/** Brings the ledger and the member's total in line with the changes. The transaction must hold the member's row. */
export async function settleAwards(trx: Db, userId: string, changes: AwardChange[]): Promise<number> {
  let difference = 0;
  for (const change of changes) difference += await settle(trx, userId, change);
  if (difference !== 0) {
    await trx
      .updateTable('users')
      .set((user) => ({ xp: user('xp', '+', difference) }))
      .where('id', '=', userId)
      .execute();
  }
  return difference;
}
