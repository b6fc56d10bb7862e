import * as z from 'zod';
import { defineRoutes } from '../route.ts';

const CONFIRMATION_ERROR = 'Digite EXCLUIR para confirmar.';

export const deletionSchema = z.object({
  confirmation: z
    .string(CONFIRMATION_ERROR)
    .trim()
    .toUpperCase()
    .regex(/^EXCLUIR$/, CONFIRMATION_ERROR),
});

export const privacyRoutes = defineRoutes({
  exportMyData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Everything stored about the member, by table',
    access: 'account',
    response: z.record(z.string(), z.array(z.unknown())),
    limit: { calls: 10, seconds: 600 },
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account. It leaves public view at once, and a job erases it',
    access: 'account',
    body: deletionSchema,
  },
});
