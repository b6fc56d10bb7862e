import * as z from 'zod';
import { defineRoutes } from '../route.ts';

export const operationRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 once the database answers and every route is mounted',
    access: 'visitor',
    response: z.object({ status: z.literal('ok') }),
  },
});
