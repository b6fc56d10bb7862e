import { importRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const importsFeature = defineFeature({
  routes: importRoutes,
  start: () => ({}),
});
