import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { authorSchema, idParams, pageOf, pageQuery } from '../schemas.ts';

export const followErrors = defineErrors({
  followingSelf: { status: 400, message: 'Você não pode seguir a si mesmo.' },
});

const following = {
  path: '/me/follows/:id',
  access: 'member',
  params: idParams,
  limit: { calls: 60, seconds: 60 },
} as const;

export const followRoutes = defineRoutes({
  listFollowed: {
    method: 'GET',
    path: '/me/follows',
    summary: 'Whom the member follows',
    access: 'member',
    query: pageQuery,
    response: pageOf(authorSchema),
  },
  follow: { ...following, method: 'PUT', summary: 'Follow a member', errors: [followErrors.followingSelf] },
  unfollow: { ...following, method: 'DELETE', summary: 'Stop following' },
});
