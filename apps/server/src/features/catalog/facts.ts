import type { Facts, Source } from '@anime/domain/catalog';
import type { Platform } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';

declare module '../../platform/bus/bus.ts' {
  interface Topics {
    catalogChanged: object;
  }
}

/** Raises the catalog's revision. Its row stays locked until the commit, so writers take turns. */
export async function nextCatalogSeq(trx: Db): Promise<number> {
  const { seq } = await trx
    .insertInto('catalogState')
    .values({ id: 1, seq: 1 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet((row) => ({ seq: row('catalogState.seq', '+', 1) })))
    .returning('seq')
    .executeTakeFirstOrThrow();
  return seq;
}

export async function findFacts(
  db: Db,
  source: Source,
  animeId: number,
): Promise<{ facts: Facts; writtenAt: number } | undefined> {
  const row = await db
    .selectFrom('catalogFacts')
    .select(['facts', 'writtenAt'])
    .where('animeId', '=', animeId)
    .where('source', '=', source)
    .executeTakeFirst();
  return row && { facts: JSON.parse(row.facts), writtenAt: row.writtenAt };
}

/** `rows` are ids with their facts as JSON. */
export async function saveFacts(
  trx: Db,
  source: Source,
  rows: [number, string][],
  seq: number,
  writtenAt: number,
): Promise<void> {
  await trx
    .insertInto('catalogFacts')
    .values(rows.map(([animeId, facts]) => ({ source, animeId, facts, seq, writtenAt })))
    .onConflict((conflict) =>
      conflict
        .columns(['animeId', 'source'])
        .doUpdateSet((row) => ({ facts: row.ref('excluded.facts'), seq, writtenAt })),
    )
    .execute();
}

/** Replaces what a source says of some titles, in a revision of its own. Publish `catalogChanged` afterwards. */
export function replaceFacts({ db, now }: Platform, source: Source, rows: [number, string][]): Promise<void> {
  return db.transaction().execute(async (trx) => saveFacts(trx, source, rows, await nextCatalogSeq(trx), now()));
}
