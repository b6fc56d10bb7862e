import * as z from 'zod';
import { defineRoutes } from '../route.ts';

export const operationRoutes = defineRoutes({
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: 'What the operator has switched on',
    access: 'visitor',
    response: z.object({
      anilist: z.boolean(),
      googleClientId: z.string().nullable(),
      sentryDsn: z.string().nullable(),
      operator: z.object({ name: z.string().nullable(), contact: z.string().nullable() }),
    }),
  },
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 once the database answers and every route is mounted',
    access: 'visitor',
    response: z.object({ status: z.literal('ok') }),
  },
});
