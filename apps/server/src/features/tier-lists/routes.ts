import { pagePaths, tierListRoutes, type TierList } from '@anime/contract';
import { allItems } from '@anime/domain/tier-lists';
import type { Viewer } from '../../platform/access.ts';
import { pageByPublication } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { newId } from '../../platform/ids.ts';
import { hideByFlag } from '../../platform/moderated.ts';
import { asMember } from '../accounts/index.ts';
import { setLike } from '../likes/index.ts';
import { setImageUses } from '../media/index.ts';
import { findPublicTierList, publicTierLists, toTierLists } from './queries.ts';
import { saveTierList } from './service.ts';
import { tierListTables, type TierListRow } from './tables.ts';

export const tierListsFeature = defineFeature({
  routes: tierListRoutes,
  tables: tierListTables,
  start(context) {
    const { db, moderated } = context;
    const present = async (row: TierListRow, viewer: Viewer): Promise<TierList> =>
      found((await toTierLists(db, [row], viewer))[0]);
    const readPublic = async (id: string, viewer: Viewer | null): Promise<TierList> =>
      found(await findPublicTierList(db, id, viewer));

    moderated.set('tierlist', {
      async find(from, id) {
        const row = await from
          .selectFrom('tierLists')
          .selectAll()
          .where('id', '=', id)
          .where('state', '=', 'published')
          .executeTakeFirst();
        const labels = row && allItems({ ...JSON.parse(row.board), tray: [] }).map(({ label }) => label);
        return row
          ? {
              authorId: row.userId,
              text: `${row.title}\n${labels?.join(', ')}`,
              path: pagePaths.tierlist(id),
              hidden: row.hidden === 1,
            }
          : null;
      },
      setHidden: hideByFlag('tierLists'),
    });

    return {
      async listTierLists({ viewer, query: { userId, ...page } }) {
        const { items, nextCursor } = await pageByPublication(
          publicTierLists(db, viewer)
            .selectAll()
            .where((row) => row.and({ userId })),
          page,
        );
        return { nextCursor, items: await toTierLists(db, items, viewer) };
      },
      listTierDrafts: async ({ viewer }) => ({
        items: await db
          .selectFrom('tierLists')
          .select(['id', 'title', 'updatedAt'])
          .where('userId', '=', viewer.id)
          .where('state', '=', 'draft')
          .orderBy('updatedAt', 'desc')
          .execute(),
      }),
      async getTierList({ viewer, params: { id } }) {
        const own =
          viewer &&
          (await db
            .selectFrom('tierLists')
            .selectAll()
            .where('id', '=', id)
            .where('userId', '=', viewer.id)
            .executeTakeFirst());
        return own ? present(own, viewer) : readPublic(id, viewer);
      },
      createTierList: async ({ viewer, body }) =>
        present(await saveTierList(context, viewer.id, newId(), body), viewer),
      putTierList: async ({ viewer, params, body }) =>
        present(await saveTierList(context, viewer.id, params.id, body), viewer),
      deleteTierList: ({ viewer: { id: userId }, params: { id } }) =>
        asMember(db, userId, async (trx) => {
          found(
            await trx
              .deleteFrom('tierLists')
              .where((row) => row.and({ id, userId }))
              .returning('id')
              .executeTakeFirst(),
          );
          await setImageUses(trx, `tierlist ${id}`, userId, []);
          // Its id was the member's to choose, so a new list could otherwise inherit these.
          await trx.deleteFrom('comments').where('targetType', '=', 'tierlist').where('targetId', '=', id).execute();
          await trx.deleteFrom('likes').where('targetType', '=', 'tierlist').where('targetId', '=', id).execute();
        }),
      likeTierList: async ({ viewer, params }) =>
        setLike(context, viewer.id, 'tierlist', (await readPublic(params.id, viewer)).id, true),
      unlikeTierList: async ({ viewer, params }) =>
        setLike(context, viewer.id, 'tierlist', (await readPublic(params.id, viewer)).id, false),
    };
  },
});
