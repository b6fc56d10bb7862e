import { followRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const followsFeature = defineFeature({
  routes: followRoutes,
  start: () => ({}),
});
