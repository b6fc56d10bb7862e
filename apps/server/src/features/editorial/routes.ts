import { editorialRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const editorialFeature = defineFeature({
  routes: editorialRoutes,
  start: () => ({}),
});
