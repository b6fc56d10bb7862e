import { reviewRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const reviewsFeature = defineFeature({
  routes: reviewRoutes,
  start: () => ({}),
});
