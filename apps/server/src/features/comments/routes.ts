import { commentRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const commentsFeature = defineFeature({
  routes: commentRoutes,
  start: () => ({}),
});
