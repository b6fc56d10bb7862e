import type { Anime } from '@anime/domain/catalog';
import { toRomaji } from 'wanakana';

export const JAPANESE = /[\u3040-\u30ff\u3400-\u9fff]/;
const KANJI = /[\u3400-\u9fff]/;
const FILM_PREFIX = /^(劇場版|映画)\s*/;
const MIN_FRANCHISE_LENGTH = 4;

function transliterate(kana: string): string {
  return toRomaji(kana.replace(/・/g, ' ')).replace(/(^|\s)[a-z]/g, (start) => start.toUpperCase());
}

/**
 * For titles that no source names in Latin script: the franchise's known name before the rest of the title, and kana
 * spelt out. Kanji have several readings, so they stay as they are rather than be guessed.
 */
export function deriveLatinNames(titles: Anime[]): Map<number, string> {
  // The oldest title of a name is the one without a season or subtitle in its Latin name.
  const named = titles.filter(({ title }) => !JAPANESE.test(title)).sort((a, b) => (b.year ?? 0) - (a.year ?? 0));
  const latinOf = new Map(named.map(({ titleNative, title }) => [titleNative, title]));

  function derive(native: string): string {
    const bare = native.replace(FILM_PREFIX, '').replace(/[(（]?第?(\d+)(?:期|シリーズ)[)）]?/, ' $1');
    let cut = bare.length;
    while (cut >= MIN_FRANCHISE_LENGTH && !latinOf.has(bare.slice(0, cut))) cut--;
    const [franchise, rest] =
      cut >= MIN_FRANCHISE_LENGTH ? [latinOf.get(bare.slice(0, cut)), bare.slice(cut)] : ['', bare];
    if (!franchise && KANJI.test(rest)) return native;
    const parts = [franchise, KANJI.test(rest) ? rest : transliterate(rest), FILM_PREFIX.test(native) ? '(filme)' : ''];
    return parts.join(' ').replace(/\s+/g, ' ').trim();
  }

  const derived = titles
    .filter(({ title }) => JAPANESE.test(title))
    .map((anime) => ({ anime, name: derive(anime.title) }));
  return new Map(
    derived.filter(({ anime, name }) => name !== anime.title).map(({ anime, name }) => [anime.mal_id, name]),
  );
}
