import { defineRoutes } from '../route.ts';

export const feedRoutes = defineRoutes({});
