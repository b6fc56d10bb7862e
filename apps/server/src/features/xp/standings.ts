import { keysOf } from '@anime/domain/catalog';
import { DAILY_RANKING_CAP, periodStart, RANKING_PERIODS } from '@anime/domain/guild';
import { communityDay } from '@anime/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { inChunks } from '../../platform/db/chunks.ts';
import type { Db } from '../../platform/db/schema.ts';

function cappedSum(userColumn: string, period: 'month' | 'week', today: number): RawBuilder<number> {
  const cap = sql.lit(DAILY_RANKING_CAP);
  return sql`(select coalesce(sum(case when "points" > ${cap} then ${cap} else "points" end), 0) from "xpDays"
    where "xpDays"."userId" = ${sql.ref(userColumn)} and "xpDays"."day" >= ${periodStart(period, today)})`;
}

const PERIODS = keysOf(RANKING_PERIODS);
const COLUMNS = sql.raw(PERIODS.map((period) => `"${period}", "${period}At"`).join(', '));
// Ties go to whoever got there first, so a time moves only when its figure does.
const CHANGES = sql.raw(
  PERIODS.map(
    (period) => `"${period}" = excluded."${period}",
      "${period}At" = case when "standings"."${period}" = excluded."${period}" then "standings"."${period}At" else excluded."${period}At" end`,
  ).join(', '),
);

/** Call it in the transaction that changes a member's XP, or whether they may be ranked. */
export async function updateStanding(trx: Db, userId: string, now: number): Promise<void> {
  const [today, at] = [communityDay(now), sql`cast(${now} as bigint)`];
  await sql`insert into "standings" ("userId", "isRanked", "day", ${COLUMNS})
    select "id", case when "publicActivity" = 1 and "excludedFromRanking" = 0 and "bannedAt" is null and "deletionRequestedAt" is null then 1 else 0 end,
      cast(${today} as integer), ${cappedSum('users.id', 'month', today)}, ${at}, ${cappedSum('users.id', 'week', today)}, ${at}, "xp", ${at}
    from "users" where "id" = ${userId}
    on conflict ("userId") do update set "isRanked" = excluded."isRanked", "day" = excluded."day", ${CHANGES}`.execute(
    trx,
  );
}

/** Moves the week and the 30 days to today, for the members who have earned nothing since midnight. */
export async function rollStandings(db: Db, today: number): Promise<void> {
  const behind = await db
    .selectFrom('standings')
    .select('userId')
    .where('month', '>', 0)
    .where('day', '<', today)
    .orderBy('userId')
    .execute();
  for (const chunk of inChunks(behind)) {
    await db
      .updateTable('standings')
      .set({
        day: today,
        month: cappedSum('standings.userId', 'month', today),
        week: cappedSum('standings.userId', 'week', today),
      })
      .where(
        'userId',
        'in',
        chunk.map(({ userId }) => userId),
      )
      .where('day', '<', today)
      .execute();
    await setImmediate();
  }
}
