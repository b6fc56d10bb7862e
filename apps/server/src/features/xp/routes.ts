import { defineFeature } from '../../platform/feature.ts';
import { xpTables } from './tables.ts';

export const xpFeature = defineFeature({ routes: {}, tables: xpTables, start: () => ({}) });
