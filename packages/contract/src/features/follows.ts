import { defineRoutes } from '../route.ts';

export const followRoutes = defineRoutes({});
