import { defineRoutes } from '../route.ts';

export const catalogRoutes = defineRoutes({});
