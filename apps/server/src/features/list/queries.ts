import type { ListItem } from '@anime/contract';
import { keysOf } from '@anime/domain/catalog';
import type { Show } from '@anime/domain/reminders';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';
import { newId } from '../../platform/ids.ts';
import { isVisibleActivity } from '../accounts/index.ts';
import { animeOf, toEntry, ITEM_COLUMNS, toListItem } from './rows.ts';
import type { EntryRow } from './tables.ts';

export async function findEntries(db: Db, userId: string, animeIds: number[]): Promise<Map<number, EntryRow>> {
  if (animeIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('listEntries')
    .selectAll()
    .where('userId', '=', userId)
    .where('animeId', 'in', animeIds)
    .execute();
  return new Map(rows.map((row) => [row.animeId, row]));
}

export async function saveEntries(trx: Db, rows: EntryRow[]): Promise<void> {
  if (!rows[0]) return;
  const columns = keysOf(rows[0]).filter((column) => column !== 'userId' && column !== 'animeId');
  const replaced = Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
  await trx
    .insertInto('listEntries')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['userId', 'animeId']).doUpdateSet(replaced))
    .execute();
}

export async function readOwnList({ db, catalog }: Context, userId: string): Promise<ListItem[]> {
  const rows = await db
    .selectFrom('listEntries')
    .select(ITEM_COLUMNS)
    .where('userId', '=', userId)
    .where('removed', '=', 0)
    .orderBy('animeId')
    .execute();
  return rows.map((row) => toListItem(row, catalog));
}

/** What others may see: nothing when the member hides their activity, and never a private or uncatalogued entry. */
export async function readPublicList(
  context: Context,
  userId: string,
  viewer: { id: string } | null,
): Promise<ListItem[]> {
  const owner = await context.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(isVisibleActivity('users.id', viewer))
    .executeTakeFirst();
  const items = owner ? await readOwnList(context, userId) : [];
  return items.filter((item) => !item.private && context.catalog.get(item.animeId));
}

/** Call after restoring a backup: each device then sends again what the server lost, and pulls everything. */
export async function renewListEpoch(db: Db): Promise<void> {
  await db
    .updateTable('users')
    .set((user) => ({ listEpoch: newId(), listEpochRev: user.ref('listRev') }))
    .execute();
}

/** The entries that can have an episode to wait for, without the private ones. */
export async function readOpenShows({ db, catalog }: Context, userId: string): Promise<Show[]> {
  const rows = await db
    .selectFrom('listEntries')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', 'in', ['watching', 'planned'])
    .where('removed', '=', 0)
    .where('private', '=', 0)
    .execute();
  return rows.map((row) => ({ animeId: row.animeId, anime: animeOf(row, catalog), entry: toEntry(row) }));
}
