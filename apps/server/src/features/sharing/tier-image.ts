import { mediaIdOf, type TierList } from '@anime/contract';
import { coverFor } from '@anime/domain/covers';
import { excerpt } from '@anime/domain/text';
import { animeIdOfRef, TIER_COLORS, type TierItem } from '@anime/domain/tier-lists';
import { readFile } from 'node:fs/promises';
import type { Font } from 'satori';
import type { Context } from '../../platform/context.ts';
import { readImage } from '../media/index.ts';

const WIDTH = 1200;
const CELL = 108;

/** Satori draws text as outlines from these files, so the machine needs no fonts. */
async function loadFonts(): Promise<Font[]> {
  const read = (subset: string): Promise<Buffer> =>
    readFile(new URL(import.meta.resolve(`@fontsource/inter/files/inter-${subset}-700-normal.woff`)));
  return Promise.all(
    ['latin', 'latin-ext'].map(async (subset) => ({ name: subset, weight: 700, data: await read(subset) }) as const),
  );
}

const box = (style: object, children?: unknown): object => ({
  type: 'div',
  props: { style: { display: 'flex', boxSizing: 'border-box', ...style }, children },
});

/** Only our own media is drawn. A catalog cover would have to be fetched, so those items get their generated colours. */
export async function drawTierList(context: Context, { title, author, tiers }: TierList): Promise<Buffer> {
  const [{ default: satori }, { default: sharp }] = await Promise.all([import('satori'), import('sharp')]);

  async function cell({ label, ref, imageUrl }: TierItem): Promise<object> {
    const id = mediaIdOf(imageUrl);
    const stored = id ? await readImage(context, id) : null;
    const picture = stored && (await sharp(stored).resize(CELL, CELL).jpeg().toBuffer());
    const { top, bottom } = coverFor(animeIdOfRef(ref) ?? label.length);
    const backgroundImage = picture
      ? `url(data:image/jpeg;base64,${picture.toString('base64')})`
      : `linear-gradient(${top}, ${bottom})`;
    const caption = box(
      { width: CELL, padding: 6, fontSize: 14, wordBreak: 'break-word', backgroundColor: '#00000070' },
      excerpt(label, 44),
    );
    return box({ width: CELL, height: CELL, alignItems: 'flex-end', backgroundImage }, caption);
  }

  const rows = await Promise.all(
    tiers.map(async ({ label, items }, n) =>
      box({ minHeight: CELL + 12, marginTop: 8, backgroundColor: '#1C1C26' }, [
        box(
          {
            width: 116,
            padding: 8,
            alignItems: 'center',
            justifyContent: 'center',
            textAlign: 'center',
            wordBreak: 'break-word',
            fontSize: label.length > 3 ? 20 : 44,
            color: '#1A0D07',
            backgroundColor: TIER_COLORS[n],
          },
          label,
        ),
        box({ flex: 1, flexWrap: 'wrap', gap: 6, padding: 6 }, await Promise.all(items.map(cell))),
      ]),
    ),
  );
  const page = box(
    { width: WIDTH, flexDirection: 'column', padding: 24, color: '#F2F2F7', backgroundColor: '#121218' },
    [
      box({ fontSize: 40, wordBreak: 'break-word' }, title),
      box({ fontSize: 20, marginBottom: 8, color: '#FF8A5C' }, `por ${author.username} · Guilda Anime`),
      ...rows,
    ],
  );
  return sharp(Buffer.from(await satori(page as never, { width: WIDTH, fonts: await loadFonts() })))
    .png()
    .toBuffer();
}
