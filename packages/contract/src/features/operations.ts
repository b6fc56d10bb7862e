import { defineRoutes } from '../route.ts';

export const operationRoutes = defineRoutes({});
