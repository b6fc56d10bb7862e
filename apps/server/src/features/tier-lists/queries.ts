import type { TierList } from '@anime/contract';
import { allItems, mapZones, sourceOfRef, type Board, type TierItem } from '@anime/domain/tier-lists';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../platform/db/schema.ts';
import { isVisibleAuthor, withAuthors } from '../accounts/index.ts';
import { likedAmong } from '../likes/index.ts';
import type { TierListRow } from './tables.ts';

type MaybeViewer = { id: string } | null;

const MAX_SOURCES = 200;

export function publicTierLists(db: Db, viewer: MaybeViewer): SelectQueryBuilder<Tables, 'tierLists', object> {
  return db
    .selectFrom('tierLists')
    .where('state', '=', 'published')
    .where('hidden', '=', 0)
    .where(isVisibleAuthor('tierLists.userId', viewer));
}

/** The ranked items of the lists that these borrow from, by ref. */
async function loadBorrowed(db: Db, boards: Board[], viewer: MaybeViewer): Promise<Map<string, TierItem>> {
  const ids = [...new Set(boards.flatMap(allItems).flatMap(({ ref }) => sourceOfRef(ref)?.listId ?? []))].slice(
    0,
    MAX_SOURCES,
  );
  const sources =
    ids.length === 0 ? [] : await publicTierLists(db, viewer).select(['id', 'board']).where('id', 'in', ids).execute();
  return new Map(
    sources.flatMap(({ id, board }) =>
      allItems({ ...JSON.parse(board), tray: [] }).map((item) => [`copy:${id}:${item.key}`, item]),
    ),
  );
}

export async function toTierLists(db: Db, rows: TierListRow[], viewer: MaybeViewer): Promise<TierList[]> {
  const lists = (await withAuthors(db, rows)).map((row) => ({ ...row, board: JSON.parse(row.board) as Board }));
  const [liked, borrowed] = [
    await likedAmong(db, viewer, rows),
    await loadBorrowed(
      db,
      lists.map(({ board }) => board),
      viewer,
    ),
  ];
  const resolve = (item: TierItem): TierItem => {
    const source = borrowed.get(item.ref ?? '');
    return sourceOfRef(item.ref)
      ? { ...item, label: source?.label || 'Item removido', imageUrl: source?.imageUrl }
      : item;
  };
  return lists.map(({ board, ...row }) => ({
    ...row,
    ...mapZones(board, (items, zone) => (zone === 'tray' && row.userId !== viewer?.id ? [] : items.map(resolve))),
    state: row.hidden ? 'hidden' : row.state,
    liked: liked.has(row.id),
  }));
}

export async function findPublicTierList(db: Db, id: string, viewer: MaybeViewer): Promise<TierList | undefined> {
  return (
    await toTierLists(db, await publicTierLists(db, viewer).selectAll().where('id', '=', id).execute(), viewer)
  )[0];
}
