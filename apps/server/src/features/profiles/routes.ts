import { pagePaths, profileRoutes } from '@anime/contract';
import { usernameKey } from '@anime/domain/accounts';
import { toFlag } from '../../platform/db/schema.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { findUser, isVisibleAuthor, toAuthor } from '../accounts/index.ts';
import { readActivity } from './service.ts';

const MAX_FOUND = 30;

export const profilesFeature = defineFeature({
  routes: profileRoutes,
  start(context) {
    const { db, moderated } = context;
    const users = db.selectFrom('users').selectAll();

    moderated.set('profile', {
      async find(from, id) {
        const user = await findUser(from, 'id', id);
        return user
          ? {
              authorId: id,
              text: user.username,
              imageUrl: user.avatarUrl,
              path: pagePaths.profile(id),
              hidden: user.profileHidden === 1,
            }
          : null;
      },
      setHidden: async (trx, id, hidden) =>
        void (await trx
          .updateTable('users')
          .set({ profileHidden: toFlag(hidden) })
          .where('id', '=', id)
          .execute()),
    });

    return {
      async findMembers({ viewer, query }) {
        const prefix = usernameKey(query.q.replace(/^@/, ''));
        const rows = await users
          .where('usernameKey', '>=', prefix)
          .where('usernameKey', '<', `${prefix}\uffff`)
          .where('profileHidden', '=', 0)
          .where(isVisibleAuthor('users.id', viewer))
          .orderBy('usernameKey')
          .limit(MAX_FOUND)
          .execute();
        return { items: rows.map(toAuthor) };
      },

      async getProfile({ viewer, params: { id } }) {
        const user = found(
          await users.where('id', '=', id).where(isVisibleAuthor('users.id', viewer)).executeTakeFirst(),
        );
        const followers = db.selectFrom('follows').where('followedId', '=', id);
        const { count } = await followers
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .executeTakeFirstOrThrow();
        const isFollowed =
          !!viewer && !!(await followers.select('userId').where('userId', '=', viewer.id).executeTakeFirst());
        return {
          ...toAuthor(user),
          createdAt: user.createdAt,
          followers: count,
          isFollowed,
          activity: await readActivity(context, user, viewer),
        };
      },
    };
  },
});
