import {
  airingStatusSchema,
  animeIdSchema,
  animeSchema,
  formatSchema,
  genreSchema,
  seasonSchema,
  sourceMaterialSchema,
  toWatchLink,
  WATCH_SERVICE_NAMES,
} from '@anime/domain/catalog';
import { episodeSchema } from '@anime/domain/list';
import { integerSchema, textSchema } from '@anime/domain/text';
import * as z from 'zod';
import { defineErrors } from '../errors.ts';
import { defineRoutes } from '../route.ts';
import { instantSchema } from '../schemas.ts';
import { animeParams } from './catalog.ts';

export const catalogEditorErrors = defineErrors({
  titleNeeded: { status: 400, field: 'title', message: 'Um anime novo precisa de um título.' },
});

const name = textSchema({ max: 200 });
const SCORE_ERROR = 'A nota deve ser um número de 1 a 10.';
const listOf = <Item extends z.ZodType>(item: Item, max: number): z.ZodArray<Item> =>
  z.array(item).max(max, `Use no máximo ${max} itens.`);

/** Only the fields that are given change. Null or an empty list says that a field is unknown, whatever the sources say. */
export const correctionSchema = z
  .object({
    title: name,
    titlePt: name.nullable(),
    titleNative: name.nullable(),
    aliases: listOf(name, 30),
    synopsis: textSchema({ max: 2000, multiline: true }).nullable(),
    format: formatSchema.nullable(),
    episodes: episodeSchema.nullable(),
    duration: integerSchema('A duração', 1, 600).nullable(),
    season: seasonSchema.nullable(),
    year: integerSchema('O ano', 1900, 2100).nullable(),
    status: airingStatusSchema.nullable(),
    score: z.number(SCORE_ERROR).min(1, SCORE_ERROR).max(10, SCORE_ERROR).nullable(),
    source: sourceMaterialSchema.nullable(),
    genres: listOf(genreSchema, 12),
    studios: listOf(name, 10),
    dubbed: z.boolean(),
    prequel: animeIdSchema.nullable(),
    sequel: animeIdSchema.nullable(),
    cast: listOf(
      z.object({ character: name, voice: name.optional(), voicePt: name.optional(), villain: z.boolean().optional() }),
      60,
    ),
    soundtrack: listOf(
      z.object({
        type: z.enum(['opening', 'ending'], 'Diga se é abertura ou encerramento.'),
        title: name,
        artist: name.optional(),
      }),
      100,
    ),
    watchLinks: listOf(
      textSchema({ max: 500 }).refine(toWatchLink, `Use um endereço https de: ${WATCH_SERVICE_NAMES.join(', ')}.`),
      10,
    ),
    anchors: listOf(z.object({ episode: episodeSchema, airsAt: instantSchema }), 50),
  })
  .partial();
export type Correction = z.infer<typeof correctionSchema>;

export const catalogEditorRoutes = defineRoutes({
  correctAnime: {
    method: 'PATCH',
    path: '/catalog/anime/:animeId',
    summary: 'Correct a title, or add one. Corrections beat every source',
    access: 'staff',
    params: animeParams,
    body: correctionSchema,
    response: animeSchema,
    errors: [catalogEditorErrors.titleNeeded],
  },
});
