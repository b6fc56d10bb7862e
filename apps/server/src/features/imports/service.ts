import type { ImportJob, ReceiptLine } from '@anime/contract';
import { displayTitle, keysOf } from '@anime/domain/catalog';
import { distinctRows, mapRow, SOURCE_STATUSES, type SourceRow } from '@anime/domain/imports';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../platform/context.ts';
import { inChunks } from '../../platform/db/chunks.ts';
import { newId } from '../../platform/ids.ts';
import { asMember, findUser } from '../accounts/index.ts';
import { addImported, findListed, reviseList, type ImportedEntry, type Revision } from '../list/index.ts';
import type { ImportRow } from './tables.ts';

export function toJob(row: ImportRow): ImportJob {
  return { ...row, preview: JSON.parse(row.preview) };
}

/** Stores the rows for the member to confirm. It replaces any preview that they left unconfirmed. */
export async function createImport(
  { db, now }: Context,
  userId: string,
  source: ImportJob['source'],
  all: SourceRow[],
): Promise<ImportJob> {
  const rows = distinctRows(all);
  const preview = JSON.stringify(
    Object.fromEntries(
      keysOf(SOURCE_STATUSES).map((status) => [status, rows.filter((row) => row.status === status).length]),
    ),
  );
  const job: ImportRow = {
    id: newId(),
    userId,
    source,
    state: 'pending',
    preview,
    includeAll: 0,
    total: rows.length,
    imported: 0,
    skipped: 0,
    unmatched: 0,
    createdAt: now(),
  };
  await asMember(db, userId, async (trx) => {
    await trx.deleteFrom('imports').where('userId', '=', userId).where('state', '=', 'pending').execute();
    await trx.insertInto('imports').values(job).execute();
    for (const [position, chunk] of inChunks(rows).entries()) {
      await trx
        .insertInto('importChunks')
        .values({ importId: job.id, userId, position, rows: JSON.stringify(chunk) })
        .execute();
    }
  });
  return toJob(job);
}

/** Merges the next chunk, with its counts, in one transaction. False when none was left. */
async function mergeChunk({ catalog, now }: Context, revision: Revision, job: ImportRow): Promise<boolean> {
  const { trx } = revision;
  const chunk = await trx
    .selectFrom('importChunks')
    .select(['position', 'rows'])
    .where('importId', '=', job.id)
    .where('rows', 'is not', null)
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();
  if (!chunk?.rows) return false;
  const rows: SourceRow[] = JSON.parse(chunk.rows);
  const listed = await findListed(
    revision,
    rows.flatMap(({ malId }) => malId ?? []),
  );

  const counts = { imported: 0, skipped: 0, unmatched: 0 };
  const entries: ImportedEntry[] = [];
  const receipt: ReceiptLine[] = [];
  for (const row of rows) {
    const [animeId, anime] = [row.malId ?? 0, catalog.get(row.malId ?? 0)];
    const mapped = mapRow(row, {
      includeAll: job.includeAll === 1,
      isListed: listed.has(animeId),
      catalogTotal: anime?.episodes,
      now: now(),
    });
    counts[mapped.outcome]++;
    if (mapped.outcome === 'imported')
      entries.push({
        animeId,
        entry: mapped.entry,
        sourceTitle: anime ? null : row.title,
        sourceTotal: anime ? null : row.total,
      });
    const title = anime ? displayTitle(anime) : (row.title ?? `Anime nº ${row.malId ?? row.sourceId ?? '?'}`);
    if (mapped.notes.length > 0)
      receipt.push({ animeId: row.malId, title, outcome: mapped.outcome, reason: mapped.notes.join(' ') });
  }

  await addImported(revision, job.id, entries);
  await trx
    .updateTable('importChunks')
    .set({ rows: null, receipt: receipt.length > 0 ? JSON.stringify(receipt) : null })
    .where('importId', '=', job.id)
    .where('position', '=', chunk.position)
    .execute();
  await trx
    .updateTable('imports')
    .set((row) => Object.fromEntries(keysOf(counts).map((outcome) => [outcome, row(outcome, '+', counts[outcome])])))
    .where('id', '=', job.id)
    .execute();
  return true;
}

export async function runImport(context: Context, importId: string, stopping: AbortSignal): Promise<void> {
  const { db } = context;
  const job = await db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', importId)
    .where('state', '=', 'running')
    .executeTakeFirst();
  if (!job || !(await findUser(db, 'id', job.userId))) return;
  while (await reviseList(context, job.userId, (revision) => mergeChunk(context, revision, job)))
    await setImmediate(undefined, { signal: stopping });
  await db
    .updateTable('imports')
    .set({ state: 'done' })
    .where('id', '=', importId)
    .where('state', '=', 'running')
    .execute();
}
