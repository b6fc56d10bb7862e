import { displayTitle, keysOf, SEASONS, type AnimeSummary, type Genre } from '../catalog/index.ts';
import { foldText } from '../text/index.ts';
import type { SearchIndex } from './build-index.ts';
import { rankByRelevance } from './relevance.ts';
import { findExact, titlesOf } from './term-table.ts';
import { creditKey } from './words.ts';

export const SORT_ORDERS = {
  relevance: 'Relevância',
  score: 'Melhor nota',
  newest: 'Mais recentes',
  oldest: 'Mais antigos',
  title: 'Título',
} as const;

const PLAIN_FILTERS = ['year', 'season', 'format', 'status', 'dubbed'] as const;

export interface SearchQuery extends Partial<{
  [Field in (typeof PLAIN_FILTERS)[number]]: NonNullable<AnimeSummary[Field]>;
}> {
  q?: string;
  genre?: Genre;
  studio?: string;
  voice?: string;
  sort?: keyof typeof SORT_ORDERS;
}

const SEASON_ORDER = keysOf(SEASONS);
const quarterOf = ({ year, season }: AnimeSummary): number | null =>
  year && year * 4 + SEASON_ORDER.indexOf(season ?? 'winter');

/** Lower keys come first, and unknown values last. */
const SORT_KEYS = {
  score: (anime: AnimeSummary) => -(anime.score ?? 0) + (anime.rank ?? 101) / 1e6,
  newest: (anime: AnimeSummary) => -(quarterOf(anime) ?? 0),
  oldest: (anime: AnimeSummary) => quarterOf(anime) ?? Infinity,
  title: (anime: AnimeSummary) => foldText(displayTitle(anime)).replace(/^[^a-z0-9\u3040-\uffff]+/, ''),
};

function sortBy<Title>(titles: Title[], keyOf: (title: Title) => number | string): Title[] {
  return titles
    .map((title, order) => ({ title, order, key: keyOf(title) }))
    .sort((a, b) => (a.key === b.key ? a.order - b.order : a.key < b.key ? -1 : 1))
    .map(({ title }) => title);
}

function findPositions(index: SearchIndex, query: SearchQuery, catalogSize: number): number[] | undefined {
  let positions = query.q ? rankByRelevance(index, query.q, catalogSize) : undefined;
  for (const kind of ['studio', 'voice'] as const) {
    const name = query[kind];
    if (!name) continue;
    const credited = titlesOf(index.credits, findExact(index.credits, creditKey(kind, name)));
    positions = positions?.filter((position) => credited.includes(position)) ?? credited;
  }
  return positions;
}

/** The first `limit` results, for the server and the device alike. `catalog` is in the order that `index` was built on. */
export function searchCatalog<Title extends AnimeSummary>(
  catalog: readonly Title[],
  index: SearchIndex,
  query: SearchQuery,
  limit: number,
): Title[] {
  const { genre, sort = 'relevance' } = query;
  const filters = PLAIN_FILTERS.filter((field) => query[field] !== undefined);
  const positions = findPositions(index, query, catalog.length);
  const wanted = sort === 'relevance' ? limit : Infinity;

  const results: Title[] = [];
  for (let n = 0; n < (positions ?? catalog).length && results.length < wanted; n++) {
    const anime = catalog[positions?.[n] ?? n] as Title;
    if ((!genre || anime.genres.includes(genre)) && filters.every((field) => anime[field] === query[field]))
      results.push(anime);
  }
  return sort === 'relevance' ? results : sortBy(results, SORT_KEYS[sort]).slice(0, limit);
}
