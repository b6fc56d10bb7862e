import { defineFeature } from '../../platform/feature.ts';
import { likeTables } from './tables.ts';

export { likedAmong, setLike } from './service.ts';

/** The routes belong to what is liked. */
export const likesFeature = defineFeature({ routes: {}, tables: likeTables, start: () => ({}) });
