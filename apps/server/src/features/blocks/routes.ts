import { blockRoutes } from '@anime/contract';
import { defineFeature } from '../../platform/feature.ts';
import { blockTables } from './tables.ts';

export const blocksFeature = defineFeature({
  routes: blockRoutes,
  tables: blockTables,
  start: () => ({}),
});
