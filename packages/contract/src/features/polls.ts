import { defineRoutes } from '../route.ts';

export const pollRoutes = defineRoutes({});
