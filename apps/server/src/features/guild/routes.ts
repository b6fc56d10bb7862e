import { guildRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const guildFeature = defineFeature({
  routes: guildRoutes,
  start: () => ({}),
});
