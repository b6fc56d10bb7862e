import type { Anime } from '@anime/domain/catalog';
import { JAPANESE } from './latin-names.ts';

/**
 * No open source counts viewers, so this guesses from what a record holds. It orders browsing and breaks near ties in
 * search: written records first, a story's opening before its sequels, and titles without a Latin name last.
 */
export function estimatePopularity(anime: Anime, rankPosition: number | undefined): number {
  const isSeries = anime.format === 'tv' || anime.format === 'ona';
  const acclaim = rankPosition === undefined ? 0 : 1 - Math.log(1 + rankPosition / 100) / Math.log(300);
  return (
    10 * Number(anime.synopsis !== null) +
    4 * Number(!JAPANESE.test(anime.title)) +
    2 * acclaim +
    1.5 * Number(anime.cast.length > 0) +
    0.8 * Number(isSeries) +
    0.4 * Number(anime.titlePt !== null) +
    0.2 * anime.watchLinks.length -
    1.5 * Number(anime.prequel !== null || /season|part|\d$/i.test(anime.title))
  );
}
