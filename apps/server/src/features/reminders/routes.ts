import { reminderRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const remindersFeature = defineFeature({
  routes: reminderRoutes,
  start: () => ({}),
});
