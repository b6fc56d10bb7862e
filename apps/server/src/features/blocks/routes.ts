import { ApiError, blockErrors, blockRoutes, MAX_BLOCKS } from '@anime/contract';
import type { Db } from '../../platform/db/schema.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { asMember, findUser, loadAuthors } from '../accounts/index.ts';
import { blockTables } from './tables.ts';

async function blockedBy(db: Db, userId: string): Promise<string[]> {
  return (await db.selectFrom('blocks').select('blockedId').where('userId', '=', userId).execute()).map(
    ({ blockedId }) => blockedId,
  );
}

export const blocksFeature = defineFeature({
  routes: blockRoutes,
  tables: blockTables,
  start: ({ db, now }) => ({
    listBlocked: async ({ viewer }) => ({
      items: [...(await loadAuthors(db, await blockedBy(db, viewer.id))).values()],
    }),

    block: ({ viewer: { id: userId }, params: { id: blockedId } }) =>
      asMember(db, userId, async (trx) => {
        if (found(await findUser(trx, 'id', blockedId)).id === userId) throw new ApiError(blockErrors.blockingSelf);
        if ((await blockedBy(trx, userId)).length >= MAX_BLOCKS) throw new ApiError(blockErrors.tooManyBlocks);
        await trx
          .insertInto('blocks')
          .values({ userId, blockedId, createdAt: now() })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        await trx
          .deleteFrom('follows')
          .where('userId', 'in', [userId, blockedId])
          .where('followedId', 'in', [userId, blockedId])
          .execute();
      }),

    unblock: ({ viewer, params }) =>
      db.deleteFrom('blocks').where('userId', '=', viewer.id).where('blockedId', '=', params.id).execute(),
  }),
});
