import { pollRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const pollsFeature = defineFeature({
  routes: pollRoutes,
  start: () => ({}),
});
