// An item's `ref` says where it came from: "anime:1", "character:1:0", "song:1:0" or "copy:LIST:KEY".
import { displayTitle, type Anime } from '../catalog/index.ts';
import type { TierItem, TierSubject } from './board.ts';

export function animeIdOfRef(ref: string | undefined): number | undefined {
  return Number(/^(?:anime|character|song):(\d{1,9})\b/.exec(ref ?? '')?.[1]) || undefined;
}

export function sourceOfRef(ref: string | undefined): { listId: string; key: string } | undefined {
  const [, listId, key] = /^copy:([\da-f-]{36}):(.+)$/.exec(ref ?? '') ?? [];
  return listId && key ? { listId, key } : undefined;
}

/** Somebody's own text or picture is pointed at, never copied, so that it goes when they delete it. */
export function borrowItem(listId: string, item: TierItem): TierItem {
  return animeIdOfRef(item.ref) || sourceOfRef(item.ref) ? item : { ...item, ref: `copy:${listId}:${item.key}` };
}

export function animeItem(id: number, anime: Pick<Anime, 'title' | 'titlePt' | 'coverUrl'>): TierItem {
  return { key: `anime:${id}`, ref: `anime:${id}`, label: displayTitle(anime), imageUrl: anime.coverUrl ?? undefined };
}

/** What a title offers to a list on this subject. */
export function itemsOf(anime: Anime, subject: TierSubject): TierItem[] {
  const item = (kind: string, n: number, label: string): TierItem => ({
    key: `${kind}:${anime.mal_id}:${n}`,
    ref: `${kind}:${anime.mal_id}:${n}`,
    label,
  });
  const characters = anime.cast.flatMap(({ character, villain }, n) =>
    villain || subject !== 'villains' ? item('character', n, character) : [],
  );
  const songs = anime.soundtrack.flatMap(({ title, type }, n) =>
    type === 'opening' || subject !== 'openings' ? item('song', n, title) : [],
  );
  return {
    characters,
    villains: characters,
    openings: songs,
    other: [animeItem(anime.mal_id, anime), ...characters, ...songs],
  }[subject];
}
