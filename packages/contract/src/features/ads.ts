import { defineRoutes } from '../route.ts';

export const adRoutes = defineRoutes({});
