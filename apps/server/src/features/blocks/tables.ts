import { owner, required } from '../../platform/db/columns.ts';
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
        .addColumn('userId', key, owner)
        .addColumn('blockedId', key, owner)
        .addColumn('createdAt', 'bigint', required)
        .addPrimaryKeyConstraint('blocksKey', ['userId', 'blockedId'])
        .execute();
      await db.schema.createIndex('blocksByBlocked').on('blocks').column('blockedId').execute();
    },
  },
  privacy: {
    blocks: { owner: 'userId', onDeletion: 'erase', exported: ['blockedId', 'createdAt'], mentions: ['blockedId'] },
  },
});
