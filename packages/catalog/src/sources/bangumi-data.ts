import { seasonAt, toWatchLink, type Facts } from '@anime/domain/catalog';
import { DAY } from '@anime/domain/time';

export interface BangumiItem {
  title: string;
  titleTranslate: { en?: string[] };
  type: 'tv' | 'movie' | 'ova' | 'web';
  officialSite: string;
  begin: string;
  end: string;
  sites: { site: string; id?: string }[];
}

export interface BangumiData {
  siteMeta: Record<string, { urlTemplate: string }>;
  items: BangumiItem[];
}

/** A series that had run this long when the data ends is taken to be running still. Of newer ones nothing is known. */
const LONG_RUNNING = 2 * 365 * DAY;
/** A series that opens in the last days of a quarter belongs to the next season. */
const EARLY_PREMIERE = 10 * DAY;

export function siteId(item: BangumiItem, name: string): string | undefined {
  return item.sites.find(({ site }) => site === name)?.id;
}

/** By MyAnimeList id. A title released in parts has an item per part, earliest first. */
export function groupByMalId({ items }: BangumiData): Map<number, BangumiItem[]> {
  const dated = items.filter((item) => item.begin && /^\d+$/.test(siteId(item, 'mal') ?? ''));
  return Map.groupBy(
    dated.sort((a, b) => Date.parse(a.begin) - Date.parse(b.begin)),
    (item) => Number(siteId(item, 'mal')),
  );
}

export function newestPremiere({ items }: BangumiData): number {
  return Math.max(...items.map((item) => Date.parse(item.begin) || 0));
}

export function bangumiFacts(parts: BangumiItem[], { siteMeta }: BangumiData, dataEndsAt: number): Facts {
  const [first, last] = [parts[0], parts.at(-1)] as [BangumiItem, BangumiItem];
  const premiere = Date.parse(first.begin);
  const isLongRunning = first.type === 'tv' && dataEndsAt - premiere > LONG_RUNNING;
  const links = first.sites.map(
    ({ site, id }) => id && toWatchLink(siteMeta[site]?.urlTemplate.replace('{{id}}', id) ?? ''),
  );
  return {
    title: first.titleTranslate.en?.[0] ?? first.title,
    titleNative: first.title,
    aliases: first.titleTranslate.en,
    format: first.type === 'web' ? 'ona' : first.type,
    ...seasonAt(premiere + (first.type === 'tv' ? EARLY_PREMIERE : 0)),
    status: last.end || first.type === 'movie' ? 'finished' : isLongRunning ? 'airing' : null,
    watchLinks: links.filter((link) => !!link),
  };
}
