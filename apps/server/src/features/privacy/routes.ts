import { privacyRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const privacyFeature = defineFeature({
  routes: privacyRoutes,
  start: () => ({}),
});
