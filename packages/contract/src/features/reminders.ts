import { defineRoutes } from '../route.ts';

export const reminderRoutes = defineRoutes({});
