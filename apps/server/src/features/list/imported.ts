// Imported entries have no stamps, so they lose to any edit, and no awards.
import { NO_ENTRY, NO_STAMPS, type Entry } from '@anime/domain/list';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../platform/context.ts';
import { inChunks } from '../../platform/db/chunks.ts';
import { findEntries } from './queries.ts';
import { toColumns } from './rows.ts';
import { reviseList, rewriteEntries, type Revision } from './service.ts';
import type { EntryRow } from './tables.ts';

export type ImportedEntry = Pick<EntryRow, 'animeId' | 'sourceTitle' | 'sourceTotal'> & { entry: Entry };

const stamps = JSON.stringify(NO_STAMPS);

export async function findListed({ trx, user }: Revision, animeIds: number[]): Promise<Set<number>> {
  const rows = await findEntries(trx, user.id, animeIds);
  return new Set(animeIds.filter((id) => rows.get(id)?.removed === 0));
}

/** For at most one chunk of titles that are not on the list. */
export function addImported({ trx, user }: Revision, importId: string, entries: ImportedEntry[]): Promise<void> {
  const common = { userId: user.id, rev: user.listRev, stamps, importId, lastWatchedAt: null };
  return rewriteEntries(
    trx,
    entries.map(({ entry, ...title }) => [undefined, { ...title, ...toColumns(entry), ...common }]),
  );
}

/** A blank row stays, so that devices learn of it. It is no tombstone: any edit, however old, starts a new entry. */
export async function removeImported(context: Context, userId: string, importId: string): Promise<void> {
  const added = await context.db
    .selectFrom('listEntries')
    .select('animeId')
    .where('userId', '=', userId)
    .where('importId', '=', importId)
    .execute();
  for (const chunk of inChunks(added)) {
    await reviseList(context, userId, async ({ trx, user }) => {
      const rows = await findEntries(
        trx,
        userId,
        chunk.map(({ animeId }) => animeId),
      );
      const untouched = [...rows.values()].filter((row) => row.importId === importId);
      await rewriteEntries(
        trx,
        untouched.map((row) => [row, { ...row, ...toColumns(NO_ENTRY), rev: user.listRev, importId: null }]),
      );
    });
    await setImmediate();
  }
}
