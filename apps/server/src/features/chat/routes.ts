import { chatRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const chatFeature = defineFeature({
  routes: chatRoutes,
  start: () => ({}),
});
