import { adRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const adsFeature = defineFeature({
  routes: adRoutes,
  start: () => ({}),
});
