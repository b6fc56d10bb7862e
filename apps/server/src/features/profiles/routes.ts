import { profileRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const profilesFeature = defineFeature({
  routes: profileRoutes,
  start: () => ({}),
});
