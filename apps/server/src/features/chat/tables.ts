import { formerOwner, primary, required } from '../../platform/db/columns.ts';
import { defineTables } from '../../platform/db/tables.ts';
import { addPostColumns, POST_COLUMNS, type PostRow } from '../posts/index.ts';

export type MessageRow = PostRow & { seq: number; clientId: string };

declare module '../../platform/db/schema.ts' {
  interface Tables {
    chatMessages: MessageRow;
    /** One row. Raising it inside the transaction makes the order of numbers the order of commits. */
    chatRoom: { id: 1; seq: number };
  }
}

export const chatTables = defineTables({
  migrations: {
    async '031-chat'(db, types) {
      await addPostColumns(db.schema.createTable('chatMessages'), types)
        .addColumn('userId', types.key, formerOwner)
        .addColumn('seq', 'integer', (column) => column.notNull().unique())
        .addColumn('clientId', types.key, required)
        .addUniqueConstraint('chatMessagesOnce', ['userId', 'clientId'])
        .execute();
      await db.schema
        .createTable('chatRoom')
        .addColumn('id', 'integer', primary)
        .addColumn('seq', 'integer', required)
        .execute();
    },
  },
  privacy: {
    chatMessages: { owner: 'userId', onDeletion: 'anonymise', exported: POST_COLUMNS },
    chatRoom: 'impersonal',
  },
});
