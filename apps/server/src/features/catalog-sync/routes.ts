import { defineFeature } from '../../platform/feature.ts';

export const catalogSyncFeature = defineFeature({
  routes: {},
  start: () => ({}),
});
