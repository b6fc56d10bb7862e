import { genreSchema, summarySchema } from '@anime/domain/catalog';
import { textSchema } from '@anime/domain/text';
import * as z from 'zod';
import { defineRoutes } from '../route.ts';
import { authorSchema, idParams } from '../schemas.ts';

const activitySchema = z.object({
  xp: z.number(),
  completed: z.number(),
  episodes: z.number(),
  minutes: z.number(),
  meanScore: z.number().nullable(),
  scores: z.array(z.number()),
  /** The most watched, by minutes. */
  genres: z.array(z.object({ genre: genreSchema, titles: z.number(), minutes: z.number() })),
  inCommon: z.object({ count: z.number(), titles: z.array(summarySchema) }),
});
export type ProfileActivity = z.infer<typeof activitySchema>;

const profileSchema = authorSchema.extend({
  createdAt: z.number(),
  followers: z.number(),
  isFollowed: z.boolean(),
  /** Null when the member hides it. */
  activity: activitySchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileRoutes = defineRoutes({
  findMembers: {
    method: 'GET',
    path: '/members',
    summary: 'Members whose name starts with some letters',
    access: 'member',
    query: z.object({ q: textSchema({ min: 2, max: 40 }) }),
    response: z.object({ items: z.array(authorSchema) }),
  },
  getProfile: {
    method: 'GET',
    path: '/members/:id',
    summary: "A member's profile",
    access: 'visitor',
    params: idParams,
    response: profileSchema,
  },
});
