import type { Votes } from '@anime/domain/catalog';
import { inChunks } from '../../platform/db/chunks.ts';
import type { Db } from '../../platform/db/schema.ts';
import type { EntryRow } from './tables.ts';

/** An entry before and after a write. */
export type Rewrite = [before: EntryRow | undefined, after: EntryRow];

function voteOf(row: EntryRow | undefined): number {
  return row && !row.removed && !row.private ? (row.score ?? 0) : 0;
}

export async function updateScores(trx: Db, rewrites: Rewrite[]): Promise<void> {
  const differences = rewrites
    .map(([before, after]) => ({
      animeId: after.animeId,
      count: Math.sign(voteOf(after)) - Math.sign(voteOf(before)),
      sum: voteOf(after) - voteOf(before),
    }))
    .filter(({ sum }) => sum !== 0)
    // One order for everybody, so that two members' transactions cannot deadlock.
    .sort((a, b) => a.animeId - b.animeId);
  if (differences.length === 0) return;
  await trx
    .insertInto('animeScores')
    .values(differences)
    .onConflict((conflict) =>
      conflict.column('animeId').doUpdateSet((row) => ({
        count: row('animeScores.count', '+', row.ref('excluded.count')),
        sum: row('animeScores.sum', '+', row.ref('excluded.sum')),
      })),
    )
    .execute();
}

export async function withdrawScores(trx: Db, userId: string): Promise<void> {
  const rows = await trx
    .selectFrom('listEntries')
    .selectAll()
    .where('userId', '=', userId)
    .where('score', 'is not', null)
    .orderBy('animeId')
    .execute();
  for (const chunk of inChunks(rows))
    await updateScores(
      trx,
      chunk.map((row) => [row, { ...row, score: null }]),
    );
}

export async function readVotes(db: Db, animeIds: readonly number[]): Promise<Map<number, Votes>> {
  const rows = await db.selectFrom('animeScores').selectAll().where('animeId', 'in', animeIds).execute();
  return new Map(rows.map((row) => [row.animeId, row]));
}
