import { formatSchema, GENRES, keysOf, seasonSchema, type Anime, type Facts } from '@anime/domain/catalog';
import * as z from 'zod';

export const offlineEntrySchema = z.object({
  sources: z.array(z.string()),
  title: z.string().min(1).max(500),
  type: z.string(),
  episodes: z.int().min(0),
  status: z.string(),
  animeSeason: z.object({ season: z.string(), year: z.int().nullish() }),
  picture: z.string(),
  duration: z.object({ value: z.number() }).nullish(),
  score: z.object({ median: z.number().min(1).max(10) }).nullish(),
  synonyms: z.array(z.string()),
  studios: z.array(z.string()).optional(),
  tags: z.array(z.string()),
});

const ADULT_TAGS = new Set(['hentai', 'erotica', 'pornography', '18 restricted']);
const STATUSES: Record<string, Anime['status']> = { FINISHED: 'finished', ONGOING: 'airing', UPCOMING: 'upcoming' };
/** An unfinished series with more episodes than this is open-ended, and its figure is only a count so far. */
const LONGEST_PLANNED_RUN = 52;
const MAX_ALIASES = 4;
const MAX_GENRES = 6;
const PLAIN_LATIN = /^[\u0020-\u007eÀ-ÿ]{2,80}$/;

function idAt(sources: string[], pattern: RegExp): number | undefined {
  return sources.map((url) => Number(pattern.exec(url)?.[1])).find(Boolean);
}

/** Null for an adult title, and for one without a MyAnimeList id. */
export function offlineFacts(entry: z.infer<typeof offlineEntrySchema>): [id: number, facts: Facts] | null {
  const id = idAt(entry.sources, /myanimelist\.net\/anime\/(\d{1,9})$/);
  if (!id || entry.tags.some((tag) => ADULT_TAGS.has(tag))) return null;
  const hasTotal = entry.episodes <= (entry.status === 'FINISHED' ? 9999 : LONGEST_PLANNED_RUN);
  const facts: Facts = {
    title: entry.title,
    aliases: entry.synonyms.filter((name) => PLAIN_LATIN.test(name)).slice(0, MAX_ALIASES),
    format: formatSchema.safeParse(entry.type.toLowerCase()).data,
    episodes: hasTotal ? entry.episodes : undefined,
    duration: entry.duration ? Math.round(entry.duration.value / 60) : undefined,
    season: seasonSchema.safeParse(entry.animeSeason.season.toLowerCase()).data,
    year: entry.animeSeason.year,
    status: STATUSES[entry.status],
    score: entry.score ? Math.round(entry.score.median * 100) / 100 : undefined,
    studios: entry.studios?.slice(0, 3).map((name) => name.replace(/\b[a-z]/g, (letter) => letter.toUpperCase())),
    genres: keysOf(GENRES)
      .filter((genre) => entry.tags.includes(genre) || entry.tags.includes(genre.replaceAll('-', ' ')))
      .slice(0, MAX_GENRES),
    coverUrl: /^https:\/\/cdn\.myanimelist\.net\/images\/anime\/[\w/.]+$/.test(entry.picture)
      ? entry.picture
      : undefined,
    annId: idAt(entry.sources, /animenewsnetwork\.com\/.*id=(\d{1,9})$/),
  };
  return [id, facts];
}
