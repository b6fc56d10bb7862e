import { keysOf } from '@anime/domain/catalog';
import { RANKING_PERIODS } from '@anime/domain/guild';
import * as z from 'zod';
import { defineRoutes } from '../route.ts';
import { authorSchema, pageQuery } from '../schemas.ts';

const placeSchema = z.object({ position: z.number(), points: z.number() });

const rankingSchema = z.object({
  items: z.array(placeSchema.extend({ author: authorSchema })),
  nextCursor: z.string().nullable(),
  /** On the first page, for a member who is in the ranking. */
  me: placeSchema.nullable(),
});
export type Ranking = z.infer<typeof rankingSchema>;

export const rankingRoutes = defineRoutes({
  getRanking: {
    method: 'GET',
    path: '/ranking',
    summary: 'Members by XP. The week and the 30 days count at most 300 a day',
    access: 'visitor',
    query: pageQuery.extend({
      period: z.enum(keysOf(RANKING_PERIODS), 'O período deve ser month, week ou all.').default('month'),
      cursor: z
        .string()
        .regex(/^\d{1,9}:\d{1,9}:\d{1,14}:[\da-f-]{36}$/, 'Cursor inválido.')
        .optional(),
    }),
    response: rankingSchema,
  },
});
