import { XP_POINTS, type XpKind } from '@anime/domain/guild';
import { countOf, intersect, subtract, union, type Range, type Ranges } from '@anime/domain/list';
import { communityDay } from '@anime/domain/time';
import { inChunks } from '../../platform/db/chunks.ts';
import type { Db } from '../../platform/db/schema.ts';
import { newId } from '../../platform/ids.ts';
import { updateStanding } from './standings.ts';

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

/** Points gained or lost, with the date of the award that they belong to. */
type Movement = [awardedAt: number, points: number];

async function settle(trx: Db, userId: string, { animeId, kind, before, after, at }: AwardChange): Promise<Movement[]> {
  const gained = subtract(after, before);
  const changed = union(gained, subtract(before, after));
  const [lowest, highest] = [changed[0]?.[0], changed.at(-1)?.[1]];
  if (!lowest || !highest) return [];

  const key = { userId, animeId, kind };
  const pointsFor = ({ first, last }: { first: number; last: number }): number =>
    countOf(intersect([[first, last]], after)) * XP_POINTS[kind];
  const earlier = await trx
    .selectFrom('xpAwards')
    .select(['first', 'last', 'points', 'createdAt'])
    .where((row) => row.and(key))
    .where('last', '>=', lowest)
    .where('first', '<=', highest)
    .execute();

  const stale = earlier.filter((award) => pointsFor(award) !== award.points);
  for (const [points, awards] of Map.groupBy(stale, pointsFor)) {
    await trx
      .updateTable('xpAwards')
      .set({ points })
      .where((row) => row.and(key))
      .where(
        'last',
        'in',
        awards.map(({ last }) => last),
      )
      .execute();
  }
  const fresh = subtract(gained, union(earlier.map(({ first, last }): Range => [first, last])));
  for (const ranges of inChunks(fresh)) {
    const awards = ranges.map(([first, last]) => ({
      ...key,
      id: newId(),
      first,
      last,
      points: pointsFor({ first, last }),
      createdAt: at,
    }));
    await trx.insertInto('xpAwards').values(awards).execute();
  }
  return [
    [at, countOf(fresh) * XP_POINTS[kind]],
    ...stale.map((award): Movement => [award.createdAt, pointsFor(award) - award.points]),
  ];
}

/** Brings the ledger, the total and the ranking in line, and returns the net points. The transaction must hold the member's row. */
export async function settleAwards(trx: Db, userId: string, changes: AwardChange[], now: number): Promise<number> {
  const byDay = new Map<number, number>();
  for (const change of changes) {
    for (const [at, points] of await settle(trx, userId, change))
      byDay.set(communityDay(at), points + (byDay.get(communityDay(at)) ?? 0));
  }
  const days = [...byDay].filter(([, points]) => points !== 0).map(([day, points]) => ({ userId, day, points }));
  if (days.length === 0) return 0;

  const difference = days.reduce((sum, { points }) => sum + points, 0);
  await trx
    .insertInto('xpDays')
    .values(days)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'day'])
        .doUpdateSet((row) => ({ points: row('xpDays.points', '+', row.ref('excluded.points')) })),
    )
    .execute();
  await trx
    .updateTable('users')
    .set((user) => ({ xp: user('xp', '+', difference) }))
    .where('id', '=', userId)
    .execute();
  await updateStanding(trx, userId, now);
  return difference;
}
