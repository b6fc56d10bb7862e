import { defineFeature } from '../../platform/feature.ts';

export const xpFeature = defineFeature({
  routes: {},
  start: () => ({}),
});
