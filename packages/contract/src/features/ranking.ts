import { defineRoutes } from '../route.ts';

export const rankingRoutes = defineRoutes({});
