import { foldText } from '../text/index.ts';

/** Japanese has no spaces, so a change of script ends a word. */
const WORD = /[a-z0-9]+|[\u3041-\u309f]+|[\u30a1-\u30fa\u30fc]+|[\u3005\u3400-\u9fff]+|[\u0370-\u04ff\uac00-\ud7af]+/g;
const ORDINAL = /^(\d+)(?:st|nd|rd|th|a|o)$/;
const MAX_PHRASE = 40;

const SAME_WORD = new Map(
  Object.entries({
    ii: '2',
    iii: '3',
    iv: '4',
    second: '2',
    segunda: '2',
    third: '3',
    terceira: '3',
    temporada: 'season',
    parte: 'part',
    filme: 'movie',
  }),
);

/** Long vowels and the particle "wo" are romanised in several ways: "Shounen", "Shōnen", "Shonen". */
function unifyRomaji(word: string): string {
  return word
    .replace(/o[ou]+/g, 'o')
    .replace(/([aiu])\1+/g, '$1')
    .replace(/^wo$/, 'o');
}

export function toWords(text: string): string[] {
  const words = foldText(text).replace(/['’`]/g, '').replace(/×/g, ' x ').match(WORD) ?? [];
  return words.map((word) => SAME_WORD.get(word) ?? unifyRomaji(word.replace(ORDINAL, '$1')));
}

/** A whole name without its spaces, which people leave out or add. */
export function toPhrase(words: string[]): string {
  return unifyRomaji(words.join('')).slice(0, MAX_PHRASE);
}

/** Spelt alike whatever the case, spacing or romanisation: "J.C.Staff" and "JC Staff". */
export function creditKey(kind: 'studio' | 'voice', name: string): string {
  return `${kind}:${toPhrase(toWords(name))}`;
}
