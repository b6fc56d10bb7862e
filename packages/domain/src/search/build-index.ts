import type { Anime } from '../catalog/index.ts';
import { addPostings, toTermTable, type Postings, type TermTable } from './term-table.ts';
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

const TITLES_PER_STEP = 250;

/** Pauses between steps, so that a server can answer requests while it builds. */
export function* buildSearchIndexInSteps(catalog: readonly Searchable[]): Generator<void, SearchIndex> {
  const postings: Record<keyof SearchIndex, Postings> = { words: new Map(), phrases: new Map(), credits: new Map() };
  for (const [position, anime] of catalog.entries()) {
    const names = namesOf(anime);
    addPostings(postings.words, position, wordsOf(anime, names));
    addPostings(postings.phrases, position, names.map(toPhrase));
    addPostings(postings.credits, position, creditsOf(anime));
    if (position % TITLES_PER_STEP === 0) yield;
  }
  const words = toTermTable(postings.words);
  yield;
  return { words, phrases: toTermTable(postings.phrases), credits: toTermTable(postings.credits) };
}

export function buildSearchIndex(catalog: readonly Searchable[]): SearchIndex {
  const steps = buildSearchIndexInSteps(catalog);
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}
