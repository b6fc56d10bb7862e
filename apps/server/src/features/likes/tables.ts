import { keysOf } from '@anime/domain/catalog';
import { owner, required } from '../../platform/db/columns.ts';
import type { Db } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

/** Each has a `likes` counter. */
export const LIKED_TABLES = { review: 'reviews', tierlist: 'tierLists' } as const;
export type Likeable = keyof typeof LIKED_TABLES;

declare module '../../platform/db/schema.ts' {
  interface Tables {
    likes: { userId: string; targetType: Likeable; targetId: string; createdAt: number };
  }
}

async function withdraw(trx: Db, userId: string): Promise<void> {
  for (const type of keysOf(LIKED_TABLES)) {
    const liked = trx
      .selectFrom('likes')
      .select('targetId')
      .where('likes.userId', '=', userId)
      .where('targetType', '=', type);
    await trx
      .updateTable(LIKED_TABLES[type])
      .set((row) => ({ likes: row('likes', '-', 1) }))
      .where('id', 'in', liked)
      .execute();
  }
}

export const likeTables = defineTables({
  migrations: {
    async '033-likes'(db, { key }) {
      await db.schema
        .createTable('likes')
        .addColumn('userId', key, owner)
        .addColumn('targetType', 'text', required)
        .addColumn('targetId', key, required)
        .addColumn('createdAt', 'bigint', required)
        .addPrimaryKeyConstraint('likesKey', ['userId', 'targetType', 'targetId'])
        .execute();
      await db.schema.createIndex('likesByTarget').on('likes').column('targetId').execute();
    },
  },
  privacy: {
    likes: { owner: 'userId', onDeletion: 'erase', exported: ['targetType', 'targetId', 'createdAt'], withdraw },
  },
});
