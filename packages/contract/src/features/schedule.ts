import { keysOf, summarySchema } from '@anime/domain/catalog';
import { isTimeZone, WEEKDAYS } from '@anime/domain/schedule';
import * as z from 'zod';
import { defineRoutes } from '../route.ts';

const weekdaySchema = z.enum(keysOf(WEEKDAYS), `O dia deve ser um destes: ${keysOf(WEEKDAYS).join(', ')}.`);

const scheduleSchema = z.object({
  items: z.array(
    summarySchema.extend({
      airsAt: z.number(),
      episode: z.number().nullable(),
      estimated: z.boolean(),
      day: weekdaySchema,
      daysAhead: z.number(),
    }),
  ),
  /** When the newest source was last current. */
  knownAt: z.number().nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleRoutes = defineRoutes({
  getSchedule: {
    method: 'GET',
    path: '/catalog/schedule',
    summary: "The episodes of the viewer's today and the next six days, or of one of those days",
    access: 'visitor',
    query: z.object({
      day: z.string().trim().toLowerCase().pipe(weekdaySchema).optional(),
      tz: z
        .string()
        .max(64)
        .refine(isTimeZone, 'Fuso horário desconhecido. Use um nome como America/Sao_Paulo.')
        .default('America/Sao_Paulo'),
    }),
    response: scheduleSchema,
  },
});
