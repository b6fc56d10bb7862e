import { catalogEditorRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';

export const catalogEditorFeature = defineFeature({
  routes: catalogEditorRoutes,
  start: () => ({}),
});
