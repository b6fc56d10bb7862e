import type { Notification } from '@anime/contract';
import { formerOwner, owner, primary, required } from '../../platform/db/columns.ts';
import type { Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    /** Ids only: names and text are looked up when it is read. `cause` keeps one deed from notifying twice. */
    notifications: Omit<Notification, 'actor' | 'read'> & {
      userId: string;
      actorId: string | null;
      cause: string;
      read: Flag;
    };
  }
}

export const notificationTables = defineTables({
  migrations: {
    async '030-notifications'(db, { key }) {
      await db.schema
        .createTable('notifications')
        .addColumn('id', key, primary)
        .addColumn('userId', key, owner)
        .addColumn('actorId', key, formerOwner)
        .addColumn('kind', 'text', required)
        .addColumn('subject', 'text', required)
        .addColumn('path', 'text', required)
        .addColumn('cause', key, required)
        .addColumn('read', 'integer', required)
        .addColumn('createdAt', 'bigint', required)
        .addUniqueConstraint('notificationsOnce', ['userId', 'cause'])
        .execute();
      await db.schema.createIndex('notificationsByUser').on('notifications').columns(['userId', 'id']).execute();
      await db.schema.createIndex('notificationsUnread').on('notifications').columns(['userId', 'read']).execute();
      await db.schema.createIndex('notificationsByActor').on('notifications').column('actorId').execute();
    },
  },
  privacy: {
    notifications: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['kind', 'path', 'read', 'createdAt'],
      mentions: ['actorId'],
    },
  },
});
