import { owner, primary, required } from '../../platform/db/columns.ts';
import type { Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

export interface ReviewRow {
  id: string;
  userId: string;
  animeId: number;
  title: string;
  body: string;
  /** A published review shows the list's score instead, while there is one. */
  score: number | null;
  spoiler: Flag;
  /** A hidden review that is deleted leaves an empty row, so that writing it again leaves it hidden. */
  state: 'draft' | 'published' | 'deleted';
  hidden: Flag;
  /** Made at the first publication, to order lists and the feed by. */
  publishedId: string | null;
  likes: number;
  createdAt: number;
  updatedAt: number;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    reviews: ReviewRow;
  }
}

export const reviewTables = defineTables({
  migrations: {
    async '035-reviews'(db, { key }) {
      await db.schema
        .createTable('reviews')
        .addColumn('id', key, primary)
        .addColumn('userId', key, owner)
        .addColumn('animeId', 'integer', required)
        .addColumn('title', 'text', required)
        .addColumn('body', 'text', required)
        .addColumn('score', 'integer')
        .addColumn('spoiler', 'integer', required)
        .addColumn('state', 'text', required)
        .addColumn('hidden', 'integer', required)
        .addColumn('publishedId', key)
        .addColumn('likes', 'integer', required)
        .addColumn('createdAt', 'bigint', required)
        .addColumn('updatedAt', 'bigint', required)
        .addUniqueConstraint('reviewsOnce', ['userId', 'animeId'])
        .execute();
      for (const columns of [['publishedId'], ['animeId', 'publishedId'], ['userId', 'publishedId']]) {
        await db.schema.createIndex(`reviewsBy_${columns[0]}`).on('reviews').columns(columns).execute();
      }
    },
  },
  privacy: {
    reviews: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['id', 'animeId', 'title', 'body', 'score', 'spoiler', 'state', 'hidden', 'createdAt', 'updatedAt'],
    },
  },
});
