import { rankingRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const rankingFeature = defineFeature({
  routes: rankingRoutes,
  start: () => ({}),
});
