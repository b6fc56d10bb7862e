import { defineRoutes } from '../route.ts';

export const notificationRoutes = defineRoutes({});
