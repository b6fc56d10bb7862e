import { chatRoutes, DEFAULT_PAGE_SIZE, pagePaths, sendMessageFrame } from '@anime/contract';
import { toPage } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { hideByFlag } from '../../platform/moderated.ts';
import { isUnblocked } from '../accounts/index.ts';
import { toPosts } from '../posts/index.ts';
import { createRelay, storeMessage } from './service.ts';
import { chatTables } from './tables.ts';

export const chatFeature = defineFeature({
  routes: chatRoutes,
  tables: chatTables,
  start(context) {
    const { db, bus, sockets, moderated } = context;
    const relay = createRelay(context);
    bus.subscribe('chatPosted', relay);
    bus.subscribe('resumed', relay);
    // The first run only learns where the room stands.
    bus.publishLocally('chatPosted', {});
    bus.subscribe('chatChanged', ({ hiddenId: id }) =>
      sockets.broadcast(id ? { type: 'onMessageHidden', id } : { type: 'onChatChanged' }),
    );
    bus.subscribe('memberLeft', () => sockets.broadcast({ type: 'onChatChanged' }));

    sockets.onFrame('sendMessage', {
      access: 'author',
      schema: sendMessageFrame,
      handle: (frame, viewer) =>
        storeMessage(context, viewer.id, frame).then(() => ({ type: 'onMessageStored', clientId: frame.clientId })),
    });

    moderated.set('chat', {
      async find(from, id) {
        const row = await from.selectFrom('chatMessages').selectAll().where('id', '=', id).executeTakeFirst();
        return row ? { authorId: row.userId, text: row.body, path: pagePaths.chat(), hidden: row.hidden === 1 } : null;
      },
      setHidden: hideByFlag('chatMessages'),
      announce: (id, hidden) => bus.publish('chatChanged', hidden ? { hiddenId: id } : {}),
    });

    return {
      async getChatMessages({ viewer, query: { cursor, limit = DEFAULT_PAGE_SIZE } }) {
        const rows = await db
          .selectFrom('chatMessages')
          .selectAll()
          .$if(!!cursor, (query) => query.where('seq', '<', Number(cursor)))
          .where('hidden', '=', 0)
          .where(isUnblocked('chatMessages.userId', viewer))
          .orderBy('seq', 'desc')
          .limit(limit + 1)
          .execute();
        return toPage(await toPosts(context, 'chatMessages', rows, viewer), limit, ({ seq }) => String(seq));
      },
    };
  },
});
