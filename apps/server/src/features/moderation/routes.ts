import { moderationRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const moderationFeature = defineFeature({
  routes: moderationRoutes,
  start: () => ({}),
});
