import { catalogRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const catalogFeature = defineFeature({
  routes: catalogRoutes,
  start: () => ({}),
});
