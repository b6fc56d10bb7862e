import { tierListRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const tierListsFeature = defineFeature({
  routes: tierListRoutes,
  start: () => ({}),
});
