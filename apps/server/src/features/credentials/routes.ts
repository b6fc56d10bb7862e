import { credentialRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const credentialsFeature = defineFeature({
  routes: credentialRoutes,
  start: () => ({}),
});
