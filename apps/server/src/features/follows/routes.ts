import { ApiError, followErrors, followRoutes, pagePaths } from '@anime/contract';
import { pageById } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { asMember, isVisibleAuthor, withAuthors } from '../accounts/index.ts';
import { notify } from '../notifications/index.ts';
import { followTables } from './tables.ts';

export const followsFeature = defineFeature({
  routes: followRoutes,
  tables: followTables,
  start(context) {
    const { db, bus, now } = context;
    return {
      async listFollowed({ viewer, query }) {
        const followed = db
          .selectFrom('follows')
          .select(['followedId as id', 'followedId as userId'])
          .where('follows.userId', '=', viewer.id);
        const { items, nextCursor } = await pageById(followed, 'followedId', query);
        return { nextCursor, items: (await withAuthors(db, items)).map(({ author }) => author) };
      },

      async follow({ viewer, params: { id: followedId } }) {
        const userId = viewer.id;
        if (followedId === userId) throw new ApiError(followErrors.followingSelf);
        await asMember(db, userId, async (trx) => {
          found(
            await trx
              .selectFrom('users')
              .select('id')
              .where('id', '=', followedId)
              .where(isVisibleAuthor('users.id', viewer))
              .executeTakeFirst(),
          );
          await trx
            .insertInto('follows')
            .values({ userId, followedId, createdAt: now() })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        });
        bus.publishLocally('memberActed', { userId });
        await notify(context, {
          userId: followedId,
          actorId: userId,
          kind: 'follow',
          subject: userId,
          path: pagePaths.profile(userId),
        });
      },

      unfollow: ({ viewer, params }) =>
        db.deleteFrom('follows').where('userId', '=', viewer.id).where('followedId', '=', params.id).execute(),
    };
  },
});
