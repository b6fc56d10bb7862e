import { sharingRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const sharingFeature = defineFeature({
  routes: sharingRoutes,
  start: () => ({}),
});
