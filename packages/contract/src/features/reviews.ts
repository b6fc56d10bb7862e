import { defineRoutes } from '../route.ts';

export const reviewRoutes = defineRoutes({});
