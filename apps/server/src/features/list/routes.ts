import { listRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const listFeature = defineFeature({
  routes: listRoutes,
  start: () => ({}),
});
