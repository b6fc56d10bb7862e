import { feedRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const feedsFeature = defineFeature({
  routes: feedRoutes,
  start: () => ({}),
});
