import { defineRoutes } from '../route.ts';

export const commentRoutes = defineRoutes({});
