import { listRoutes, type ListItem } from '@anime/contract';
import type { Change } from '@anime/domain/list';
import { defineFeature } from '../../platform/feature.ts';
import { readOwnList, readPublicList } from './queries.ts';
import { toListItem } from './rows.ts';
import { editDirectly, reviseList } from './service.ts';
import { syncList } from './sync.ts';
import { listTables } from './tables.ts';

export const listFeature = defineFeature({
  routes: listRoutes,
  tables: listTables,
  start(context) {
    context.bus.subscribe('listChanged', ({ userId, rev }) =>
      context.sockets.sendTo(userId, { type: 'onListChanged', rev }),
    );

    async function edit(userId: string, animeId: number, change: Change): Promise<ListItem> {
      const row = await reviseList(context, userId, (revision) => editDirectly(context, revision, animeId, change));
      return toListItem(row, context.catalog);
    }

    return {
      async getList({ viewer, query: { userId = viewer.id } }) {
        return { items: await (userId === viewer.id ? readOwnList : readPublicList)(context, userId, viewer) };
      },
      putEntry: ({ viewer, params, body }) => edit(viewer.id, params.animeId, { type: 'set', ...body }),
      removeEntry: ({ viewer, params }) => edit(viewer.id, params.animeId, { type: 'remove' }),
      markEpisode: ({ viewer, params: { animeId, episode } }) =>
        edit(viewer.id, animeId, { type: 'episodes', ranges: [[episode, episode]], watched: true }),
      unmarkEpisode: ({ viewer, params: { animeId, episode } }) =>
        edit(viewer.id, animeId, { type: 'episodes', ranges: [[episode, episode]], watched: false }),
      syncList: ({ viewer, body }) => syncList(context, viewer.id, body),
    };
  },
});
