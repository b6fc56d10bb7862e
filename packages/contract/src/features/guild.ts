import { defineRoutes } from '../route.ts';

export const guildRoutes = defineRoutes({});
