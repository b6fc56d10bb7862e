import { defineRoutes } from '../route.ts';

export const listRoutes = defineRoutes({});
