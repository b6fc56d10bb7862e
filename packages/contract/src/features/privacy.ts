import { defineRoutes } from '../route.ts';

export const privacyRoutes = defineRoutes({});
