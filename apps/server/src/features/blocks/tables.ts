import { defineTables } from '../../platform/db/tables.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    blocks: { userId: string; blockedId: string; createdAt: number };
  }
}

export const blockTables = defineTables({
  migrations: {
    async '002-blocks'(db, { key }) {
      await db.schema
        .createTable('blocks')
        .addColumn('userId', key, (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('blockedId', key, (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('createdAt', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('blocksKey', ['userId', 'blockedId'])
        .execute();
      await db.schema.createIndex('blocksByBlocked').on('blocks').column('blockedId').execute();
    },
  },
  privacy: {
    blocks: { owner: 'userId', onDeletion: 'erase', exported: ['blockedId', 'createdAt'], mentions: ['blockedId'] },
  },
});
