import { defineRoutes } from '../route.ts';

export const catalogEditorRoutes = defineRoutes({});
