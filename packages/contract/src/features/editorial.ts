import { defineRoutes } from '../route.ts';

export const editorialRoutes = defineRoutes({});
