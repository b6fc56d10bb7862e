import { notificationRoutes } from '@anime/contract';
import type { Expression, SqlBool } from 'kysely';
import { sql } from 'kysely';
import type { Viewer } from '../../platform/access.ts';
import { pageById } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { isVisibleAuthor, loadAuthors } from '../accounts/index.ts';
import { notificationTables } from './tables.ts';

const MAX_COUNTED = 100;

function isShownTo(viewer: Viewer): Expression<SqlBool> {
  return sql`"userId" = ${viewer.id} and ("actorId" is null or ${isVisibleAuthor('notifications.actorId', viewer)})`;
}

export const notificationsFeature = defineFeature({
  routes: notificationRoutes,
  tables: notificationTables,
  start({ db, bus, sockets }) {
    bus.subscribe('notified', ({ userId, ...news }) => sockets.sendTo(userId, { type: 'onNotification', ...news }));

    return {
      async listNotifications({ viewer, query }) {
        const { items, nextCursor } = await pageById(
          db.selectFrom('notifications').selectAll().where(isShownTo(viewer)),
          'id',
          query,
        );
        const actors = await loadAuthors(
          db,
          items.map(({ actorId }) => actorId),
        );
        return {
          nextCursor,
          items: items.map((row) => ({ ...row, read: row.read === 1, actor: actors.get(row.actorId ?? '') ?? null })),
        };
      },
      async countUnread({ viewer }) {
        const unread = await db
          .selectFrom('notifications')
          .select('id')
          .where(isShownTo(viewer))
          .where('read', '=', 0)
          .limit(MAX_COUNTED)
          .execute();
        return { count: unread.length };
      },
      markRead: ({ viewer, body }) =>
        db
          .updateTable('notifications')
          .set({ read: 1 })
          .where('userId', '=', viewer.id)
          .where('read', '=', 0)
          .where('id', '<=', body.upTo)
          .execute(),
    };
  },
});
