import type { TierSubject } from '@anime/domain/tier-lists';
import { owner, primary, required } from '../../platform/db/columns.ts';
import type { Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

export interface TierListRow {
  id: string;
  userId: string;
  title: string;
  subject: TierSubject;
  /** A `Board` as JSON. Items borrowed from another list hold its id, and neither label nor image. */
  board: string;
  state: 'draft' | 'published';
  hidden: Flag;
  publishedId: string | null;
  likes: number;
  updatedAt: number;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    tierLists: TierListRow;
  }
}

export const tierListTables = defineTables({
  migrations: {
    async '041-tier-lists'(db, { key }) {
      await db.schema
        .createTable('tierLists')
        .addColumn('id', key, primary)
        .addColumn('userId', key, owner)
        .addColumn('title', 'text', required)
        .addColumn('subject', 'text', required)
        .addColumn('board', 'text', required)
        .addColumn('state', 'text', required)
        .addColumn('hidden', 'integer', required)
        .addColumn('publishedId', key)
        .addColumn('likes', 'integer', required)
        .addColumn('updatedAt', 'bigint', required)
        .execute();
      await db.schema.createIndex('tierListsByTime').on('tierLists').column('publishedId').execute();
      await db.schema.createIndex('tierListsByUser').on('tierLists').columns(['userId', 'publishedId']).execute();
    },
  },
  privacy: {
    tierLists: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['id', 'title', 'subject', 'board', 'state', 'hidden', 'updatedAt'],
    },
  },
});
