import { defineRoutes } from '../route.ts';

export const moderationRoutes = defineRoutes({});
