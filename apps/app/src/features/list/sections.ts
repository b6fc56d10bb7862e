import { displayTitle } from '@anime/domain/catalog';
import { LIST_STATUSES, progressOf } from '@anime/domain/list';
import { toWords } from '@anime/domain/search';
import { foldText } from '@anime/domain/text';
import type { ListedAnime } from './state';

const { watching, completed, ...others } = LIST_STATUSES;
export const SECTIONS = { watching, completed, favorites: 'Favoritos', ...others };
export type ListSection = keyof typeof SECTIONS;

export const LIST_ORDERS = {
  recent: 'Atividade recente',
  title: 'Título',
  score: 'Minha nota',
  progress: 'Episódios vistos',
  year: 'Ano de estreia',
};
export type ListOrder = keyof typeof LIST_ORDERS;

/** Higher first. Ties go by title. */
const WEIGHTS: Record<ListOrder, (item: ListedAnime) => number> = {
  recent: ({ entry }) => entry.updatedAt,
  title: () => 0,
  score: ({ entry }) => entry.score ?? 0,
  progress: ({ entry, anime }) => progressOf(entry, anime.episodes),
  year: ({ anime }) => anime.year ?? 0,
};

export function inSection(items: ListedAnime[], section: ListSection): ListedAnime[] {
  return items.filter(({ entry }) => (section === 'favorites' ? entry.favorite : entry.status === section));
}

export function sortEntries(items: ListedAnime[], order: ListOrder): ListedAnime[] {
  return items
    .map((item) => ({ item, weight: WEIGHTS[order](item), title: foldText(displayTitle(item.anime)) }))
    .sort((a, b) => b.weight - a.weight || (a.title < b.title ? -1 : 1))
    .map(({ item }) => item);
}

const spellings = new WeakMap<object, string>();

export function filterEntries(items: ListedAnime[], text: string): ListedAnime[] {
  const words = toWords(text);
  if (words.length === 0) return items;
  return items.filter(({ anime }) => {
    if (!spellings.has(anime)) spellings.set(anime, toWords(`${anime.titlePt ?? ''} ${anime.title}`).join(''));
    return words.every((word) => spellings.get(anime)?.includes(word));
  });
}
