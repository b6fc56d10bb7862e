import { animeIdSchema, keysOf, summarySchema } from '@anime/domain/catalog';
import { textSchema } from '@anime/domain/text';
import * as z from 'zod';
import { defineRoutes } from '../route.ts';
import { authorSchema, idParams, instantSchema, pageOf, pageQuery } from '../schemas.ts';
import { mediaUrlSchema } from './media.ts';

export const ARTICLE_CATEGORIES = { news: 'Notícia', preview: 'Prévia', list: 'Lista', article: 'Artigo' } as const;
export const ARTICLE_LIMITS = { title: 160, summary: 300, body: 50_000, anime: 30 } as const;

const categorySchema = z.enum(keysOf(ARTICLE_CATEGORIES), 'Categoria desconhecida.');

export const articleInputSchema = z.object({
  title: textSchema({ max: ARTICLE_LIMITS.title }),
  summary: textSchema({ min: 0, max: ARTICLE_LIMITS.summary }).default(''),
  /** Markdown. */
  body: textSchema({ max: ARTICLE_LIMITS.body, multiline: true }),
  category: categorySchema,
  coverUrl: mediaUrlSchema.nullable().default(null),
  animeIds: z
    .array(animeIdSchema)
    .max(ARTICLE_LIMITS.anime, `Ligue no máximo ${ARTICLE_LIMITS.anime} animes.`)
    .default([]),
  /** Null keeps a draft, or unpublishes; a later instant schedules. */
  publishedAt: z
    .union([z.literal('now'), instantSchema])
    .nullable()
    .default(null),
});
export type ArticleInput = z.infer<typeof articleInputSchema>;

const teaserSchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  category: categorySchema,
  coverUrl: z.string().nullable(),
  author: authorSchema.nullable(),
  /** It ships with the product, and was written by a model. */
  modelWritten: z.boolean(),
  publishedAt: z.number().nullable(),
  anime: z.array(summarySchema),
});
export type ArticleTeaser = z.infer<typeof teaserSchema>;

const articleSchema = teaserSchema.extend({ body: z.string() });
export type Article = z.infer<typeof articleSchema>;

const one = { path: '/articles/:id', params: idParams } as const;
const writing = { access: 'staff', body: articleInputSchema, maxBytes: 512 * 1024, response: articleSchema } as const;

export const editorialRoutes = defineRoutes({
  listArticles: {
    method: 'GET',
    path: '/articles',
    summary: 'Published articles, newest first',
    access: 'visitor',
    query: pageQuery.extend({
      category: categorySchema.optional(),
      cursor: z
        .string()
        .regex(/^\d{1,14}:[\da-f-]{36}$/, 'Cursor inválido.')
        .optional(),
    }),
    response: pageOf(teaserSchema),
  },
  listUnpublishedArticles: {
    method: 'GET',
    path: '/articles/unpublished',
    summary: 'Drafts and scheduled articles',
    access: 'staff',
    query: pageQuery,
    response: pageOf(teaserSchema),
  },
  getArticle: {
    ...one,
    method: 'GET',
    summary: 'One article. Staff also get unpublished ones',
    access: 'visitor',
    response: articleSchema,
  },
  createArticle: { ...writing, method: 'POST', path: '/articles', summary: 'Write an article' },
  editArticle: { ...writing, ...one, method: 'PUT', summary: 'Edit, schedule, publish or unpublish an article' },
  deleteArticle: { ...one, method: 'DELETE', summary: 'Delete an article', access: 'staff' },
});
