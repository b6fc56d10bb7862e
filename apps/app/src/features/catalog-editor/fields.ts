// Each typed field of a title, and how it is written as text and read back. The contract's schema judges the result.
import type { Correction } from '@anime/contract';
import type { Anime } from '@anime/domain/catalog';
import { foldText } from '@anime/domain/text';
import { formatDateTime, parseDateTime } from '../../ui';

export interface TextualField {
  name: keyof Correction;
  label: string;
  hint?: string;
  multiline?: boolean;
  write(anime: Anime): string;
  read(text: string): unknown;
}

type Scalar =
  'title' | 'titlePt' | 'titleNative' | 'synopsis' | 'episodes' | 'duration' | 'year' | 'score' | 'prequel' | 'sequel';

const text = (name: Scalar, label: string, multiline?: boolean): TextualField => ({
  name,
  label,
  multiline,
  write: (anime) => String(anime[name] ?? ''),
  read: (typed) => typed.trim() || null,
});

const number = (name: Scalar, label: string, hint?: string): TextualField => ({
  name,
  label,
  hint,
  write: (anime) => String(anime[name] ?? '').replace('.', ','),
  read: (typed) => (typed.trim() ? Number(typed.replace(/\.(?=\d{3}\b)/, '').replace(',', '.')) : null),
});

/** One item per line, its parts split by "|". */
function lines(
  name: keyof Correction,
  label: string,
  hint: string,
  write: (anime: Anime) => unknown[][],
  read: (parts: (string | undefined)[]) => unknown,
): TextualField {
  return {
    name,
    label,
    hint,
    multiline: true,
    write: (anime) =>
      write(anime)
        .map((parts) => parts.join(' | ').replace(/[ |]+$/, ''))
        .join('\n'),
    read: (typed) =>
      typed
        .split('\n')
        .filter((line) => line.trim())
        .map((line) => read(line.split('|').map((part) => part.trim() || undefined))),
  };
}

const SONG_TYPES: Record<string, string> = { abertura: 'opening', encerramento: 'ending' };

export const TEXTUAL_FIELDS: TextualField[] = [
  text('title', 'Título em romaji'),
  text('titlePt', 'Título no Brasil'),
  text('titleNative', 'Título original'),
  text('synopsis', 'Sinopse', true),
  number('episodes', 'Episódios', 'Deixe vazio se a série não tem fim previsto.'),
  number('duration', 'Minutos por episódio'),
  number('year', 'Ano'),
  number('score', 'Nota do catálogo'),
  number('prequel', 'Código da parte anterior'),
  number('sequel', 'Código da continuação'),
  lines(
    'aliases',
    'Outros nomes',
    'Um por linha.',
    ({ aliases }) => aliases.map((name) => [name]),
    (parts) => parts.join('|'),
  ),
  lines(
    'studios',
    'Estúdios',
    'Um por linha.',
    ({ studios }) => studios.map((name) => [name]),
    (parts) => parts.join('|'),
  ),
  lines(
    'watchLinks',
    'Onde assistir',
    'Um endereço por linha, de um serviço licenciado.',
    ({ watchLinks }) => watchLinks.map(({ url }) => [url]),
    ([url]) => url,
  ),
  lines(
    'cast',
    'Elenco',
    'Personagem | voz japonesa | voz brasileira | vilão',
    ({ cast }) =>
      cast.map(({ character, voice, voicePt, villain }) => [character, voice, voicePt, villain ? 'vilão' : '']),
    ([character, voice, voicePt, villain]) => ({ character, voice, voicePt, villain: villain ? true : undefined }),
  ),
  lines(
    'soundtrack',
    'Trilha',
    'abertura ou encerramento | música | artista',
    ({ soundtrack }) =>
      soundtrack.map(({ type, title, artist }) => [type === 'opening' ? 'abertura' : 'encerramento', title, artist]),
    ([type = '', title, artist]) => ({ type: SONG_TYPES[foldText(type)], title, artist }),
  ),
  lines(
    'anchors',
    'Adiar ou renumerar episódios',
    'Episódio | data e hora, como 5 | 25/01/2027 14:30. Os seguintes saem a cada semana.',
    ({ anchors }) => anchors.map(({ episode, airsAt }) => [episode, formatDateTime(airsAt)]),
    ([episode, when = '']) => ({ episode: Number(episode), airsAt: parseDateTime(when) }),
  ),
];
