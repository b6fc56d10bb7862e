import { DEFAULT_PAGE_SIZE, rankingRoutes, type Ranking } from '@anime/contract';
import type { RankingPeriod } from '@anime/domain/guild';
import { communityDay, MINUTE } from '@anime/domain/time';
import { sql, type SqlBool } from 'kysely';
import { toPage } from '../../platform/db/paging.ts';
import type { Db } from '../../platform/db/schema.ts';
import { defineFeature } from '../../platform/feature.ts';
import { withAuthors } from '../accounts/index.ts';
import { estrangedFrom } from '../blocks/index.ts';
import { rollStandings } from '../xp/index.ts';

async function findPlace(db: Db, period: RankingPeriod, userId: string): Promise<Ranking['me']> {
  const ranked = db.selectFrom('standings').where('isRanked', '=', 1);
  const own = await ranked
    .select([`${period} as points`, `${period}At as at`])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!own?.points) return null;
  const counting = ranked.select(({ fn }) => fn.countAll<number>().as('count'));
  const above = await counting.where(period, '>', own.points).executeTakeFirstOrThrow();
  const tied = await counting
    .where(period, '=', own.points)
    .where(sql<SqlBool>`(${sql.ref(`${period}At`)}, "userId") < (${own.at}, ${userId})`)
    .executeTakeFirstOrThrow();
  return { position: above.count + tied.count + 1, points: own.points };
}

/** Two index ranges, the rest of the cursor's tie and then the lower figures, so that no page skips over rows. */
async function readRows(
  db: Db,
  period: RankingPeriod,
  cursor: string[],
  count: number,
): Promise<{ userId: string; points: number; at: number }[]> {
  const [, points = 2 ** 31 - 1, at, userId] = cursor;
  const ranked = db
    .selectFrom('standings')
    .select(['userId', `${period} as points`, `${period}At as at`])
    .where('isRanked', '=', 1)
    .where(period, '>', 0)
    .orderBy(period, 'desc')
    .orderBy(`${period}At`)
    .orderBy('userId')
    .limit(count);
  const tied = userId
    ? await ranked
        .where(period, '=', Number(points))
        .where(sql<SqlBool>`(${sql.ref(`${period}At`)}, "userId") > (${Number(at)}, ${userId})`)
        .execute()
    : [];
  return [...tied, ...(await ranked.where(period, '<', Number(points)).execute())];
}

export const rankingFeature = defineFeature({
  routes: rankingRoutes,
  start({ db, jobs, now }) {
    let rolled: { day: number; done: Promise<void> } | undefined;

    function rollOncePerDay(): Promise<void> {
      const day = communityDay(now());
      if (rolled?.day === day) return rolled.done;
      rolled = { day, done: rollStandings(db, day) };
      rolled.done.catch(() => (rolled = undefined));
      return rolled.done;
    }
    jobs.every('roll-standings', MINUTE, rollOncePerDay);

    return {
      async getRanking({ viewer, query: { period, cursor, limit = DEFAULT_PAGE_SIZE } }) {
        await rollOncePerDay();
        const after = cursor?.split(':') ?? [];
        const rows = (await readRows(db, period, after, limit + 1)).map((row, n) => ({
          ...row,
          position: Number(after[0] ?? 0) + n + 1,
        }));
        const { items, nextCursor } = toPage(rows, limit, (last) =>
          [last.position, last.points, last.at, last.userId].join(':'),
        );
        const estranged = await estrangedFrom(db, viewer?.id);
        return {
          items: await withAuthors(
            db,
            items.filter(({ userId }) => !estranged.has(userId)),
          ),
          nextCursor,
          me: viewer && !cursor ? await findPlace(db, period, viewer.id) : null,
        };
      },
    };
  },
});
