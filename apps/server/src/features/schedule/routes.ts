import { scheduleRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const scheduleFeature = defineFeature({
  routes: scheduleRoutes,
  start: () => ({}),
});
