import * as z from 'zod';
import { defineRoutes } from '../route.ts';
import { authorSchema, flagSchema, pageOf, pageQuery } from '../schemas.ts';

const feedQuery = pageQuery.extend({ following: flagSchema.optional() });
export type FeedQuery = z.infer<typeof feedQuery>;

const itemSchema = z.object({ author: authorSchema, username: z.string(), title: z.string(), at: z.number() });

const watchingItemSchema = itemSchema.extend({
  animeId: z.number(),
  episode: z.number(),
  coverUrl: z.string().nullable(),
});
export type WatchingItem = z.infer<typeof watchingItemSchema>;

/** A review's `title` is its anime's, which can spoil nothing. */
const communityItemSchema = itemSchema.extend({
  kind: z.enum(['review', 'tierlist', 'poll']),
  id: z.string(),
  animeId: z.number().nullable(),
});
export type CommunityItem = z.infer<typeof communityItemSchema>;

export const feedRoutes = defineRoutes({
  getWatchingFeed: {
    method: 'GET',
    path: '/feed/watching',
    summary: 'What members marked in the last 24 hours',
    access: 'visitor',
    query: feedQuery.extend({
      cursor: z
        .string()
        .regex(/^\d{1,14}:[\da-f-]{36}:\d{1,9}$/, 'Cursor inválido.')
        .optional(),
    }),
    response: pageOf(watchingItemSchema),
  },
  getCommunityFeed: {
    method: 'GET',
    path: '/feed/community',
    summary: 'Published reviews, tier lists and voting lists',
    access: 'visitor',
    query: feedQuery,
    response: pageOf(communityItemSchema),
  },
});
