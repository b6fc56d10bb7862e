import { owner, required } from '../../platform/db/columns.ts';
import { defineTables } from '../../platform/db/tables.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    achievements: { userId: string; code: string; unlockedAt: number };
  }
}

export const guildTables = defineTables({
  migrations: {
    async '036-guild'(db, { key }) {
      await db.schema
        .createTable('achievements')
        .addColumn('userId', key, owner)
        .addColumn('code', key, required)
        .addColumn('unlockedAt', 'bigint', required)
        .addPrimaryKeyConstraint('achievementsKey', ['userId', 'code'])
        .execute();
    },
  },
  privacy: { achievements: { owner: 'userId', onDeletion: 'erase', exported: ['code', 'unlockedAt'] } },
});
