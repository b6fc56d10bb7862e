import { ApiError, catalogErrors, pagePaths, reviewRoutes, type Review } from '@anime/contract';
import type { Viewer } from '../../platform/access.ts';
import { pageByPublication } from '../../platform/db/paging.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { setLike } from '../likes/index.ts';
import { publicReviews, toReviews } from './queries.ts';
import { deleteReview, findOwnReview, saveReview, setReviewHidden } from './service.ts';
import { reviewTables } from './tables.ts';

export const reviewsFeature = defineFeature({
  routes: reviewRoutes,
  tables: reviewTables,
  start(context) {
    const { db, catalog, moderated, now } = context;

    async function readPublic(id: string, viewer: Viewer | null): Promise<Review> {
      return found(
        (
          await toReviews(context, await publicReviews(db, viewer).selectAll().where('id', '=', id).execute(), viewer)
        )[0],
      );
    }

    async function readOwn(viewer: Viewer, animeId: number): Promise<Review | null> {
      const row = await findOwnReview(db, viewer.id, animeId);
      return (await toReviews(context, row && row.state !== 'deleted' ? [row] : [], viewer))[0] ?? null;
    }

    moderated.set('review', {
      async find(from, id) {
        const row = await from
          .selectFrom('reviews')
          .selectAll()
          .where('id', '=', id)
          .where('state', '=', 'published')
          .executeTakeFirst();
        return row
          ? {
              authorId: row.userId,
              text: `${row.title}\n${row.body}`,
              path: pagePaths.review(id),
              hidden: row.hidden === 1,
            }
          : null;
      },
      setHidden: (trx, id, hidden) => setReviewHidden(trx, id, hidden, now()),
    });

    return {
      async listReviews({ viewer, query: { animeId, userId, ...page } }) {
        const { items, nextCursor } = await pageByPublication(
          publicReviews(db, viewer)
            .selectAll()
            .where((row) => row.and({ animeId, userId })),
          page,
        );
        return { nextCursor, items: await toReviews(context, items, viewer) };
      },
      getReview: ({ viewer, params }) => readPublic(params.id, viewer),
      getOwnReview: async ({ viewer, params }) => ({ review: await readOwn(viewer, params.animeId) }),

      async putReview({ viewer, params: { animeId }, body }) {
        if (!catalog.get(animeId)) throw new ApiError(catalogErrors.unknownAnime);
        await saveReview(context, viewer.id, animeId, body);
        return found(await readOwn(viewer, animeId));
      },
      deleteReview: ({ viewer, params }) => deleteReview(context, viewer.id, params.animeId),
      likeReview: async ({ viewer, params }) =>
        setLike(context, viewer.id, 'review', (await readPublic(params.id, viewer)).id, true),
      unlikeReview: async ({ viewer, params }) =>
        setLike(context, viewer.id, 'review', (await readPublic(params.id, viewer)).id, false),
    };
  },
});
