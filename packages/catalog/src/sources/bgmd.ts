import type { Anime, Facts, Genre } from '@anime/domain/catalog';

/** Only names and tags are read: the package's licence does not cover its summaries or pictures. */
export interface BgmdSubject {
  id: number;
  alias: string[];
  air_date: string;
  bangumi?: { tags: string[] };
}

const GENRE_TAGS: Record<string, Genre> = {
  战斗: 'action',
  冒险: 'adventure',
  搞笑: 'comedy',
  喜剧: 'comedy',
  奇幻: 'fantasy',
  恋爱: 'romance',
  科幻: 'sci-fi',
  日常: 'slice-of-life',
  推理: 'mystery',
  悬疑: 'suspense',
  恐怖: 'horror',
  运动: 'sports',
  体育: 'sports',
  异世界: 'isekai',
  萝卜: 'mecha',
  机战: 'mecha',
  音乐: 'music',
  校园: 'school',
  历史: 'historical',
  魔法少女: 'magical-girl',
  美食: 'gourmet',
  子供向: 'kids',
  肉番: 'ecchi',
};

const SOURCE_TAGS: Record<string, Anime['source']> = {
  漫画改: 'manga',
  漫改: 'manga',
  轻小说改: 'light-novel',
  轻改: 'light-novel',
  GAL改: 'visual-novel',
  原创: 'original',
};

const LATIN_NAME = /^(?=.*[a-z]{2})[\u0020-\u024f\u2010-\u2027★☆♪]+$/i;
/** Fits a word made of Japanese syllables. */
const ROMAJI_WORD = /^(?:(?:[kgszjtdnhbpmrfwy]{1,2}|s?sh|t?c?ch|t?ts|[kgnhbpmr]y)?[aiueo]|n)+$/i;

function romajiShare(name: string): number {
  const words = name.match(/[a-z]+/gi) ?? [];
  return words.filter((word) => ROMAJI_WORD.test(word)).length / words.length;
}

/** Names come in many languages and in no order. Romaji is what fans know; initials are the last resort. */
function nameQuality(name: string): number {
  const isAbbreviation = name.length < 7 && name === name.toUpperCase();
  const looksEnglish = /\b(the|of|and|in|my|season)\b/i.test(name);
  const isAccented = /[\u00c0-\u00ff]/.test(name);
  return (
    romajiShare(name) +
    0.4 * Number(looksEnglish) +
    Math.min(name.length, 30) / 60 -
    Number(isAbbreviation) -
    Number(isAccented)
  );
}

export function bgmdFacts({ alias, bangumi }: BgmdSubject): Facts {
  const tags = bangumi?.tags ?? [];
  const names = alias.filter((name) => LATIN_NAME.test(name)).sort((a, b) => nameQuality(b) - nameQuality(a));
  const sources = new Set(tags.flatMap((tag) => SOURCE_TAGS[tag] ?? []));
  return {
    title: names[0],
    aliases: names.slice(1, 5),
    genres: [...new Set(tags.flatMap((tag) => GENRE_TAGS[tag] ?? []))],
    // Tags are readers' votes: when they disagree, the source material is unknown.
    source: sources.size === 1 ? [...sources][0] : null,
  };
}
