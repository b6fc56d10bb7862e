import { notificationRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const notificationsFeature = defineFeature({
  routes: notificationRoutes,
  start: () => ({}),
});
