import { defineRoutes } from '../route.ts';

export const blockRoutes = defineRoutes({});
