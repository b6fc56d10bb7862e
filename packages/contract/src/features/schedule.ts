import { defineRoutes } from '../route.ts';

export const scheduleRoutes = defineRoutes({});
