import { seasonAt, toWatchLink, type Anime, type Facts } from '@anime/domain/catalog';
import { LONG_RUNNING } from '@anime/domain/schedule';
import { DAY } from '@anime/domain/time';
import * as z from 'zod';

export const bangumiItemSchema = z.object({
  title: z.string(),
  titleTranslate: z.object({ en: z.array(z.string()).optional() }),
  type: z.enum(['tv', 'movie', 'ova', 'web']),
  officialSite: z.string(),
  begin: z.string(),
  end: z.string(),
  /** Such as "R/2023-09-29T14:00:00.000Z/P7D". */
  broadcast: z.string().optional(),
  sites: z.array(z.object({ site: z.string(), id: z.string().optional() })),
});
export type BangumiItem = z.infer<typeof bangumiItemSchema>;

export interface BangumiData {
  siteMeta: Record<string, { urlTemplate: string }>;
  items: BangumiItem[];
}

/** A series that opens in the last days of a quarter belongs to the next season. */
const EARLY_PREMIERE = 10 * DAY;

export function siteId(item: BangumiItem, name: string): string | undefined {
  return item.sites.find(({ site }) => site === name)?.id;
}

/** By MyAnimeList id. A title released in parts has an item per part, earliest first. */
export function groupByMalId({ items }: BangumiData): Map<number, BangumiItem[]> {
  const dated = items.filter((item) => Date.parse(item.begin) && /^\d{1,9}$/.test(siteId(item, 'mal') ?? ''));
  return Map.groupBy(
    dated.sort((a, b) => Date.parse(a.begin) - Date.parse(b.begin)),
    (item) => Number(siteId(item, 'mal')),
  );
}

export function newestPremiere({ items }: BangumiData): number {
  return Math.max(...items.map((item) => Date.parse(item.begin) || 0));
}

export function weeklyRuleOf(item: BangumiItem, knownAt: number): Anime['airing'] {
  const [, start, period] = item.broadcast?.split('/') ?? [];
  if (period ? period !== 'P7D' : item.type !== 'tv') return null;
  const lastAt = Date.parse(item.end) || null;
  // A finished show's rule never changes, so that a sync finds nothing new in it.
  return {
    firstAt: Date.parse(start ?? '') || Date.parse(item.begin),
    lastAt,
    knownAt: Math.min(knownAt, lastAt ?? knownAt),
  };
}

/** As of `knownAt`, when the data was current. */
export function bangumiFacts(parts: BangumiItem[], { siteMeta }: BangumiData, knownAt: number): Facts {
  const [first, last] = [parts[0], parts.at(-1)] as [BangumiItem, BangumiItem];
  const premiere = Date.parse(first.begin);
  const isOver = first.type === 'movie' || Date.parse(last.end) <= knownAt;
  const links = first.sites.map(
    ({ site, id }) => id && toWatchLink(siteMeta[site]?.urlTemplate.replace('{{id}}', id) ?? ''),
  );
  return {
    title: first.titleTranslate.en?.[0] ?? first.title,
    titleNative: first.title,
    aliases: first.titleTranslate.en,
    format: first.type === 'web' ? 'ona' : first.type,
    ...seasonAt(premiere + (first.type === 'tv' ? EARLY_PREMIERE : 0)),
    status: premiere > knownAt ? 'upcoming' : isOver ? 'finished' : first.type === 'tv' ? 'airing' : null,
    airing: weeklyRuleOf(last, knownAt),
    watchLinks: links.filter((link) => !!link),
    // One TMDB show covers all its seasons, so its text fits only the first.
    tmdbPath: /^(?:tv|movie)\/\d+(?=$|\/season\/1$)/.exec(siteId(first, 'tmdb') ?? '')?.[0],
  };
}

/** A snapshot is read long after its date: of what was then unfinished, only the long-running series still are. */
export function bundledFacts(facts: Facts, knownAt: number): Facts {
  if (facts.status === 'finished') return { ...facts, airing: null };
  return facts.airing && knownAt - facts.airing.firstAt > LONG_RUNNING ? facts : { ...facts, status: null };
}
