import * as z from 'zod';
import { defineRoutes } from '../route.ts';
import { idParams, pageOf, pageQuery } from '../schemas.ts';

const awardSchema = z.object({
  id: z.string(),
  kind: z.enum(['episode', 'completion', 'review']),
  animeId: z.number(),
  title: z.string(),
  first: z.number(),
  last: z.number(),
  points: z.number(),
  createdAt: z.number(),
});
export type XpAward = z.infer<typeof awardSchema>;

/** `progress` is given to the member alone. */
const achievementStateSchema = z.object({
  code: z.string(),
  unlockedAt: z.number().nullable(),
  progress: z.number().nullable(),
});
export type AchievementState = z.infer<typeof achievementStateSchema>;

export const guildRoutes = defineRoutes({
  getXpHistory: {
    method: 'GET',
    path: '/me/xp',
    summary: "The member's live awards, newest first",
    access: 'account',
    query: pageQuery,
    response: pageOf(awardSchema),
  },
  getAchievements: {
    method: 'GET',
    path: '/members/:id/achievements',
    summary: "A member's achievements",
    access: 'visitor',
    params: idParams,
    response: z.object({ items: z.array(achievementStateSchema) }),
  },
});
