import { scheduleRoutes } from '@anime/contract';
import { newestKnowledge, weekOf } from '@anime/domain/schedule';
import { defineFeature } from '../../platform/feature.ts';

export const scheduleFeature = defineFeature({
  routes: scheduleRoutes,
  start: ({ catalog, now }) => ({
    getSchedule: ({ query: { day, tz } }) => ({
      items: weekOf(catalog.titles, now(), tz).filter((slot) => !day || slot.day === day),
      knownAt: newestKnowledge(catalog.titles),
    }),
  }),
});
