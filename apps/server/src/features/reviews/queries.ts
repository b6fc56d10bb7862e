import type { Review } from '@anime/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import { isVisibleAuthor, withAuthors } from '../accounts/index.ts';
import { titleOf } from '../catalog/index.ts';
import { likedAmong } from '../likes/index.ts';
import type { ReviewRow } from './tables.ts';

type MaybeViewer = { id: string } | null;

export function publicReviews(db: Db, viewer: MaybeViewer): SelectQueryBuilder<Tables, 'reviews', object> {
  return db
    .selectFrom('reviews')
    .where('state', '=', 'published')
    .where('hidden', '=', 0)
    .where(isVisibleAuthor('reviews.userId', viewer));
}

/** One score per member and anime: the list's, by review id. */
async function listedScores(db: Db, rows: ReviewRow[]): Promise<Map<string, number | null>> {
  const published = rows.filter(({ state }) => state === 'published').map(({ id }) => id);
  if (published.length === 0) return new Map();
  const scores = await db
    .selectFrom('reviews')
    .innerJoin('listEntries as entry', (join) =>
      join.onRef('entry.userId', '=', 'reviews.userId').onRef('entry.animeId', '=', 'reviews.animeId'),
    )
    .select(['reviews.id', 'entry.score'])
    .where('reviews.id', 'in', published)
    .where('entry.removed', '=', 0)
    .execute();
  return new Map(scores.map(({ id, score }) => [id, score]));
}

export async function toReviews(context: Context, rows: ReviewRow[], viewer: MaybeViewer): Promise<Review[]> {
  const { db } = context;
  const [liked, scores] = [await likedAmong(db, viewer, rows), await listedScores(db, rows)];
  return (await withAuthors(db, rows)).map((row) => ({
    ...row,
    animeTitle: titleOf(context, row.animeId),
    score: scores.get(row.id) ?? row.score,
    spoiler: row.spoiler === 1,
    state: row.hidden ? 'hidden' : row.state === 'published' ? 'published' : 'draft',
    liked: liked.has(row.id),
  }));
}
