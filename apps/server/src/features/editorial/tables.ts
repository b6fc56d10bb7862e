import type { ArticleInput } from '@anime/contract';
import { formerOwner, primary, required } from '../../platform/db/columns.ts';
import type { Db, Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';
import { newId } from '../../platform/ids.ts';
import { FIRST_ARTICLES } from './first-articles.ts';

export interface ArticleRow extends Omit<ArticleInput, 'animeIds' | 'publishedAt'> {
  id: string;
  userId: string | null;
  animeIds: string;
  publishedAt: number | null;
  modelWritten: Flag;
  hidden: Flag;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    articles: ArticleRow;
  }
}

const FIRST_PUBLISHED_AT = Date.UTC(2027, 0, 1, 12);

export const editorialTables = defineTables({
  migrations: {
    async '043-editorial'(db, { key }) {
      await db.schema
        .createTable('articles')
        .addColumn('id', key, primary)
        .addColumn('userId', key, formerOwner)
        .addColumn('title', 'text', required)
        .addColumn('summary', 'text', required)
        .addColumn('body', 'text', required)
        .addColumn('category', 'text', required)
        .addColumn('coverUrl', 'text')
        .addColumn('animeIds', 'text', required)
        .addColumn('publishedAt', 'bigint')
        .addColumn('modelWritten', 'integer', required)
        .addColumn('hidden', 'integer', required)
        .execute();
      await db.schema.createIndex('articlesByTime').on('articles').columns(['publishedAt', 'id']).execute();
      const common = { publishedAt: Math.min(FIRST_PUBLISHED_AT, Date.now()), modelWritten: 1, hidden: 0 } as const;
      await (db as Db)
        .insertInto('articles')
        .values(
          FIRST_ARTICLES.map((article) => ({
            ...article,
            ...common,
            id: newId(),
            animeIds: JSON.stringify(article.animeIds),
          })),
        )
        .execute();
    },
  },
  privacy: {
    articles: { owner: 'userId', onDeletion: 'anonymise', exported: ['id', 'title', 'summary', 'body', 'publishedAt'] },
  },
});
