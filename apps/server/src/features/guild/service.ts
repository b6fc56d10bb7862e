import { pagePaths } from '@anime/contract';
import { ACHIEVEMENTS, type Metric } from '@anime/domain/guild';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';
import { notify } from '../notifications/index.ts';

/** Each as the rows that it counts. */
const COUNTED: Record<Exclude<Metric, 'episodes'>, [table: string, condition?: string]> = {
  completions: ['xpAwards', `"kind" = 'completion' and "points" > 0`],
  ratings: ['listEntries', '"removed" = 0 and "importId" is null and "score" is not null'],
  favorites: ['listEntries', '"removed" = 0 and "favorite" = 1'],
  reviews: ['reviews', `"state" = 'published' and "hidden" = 0`],
  comments: ['comments'],
  messages: ['chatMessages'],
  follows: ['follows'],
  tierLists: ['tierLists', `"state" = 'published' and "hidden" = 0`],
  votes: ['votes'],
};

const MAX_GOAL = Math.max(...ACHIEVEMENTS.filter(({ metric }) => metric !== 'episodes').map(({ goal }) => goal));

const MEASURES = sql.raw(
  [
    `(select coalesce(sum("points"), 0) from "xpAwards" where "userId" = "users"."id" and "kind" = 'episode') as "episodes"`,
    ...Object.entries(COUNTED).map(
      ([metric, [table, condition = '1 = 1']]) =>
        `(select count(*) from (select 1 from "${table}" where "userId" = "users"."id" and ${condition} limit ${MAX_GOAL}) as "counted") as "${metric}"`,
    ),
  ].join(', '),
);

async function measure(db: Db, userId: string): Promise<Record<Metric, number> | undefined> {
  return (
    await sql<
      Record<Metric, number>
    >`select ${MEASURES} from "users" where "id" = ${userId} and "deletionRequestedAt" is null`.execute(db)
  ).rows[0];
}

export async function readUnlocked(db: Db, userId: string): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('achievements')
    .select(['code', 'unlockedAt'])
    .where('userId', '=', userId)
    .execute();
  return new Map(rows.map(({ code, unlockedAt }) => [code, unlockedAt]));
}

/** Unlocks what the member has reached, for good, and gives their figures. */
export async function unlockReached(context: Context, userId: string): Promise<Record<Metric, number> | undefined> {
  const { db, now } = context;
  const [figures, unlocked] = [await measure(db, userId), await readUnlocked(db, userId)];
  for (const { code, metric, goal } of ACHIEVEMENTS) {
    if (!figures || figures[metric] < goal || unlocked.has(code)) continue;
    await db
      .insertInto('achievements')
      .values({ userId, code, unlockedAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await notify(context, { userId, kind: 'achievement', subject: code, path: pagePaths.guild() });
  }
  return figures;
}
