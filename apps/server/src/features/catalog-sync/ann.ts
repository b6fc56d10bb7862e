import type { Anime, Facts } from '@anime/domain/catalog';
import { SaxesParser } from 'saxes';

const MAX_CAST = 12;
const SONG_TYPES: Record<string, 'opening' | 'ending'> = { 'Opening Theme': 'opening', 'Ending Theme': 'ending' };
/** As in `#2: "Title" (原題) by Artist (eps 14-24)`. */
const SONG = /"(.+)"(?: \(.*?\))?(?: by (.+?))?(?: \([^()]*\beps? ?\d[^()]*\))?$/;

/** Anime News Network's reply for one title. Throws on XML that is cut off or is something else. */
export function annFacts(xml: string): Facts {
  const parser = new SaxesParser();
  const cast = new Map<string, Anime['cast'][number]>();
  const soundtrack: Anime['soundtrack'] = [];
  let [text, role, language, root] = ['', '', '', ''];
  let titlePt: string | undefined;

  parser.on('text', (chunk) => (text += chunk));
  parser.on('opentag', ({ name, attributes }) => {
    root ||= name;
    text = '';
    if (name === 'cast' || name === 'staff') language = name === 'cast' ? (attributes.lang ?? '') : '';
  });
  parser.on('closetag', ({ name, attributes: { type = '', lang } }) => {
    const [songType, song] = [SONG_TYPES[type], SONG.exec(text)];
    if (name === 'info' && songType && song?.[1]) soundtrack.push({ type: songType, title: song[1], artist: song[2] });
    if (name === 'info' && type === 'Alternative title' && lang === 'PT') titlePt ??= text;
    if (name === 'role') role = text;
    if (name === 'person' && (language === 'JA' || language === 'PT')) {
      cast.set(role, { [language === 'JA' ? 'voice' : 'voicePt']: text, character: role, ...cast.get(role) });
    }
  });
  parser.write(xml).close();
  if (root !== 'ann') throw new Error('not a reply of Anime News Network');
  return { titlePt, soundtrack, cast: [...cast.values()].slice(0, MAX_CAST) };
}
