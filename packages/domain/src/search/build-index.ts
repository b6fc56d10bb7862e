import type { Anime } from '../catalog/index.ts';
import { buildTermTable, type TermTable } from './term-table.ts';
import { creditKey, toPhrase, toWords } from './words.ts';

/** Plain JSON, built ahead of time so that a phone only has to parse it. Titles are positions in the catalog's order. */
export interface SearchIndex {
  words: TermTable;
  phrases: TermTable;
  credits: TermTable;
}

type Searchable = Pick<Anime, 'title' | 'titlePt' | 'titleNative' | 'aliases' | 'year' | 'studios' | 'cast'>;

function namesOf({ title, titlePt, titleNative, aliases }: Searchable): string[][] {
  return [title, titlePt, titleNative, ...aliases].flatMap((name) => (name ? [toWords(name)] : []));
}

function wordsOf(anime: Searchable, names: string[][]): string[] {
  const abbreviated = names.filter((words) => words.length >= 3 && words.length <= 6 && /^\w+$/.test(words.join('')));
  const initials = abbreviated.map((words) => toPhrase(words.map((word) => word.charAt(0))));
  return [...names.flat(), ...initials, String(anime.year ?? '')];
}

function creditsOf({ studios, cast }: Searchable): string[] {
  const voices = cast.flatMap(({ voice, voicePt }) => [voice, voicePt]).filter((name) => name !== undefined);
  return [...studios.map((name) => creditKey('studio', name)), ...voices.map((name) => creditKey('voice', name))];
}

export function buildSearchIndex(catalog: readonly Searchable[]): SearchIndex {
  const names = catalog.map(namesOf);
  return {
    words: buildTermTable(catalog.map((anime, position) => wordsOf(anime, names[position] ?? []))),
    phrases: buildTermTable(names.map((ofTitle) => ofTitle.map(toPhrase))),
    credits: buildTermTable(catalog.map(creditsOf)),
  };
}
