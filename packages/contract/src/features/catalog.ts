import {
  airingStatusSchema,
  animeIdSchema,
  animeSchema,
  formatSchema,
  genreSchema,
  keysOf,
  seasonSchema,
  summarySchema,
} from '@anime/domain/catalog';
import { SORT_ORDERS } from '@anime/domain/search';
import { integerSchema, textSchema } from '@anime/domain/text';
import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { flagSchema, fromDigits, pageOf, pageQuery } from '../schemas.ts';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

export const catalogErrors = defineErrors({
  unknownAnime: { status: 404, field: 'animeId', message: 'Este anime não está no catálogo.' },
});

export const animeParams = z.object({ animeId: fromDigits(animeIdSchema) });

export const animeDetailSchema = animeSchema.extend({
  /** The members' own scores, apart from the catalog's. */
  members: z.object({ average: z.number().nullable(), count: z.number() }).nullable(),
  franchise: z.array(summarySchema),
});
export type AnimeDetail = z.infer<typeof animeDetailSchema>;

/** The catalog is ranked in memory, so its cursor is a position. */
const positionQuery = pageQuery.extend({
  cursor: z
    .string()
    .regex(/^\d{1,5}$/, 'Cursor inválido.')
    .optional(),
});

const searchQuery = z
  .object({
    q: textSchema({ min: 0, max: MAX_QUERY_LENGTH }).refine(
      (text) => text.length === 0 || text.length >= MIN_QUERY_LENGTH,
      `Digite pelo menos ${MIN_QUERY_LENGTH} caracteres.`,
    ),
    genre: genreSchema,
    year: fromDigits(integerSchema('O ano', 1900, 2100)),
    season: seasonSchema,
    format: formatSchema,
    status: airingStatusSchema,
    dubbed: flagSchema,
    studio: textSchema({ max: 100 }),
    voice: textSchema({ max: 100 }),
    sort: z.enum(keysOf(SORT_ORDERS), 'Ordem desconhecida.'),
  })
  .partial()
  .extend(positionQuery.shape);

export const catalogRoutes = defineRoutes({
  getAnime: {
    method: 'GET',
    path: '/catalog/anime/:animeId',
    summary: "One title, with its cast, franchise and the members' average",
    access: 'visitor',
    params: animeParams,
    response: animeDetailSchema,
    errors: [catalogErrors.unknownAnime],
  },
  searchCatalog: {
    method: 'GET',
    path: '/catalog/search',
    summary: 'Search by name, or browse by filters alone',
    access: 'visitor',
    query: searchQuery,
    response: pageOf(animeSchema.omit({ origins: true })),
  },
  getTop: {
    method: 'GET',
    path: '/catalog/top',
    summary: 'The Top 100, recomputed daily',
    access: 'visitor',
    query: positionQuery,
    response: pageOf(animeSchema.omit({ origins: true })),
  },
});
