import { defineRoutes } from '../route.ts';

export const credentialRoutes = defineRoutes({});
