import type { Article } from '@anime/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import { loadAuthors } from '../accounts/index.ts';
import type { ArticleRow } from './tables.ts';

/** A scheduled article needs no job: it is public once its time has come. */
export function publicArticles(db: Db, now: number): SelectQueryBuilder<Tables, 'articles', object> {
  return db.selectFrom('articles').where('publishedAt', '<=', now).where('hidden', '=', 0);
}

export async function toArticles({ db, catalog }: Context, rows: ArticleRow[]): Promise<Article[]> {
  const authors = await loadAuthors(
    db,
    rows.map(({ userId }) => userId),
  );
  return rows.map((row) => ({
    ...row,
    author: authors.get(row.userId ?? '') ?? null,
    modelWritten: row.modelWritten === 1,
    anime: (JSON.parse(row.animeIds) as number[]).flatMap((id) => catalog.get(id) ?? []),
  }));
}
