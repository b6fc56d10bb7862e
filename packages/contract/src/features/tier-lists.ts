import { defineRoutes } from '../route.ts';

export const tierListRoutes = defineRoutes({});
