import type { SearchIndex } from './build-index.ts';
import { findExact, findNeighbours, findPrefix, titlesOf, type Span, type TermTable } from './term-table.ts';
import { toPhrase, toWords } from './words.ts';

const MAX_WORDS = 12;
const MIN_LENGTH_FOR_TYPO = 4;
/** A word that this few titles have may itself be a slip for a common one. */
const RARE = 3;

const WEIGHTS = { word: 1, wordStart: 0.8, wordWithTypo: 0.45, name: 0.9, nameStart: 0.4, popularity: 1.1 };

type Scores = Map<number, number>;

/** Call it from the best kind of match to the worst: a title keeps its first weight. */
function credit(scores: Scores, table: TermTable, span: Span, weight: number, among?: Scores): void {
  for (const title of titlesOf(table, span)) {
    if (!scores.has(title) && (!among || among.has(title))) scores.set(title, weight + (among?.get(title) ?? 0));
  }
}

function frequency({ starts }: TermTable, [from, to]: Span): number {
  return (starts[to] ?? 0) - (starts[from] ?? 0);
}

/** The titles with every word. The last may be unfinished. Starting from the rarest keeps the candidates few. */
function matchWords(table: TermTable, words: string[], isForgiving: boolean): Scores {
  const lookups = words.map((word, position) => {
    const find = position === words.length - 1 && !/^\d+$/.test(word) ? findPrefix : findExact;
    const span = (isForgiving && word.length > 2 ? findPrefix : find)(table, word);
    return { word, find, span, count: frequency(table, span) };
  });
  let matched: Scores | undefined;
  for (const { word, find, span, count } of lookups.sort((a, b) => a.count - b.count)) {
    const scores: Scores = new Map();
    credit(scores, table, findExact(table, word, span), WEIGHTS.word / words.length, matched);
    credit(scores, table, span, WEIGHTS.wordStart / words.length, matched);
    if (
      word.length >= MIN_LENGTH_FOR_TYPO - Number(isForgiving) &&
      (isForgiving || count < RARE) &&
      !/^\d+$/.test(word)
    ) {
      for (const near of findNeighbours(table, word, word.length > MIN_LENGTH_FOR_TYPO ? find : findExact)) {
        credit(scores, table, near, WEIGHTS.wordWithTypo / words.length, matched);
      }
    }
    matched = scores;
    if (scores.size === 0) break;
  }
  return matched ?? new Map();
}

/** When nothing has every word as typed: slips in any word, a slip in a name without spaces, then one word too many. */
function matchLoosely(index: SearchIndex, words: string[], phrase: string): Scores {
  const scores = matchWords(index.words, words, true);
  if (phrase.length > MIN_LENGTH_FOR_TYPO + 1) {
    for (const near of findNeighbours(index.phrases, phrase, findPrefix))
      credit(scores, index.phrases, near, WEIGHTS.word);
  }
  if (scores.size > 0 || words.length < 3) return scores;
  return new Map(
    words.flatMap((_, left) => [
      ...matchWords(
        index.words,
        words.filter((_, n) => n !== left),
        false,
      ),
    ]),
  );
}

/** The positions of the matching titles, best first. A lower position is a more popular title. */
export function rankByRelevance(index: SearchIndex, text: string, catalogSize: number): number[] {
  const words = toWords(text);
  const phrase = toPhrase(words);
  if (!phrase) return [];

  let scores = matchWords(index.words, words.slice(0, MAX_WORDS), false);
  const names: Scores = new Map();
  credit(names, index.phrases, findExact(index.phrases, phrase), WEIGHTS.name);
  credit(names, index.phrases, findPrefix(index.phrases, phrase), WEIGHTS.nameStart);
  for (const [title, weight] of names) scores.set(title, weight + Math.max(scores.get(title) ?? 0, WEIGHTS.wordStart));
  if (scores.size === 0) scores = matchLoosely(index, words.slice(0, MAX_WORDS), phrase);

  // Score and position share one number, so that the engine's own numeric sort does the work.
  const keys = new Float64Array(scores.size);
  const obscurityOf = (title: number): number => Math.log(1 + title / 50) / Math.log(2 + catalogSize / 50);
  let next = 0;
  for (const [title, score] of scores) {
    keys[next++] = Math.round((10 - score + WEIGHTS.popularity * obscurityOf(title)) * 1000) * catalogSize + title;
  }
  return Array.from(keys.sort(), (key) => key % catalogSize);
}
