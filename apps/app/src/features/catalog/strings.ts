import { describeSeason, FORMATS, GENRES, SOURCE_MATERIALS, type Anime, type AnimeBrief } from '@anime/domain/catalog';
import { formatCount } from '@anime/domain/text';

export const UNKNOWN = 'Não informado';

/** "TV · 2023". */
export function describeAnime({ format, year }: Pick<AnimeBrief, 'format' | 'year'>): string {
  return [format && FORMATS[format], year].filter(Boolean).join(' · ');
}

/** Stands in on the screen for a missing synopsis, from the record's own facts. */
export function describeFacts({ genres, source, episodes, season, year }: Anime): string {
  const facts = [
    genres.length > 0 && `Gêneros: ${genres.map((genre) => GENRES[genre].toLowerCase()).join(', ')}.`,
    source && `Origem: ${SOURCE_MATERIALS[source].toLowerCase()}.`,
    episodes && `Tem ${formatCount(episodes, 'episódio')}.`,
    year && `Estreia: ${season ? describeSeason(season, year).toLowerCase() : year}.`,
  ];
  return ['Este título ainda não tem sinopse em português.', ...facts].filter(Boolean).join(' ');
}
