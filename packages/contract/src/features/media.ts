import { defineRoutes } from '../route.ts';

export const mediaRoutes = defineRoutes({});
