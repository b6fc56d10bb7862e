import { mediaRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const mediaFeature = defineFeature({
  routes: mediaRoutes,
  start: () => ({}),
});
