import { defineRoutes } from '../route.ts';

export const chatRoutes = defineRoutes({});
