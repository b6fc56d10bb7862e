import { owner, required } from '../../platform/db/columns.ts';
import { defineTables } from '../../platform/db/tables.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    follows: { userId: string; followedId: string; createdAt: number };
  }
}

export const followTables = defineTables({
  migrations: {
    async '032-follows'(db, { key }) {
      await db.schema
        .createTable('follows')
        .addColumn('userId', key, owner)
        .addColumn('followedId', key, owner)
        .addColumn('createdAt', 'bigint', required)
        .addPrimaryKeyConstraint('followsKey', ['userId', 'followedId'])
        .execute();
      await db.schema.createIndex('followsByFollowed').on('follows').column('followedId').execute();
    },
  },
  privacy: {
    follows: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['followedId', 'createdAt'],
      mentions: ['followedId'],
      withdraw: async (trx, userId) => void (await trx.deleteFrom('follows').where('userId', '=', userId).execute()),
    },
  },
});
