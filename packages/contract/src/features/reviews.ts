import { animeIdSchema } from '@anime/domain/catalog';
import { scoreSchema } from '@anime/domain/list';
import { textSchema } from '@anime/domain/text';
import * as z from 'zod';
import { defineRoutes } from '../route.ts';
import { authorSchema, fromDigits, idParams, idSchema, likesSchema, pageOf, pageQuery } from '../schemas.ts';
import { animeParams, catalogErrors } from './catalog.ts';

export const REVIEW_LIMITS = { title: 120, minBody: 200, maxBody: 10_000 } as const;

const spoiler = z.boolean().default(false);

/** A draft may be short, and a little too long, so that nothing typed is refused before it is published. */
const draftSchema = z.object({
  state: z.literal('draft'),
  title: textSchema({ min: 0, max: 2 * REVIEW_LIMITS.title }).default(''),
  body: textSchema({ min: 0, max: 2 * REVIEW_LIMITS.maxBody, multiline: true }).default(''),
  score: scoreSchema.nullable().default(null),
  spoiler,
  /** A save that waited in a device's queue. It never takes back a review that was published meanwhile. */
  autosave: z.boolean().optional(),
});

export const publishedReviewSchema = z.object({
  state: z.literal('published'),
  title: textSchema({ max: REVIEW_LIMITS.title }),
  body: textSchema({ min: REVIEW_LIMITS.minBody, max: REVIEW_LIMITS.maxBody, multiline: true }),
  score: scoreSchema,
  spoiler,
});

const reviewInputSchema = z.discriminatedUnion(
  'state',
  [draftSchema, publishedReviewSchema],
  'O estado deve ser "draft" ou "published".',
);
export type ReviewInput = z.infer<typeof reviewInputSchema>;

const reviewSchema = likesSchema.extend({
  id: z.string(),
  author: authorSchema,
  animeId: z.number(),
  animeTitle: z.string(),
  title: z.string(),
  body: z.string(),
  score: z.number().nullable(),
  spoiler: z.boolean(),
  state: z.enum(['draft', 'published', 'hidden']),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Review = z.infer<typeof reviewSchema>;

const own = { path: '/me/reviews/:animeId', params: animeParams } as const;
const helpful = { path: '/reviews/:id/like', access: 'member', params: idParams, response: likesSchema } as const;

export const reviewRoutes = defineRoutes({
  listReviews: {
    method: 'GET',
    path: '/reviews',
    summary: 'Published reviews, newest first',
    access: 'visitor',
    query: pageQuery.extend({ animeId: fromDigits(animeIdSchema).optional(), userId: idSchema.optional() }),
    response: pageOf(reviewSchema),
  },
  getReview: {
    method: 'GET',
    path: '/reviews/:id',
    summary: 'One published review',
    access: 'visitor',
    params: idParams,
    response: reviewSchema,
  },
  getOwnReview: {
    ...own,
    method: 'GET',
    summary: "The member's review of an anime, in any state",
    access: 'account',
    response: z.object({ review: reviewSchema.nullable() }),
  },
  putReview: {
    ...own,
    method: 'PUT',
    summary: 'Save, publish or edit a review',
    access: 'author',
    body: reviewInputSchema,
    response: reviewSchema,
    errors: [catalogErrors.unknownAnime],
    limit: { calls: 120, seconds: 60 },
  },
  deleteReview: { ...own, method: 'DELETE', summary: 'Delete a review and its XP', access: 'account' },
  likeReview: { ...helpful, method: 'PUT', summary: 'Find a review helpful' },
  unlikeReview: { ...helpful, method: 'DELETE', summary: 'Take that back' },
});
