import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { authorSchema, idParams } from '../schemas.ts';

export const MAX_BLOCKS = 2000;

export const blockErrors = defineErrors({
  blockingSelf: { status: 400, message: 'Você não pode bloquear a si mesmo.' },
  tooManyBlocks: { status: 409, message: 'Você chegou ao limite de 2.000 bloqueios.' },
});

const blocking = { path: '/me/blocks/:id', access: 'account', params: idParams } as const;

export const blockRoutes = defineRoutes({
  listBlocked: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'Whom the member has blocked',
    access: 'account',
    response: z.object({ items: z.array(authorSchema) }),
  },
  block: {
    ...blocking,
    method: 'PUT',
    summary: "Hide two members' content from each other",
    errors: Object.values(blockErrors),
  },
  unblock: { ...blocking, method: 'DELETE', summary: 'Lift a block' },
});
