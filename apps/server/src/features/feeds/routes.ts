import {
  DEFAULT_PAGE_SIZE,
  feedRoutes,
  type CommunityItem,
  type FeedQuery,
  type Page,
  type WatchingItem,
} from '@anime/contract';
import type { Ranges } from '@anime/domain/list';
import { DAY } from '@anime/domain/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Viewer } from '../../platform/access.ts';
import type { Context } from '../../platform/context.ts';
import { pageByPublication, toPage } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { timeOfId } from '../../platform/ids.ts';
import { isVisibleActivity, withAuthors } from '../accounts/index.ts';
import { titleOf } from '../catalog/index.ts';
import { publicPolls } from '../polls/index.ts';
import { publicReviews } from '../reviews/index.ts';
import { publicTierLists } from '../tier-lists/index.ts';

function isInScope(viewer: Viewer | null, { following }: FeedQuery): Expression<SqlBool> {
  return following
    ? sql`"userId" in (select "followedId" from "follows" where "follows"."userId" = ${viewer?.id ?? ''})`
    : sql`1 = 1`;
}

async function readWatching(context: Context, viewer: Viewer | null, query: FeedQuery): Promise<Page<WatchingItem>> {
  const { db, catalog, now } = context;
  const { cursor, limit = DEFAULT_PAGE_SIZE } = query;
  const [at, userId, animeId] = cursor?.split(':') ?? [];
  const rows = await db
    .selectFrom('listEntries')
    .select(['userId', 'animeId', 'watched', 'lastWatchedAt'])
    .where('lastWatchedAt', '>', now() - DAY)
    .$if(!!cursor, (rest) =>
      rest.where(sql<SqlBool>`("lastWatchedAt", "userId", "animeId") < (${Number(at)}, ${userId}, ${Number(animeId)})`),
    )
    .where((entry) => entry.and({ private: 0, removed: 0 }))
    .where(isVisibleActivity('listEntries.userId', null))
    .where(isVisibleActivity('listEntries.userId', viewer))
    .where(isInScope(viewer, query))
    .orderBy('lastWatchedAt', 'desc')
    .orderBy('userId', 'desc')
    .orderBy('animeId', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (last) =>
    [last.lastWatchedAt, last.userId, last.animeId].join(':'),
  );
  const catalogued = await withAuthors(
    db,
    items.filter((row) => catalog.get(row.animeId)),
  );
  return {
    nextCursor,
    items: catalogued.map((row) => ({
      ...row,
      username: row.author.username,
      title: titleOf(context, row.animeId),
      coverUrl: catalog.get(row.animeId)?.coverUrl ?? null,
      episode: (JSON.parse(row.watched) as Ranges).at(-1)?.[1] ?? 0,
      at: Number(row.lastWatchedAt),
    })),
  };
}

/** Merges a page of each kind, so that each keeps its own rule of what is public. */
async function readCommunity(context: Context, viewer: Viewer | null, query: FeedQuery): Promise<Page<CommunityItem>> {
  const { db } = context;
  const [scope, limit, columns] = [
    isInScope(viewer, query),
    query.limit ?? DEFAULT_PAGE_SIZE,
    ['id', 'userId', 'publishedId'] as const,
  ];
  const page = { ...query, limit: limit + 1 };
  const reviews = await pageByPublication(
    publicReviews(db, viewer)
      .select([...columns, 'animeId'])
      .where(scope),
    page,
  );
  const tierLists = await pageByPublication(
    publicTierLists(db, viewer)
      .select([...columns, 'title'])
      .where(scope),
    page,
  );
  const polls = await pageByPublication(
    publicPolls(db, viewer)
      .select([...columns, 'title'])
      .where('kind', '=', 'community')
      .where(scope),
    page,
  );
  const merged = [
    ...reviews.items.map((row) => ({ ...row, kind: 'review' as const, title: titleOf(context, row.animeId) })),
    ...tierLists.items.map((row) => ({ ...row, kind: 'tierlist' as const, animeId: null })),
    ...polls.items.map((row) => ({ ...row, kind: 'poll' as const, animeId: null })),
  ].sort((a, b) => (String(a.publishedId) < String(b.publishedId) ? 1 : -1));
  const { items, nextCursor } = toPage(merged, limit, (last) => String(last.publishedId));
  return {
    nextCursor,
    items: (await withAuthors(db, items)).map((row) => ({
      ...row,
      username: row.author.username,
      at: timeOfId(String(row.publishedId)),
    })),
  };
}

export const feedsFeature = defineFeature({
  routes: feedRoutes,
  start: (context) => ({
    getWatchingFeed: ({ viewer, query }) => readWatching(context, viewer, query),
    getCommunityFeed: ({ viewer, query }) => readCommunity(context, viewer, query),
  }),
});
