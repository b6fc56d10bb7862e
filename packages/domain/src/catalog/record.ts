import * as z from 'zod';
import { integerSchema } from '../text/index.ts';
import { SEASONS } from './seasons.ts';
import { AIRING_STATUSES, FORMATS, GENRES, keysOf, SOURCE_MATERIALS } from './vocabulary.ts';

/** A MyAnimeList id. */
export const animeIdSchema = integerSchema('O código do anime', 1, 2_000_000_000);

export const genreSchema = z.enum(keysOf(GENRES), 'Gênero desconhecido.');
export const formatSchema = z.enum(keysOf(FORMATS), 'Formato desconhecido.');
export const seasonSchema = z.enum(keysOf(SEASONS), 'Temporada desconhecida.');
export const airingStatusSchema = z.enum(keysOf(AIRING_STATUSES), 'Situação desconhecida.');
export const sourceMaterialSchema = z.enum(keysOf(SOURCE_MATERIALS), 'Obra de origem desconhecida.');

/** Where a field's value came from, as it is credited. */
export const SOURCES = {
  staff: 'correções da equipe',
  written: 'texto e ficha escritos por um modelo de IA',
  'anime-offline-database': 'anime-offline-database (ODbL)',
  'bangumi-data': 'bangumi-data (CC BY 4.0)',
  mydublist: 'MyDubList (CC BY 4.0)',
  bgmd: 'bgmd',
  derived: 'nome transliterado automaticamente',
  ann: 'Anime News Network',
  tmdb: 'TMDB (este produto usa a API do TMDB, mas não é endossado nem certificado por ele)',
} as const;
export type Source = keyof typeof SOURCES;

export const castMemberSchema = z.object({
  character: z.string(),
  voice: z.string().optional(),
  voicePt: z.string().optional(),
  villain: z.boolean().optional(),
});

export const songSchema = z.object({
  type: z.enum(['opening', 'ending']),
  title: z.string(),
  artist: z.string().optional(),
});

/** A weekly rule. */
export const airingSchema = z.object({
  firstAt: z.number(),
  /** Null while the end is unknown. */
  lastAt: z.number().nullable(),
  /** When the source was last known to be current. */
  knownAt: z.number(),
});

/** Staff's word that an episode airs at an instant. The weekly rule and the numbering go on from there. */
export const anchorSchema = z.object({ episode: z.number(), airsAt: z.number() });

/** What a row or a poster needs. Unknown values are null or empty, never guessed. */
export const summarySchema = z.object({
  mal_id: z.number(),
  title: z.string(),
  titlePt: z.string().nullable(),
  format: formatSchema.nullable(),
  episodes: z.number().nullable(),
  /** Minutes per episode. */
  duration: z.number().nullable(),
  season: seasonSchema.nullable(),
  year: z.number().nullable(),
  status: airingStatusSchema.nullable(),
  score: z.number().nullable(),
  /** The place in the Top 100. */
  rank: z.number().nullable(),
  genres: z.array(genreSchema),
  dubbed: z.boolean(),
  coverUrl: z.string().nullable(),
  airing: airingSchema.nullable(),
  anchors: z.array(anchorSchema),
});
export type AnimeSummary = z.infer<typeof summarySchema>;

export const animeSchema = summarySchema.extend({
  titleNative: z.string().nullable(),
  aliases: z.array(z.string()),
  synopsis: z.string().nullable(),
  studios: z.array(z.string()),
  source: sourceMaterialSchema.nullable(),
  cast: z.array(castMemberSchema),
  soundtrack: z.array(songSchema),
  watchLinks: z.array(z.object({ name: z.string(), url: z.string() })),
  prequel: z.number().nullable(),
  sequel: z.number().nullable(),
  annId: z.number().nullable(),
  /** Such as "tv/209867". */
  tmdbPath: z.string().nullable(),
  /** The source of each field that has a value. */
  origins: z.record(z.string(), z.enum(keysOf(SOURCES))),
});
export type Anime = z.infer<typeof animeSchema>;

/** The part of a record that travels with a list entry, so that the list never waits for the catalog. */
export const briefSchema = summarySchema.pick({
  title: true,
  titlePt: true,
  format: true,
  episodes: true,
  duration: true,
  year: true,
  coverUrl: true,
  airing: true,
  anchors: true,
});
export type AnimeBrief = z.infer<typeof briefSchema>;

export function toBrief(anime: AnimeBrief): AnimeBrief {
  const { title, titlePt, format, episodes, duration, year, coverUrl, airing, anchors } = anime;
  return { title, titlePt, format, episodes, duration, year, coverUrl, airing, anchors };
}

export function displayTitle(anime: Pick<AnimeSummary, 'title' | 'titlePt'>): string {
  return anime.titlePt ?? anime.title;
}

export function blankAnime(id: number): Anime {
  return {
    mal_id: id,
    title: '',
    titlePt: null,
    format: null,
    episodes: null,
    duration: null,
    season: null,
    year: null,
    status: null,
    score: null,
    rank: null,
    genres: [],
    dubbed: false,
    coverUrl: null,
    titleNative: null,
    aliases: [],
    synopsis: null,
    studios: [],
    source: null,
    cast: [],
    soundtrack: [],
    watchLinks: [],
    prequel: null,
    sequel: null,
    airing: null,
    anchors: [],
    annId: null,
    tmdbPath: null,
    origins: {},
  };
}
