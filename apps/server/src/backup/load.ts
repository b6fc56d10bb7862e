import { sql } from 'kysely';
import { migrations } from '../features/index.ts';
import type { Engine } from '../platform/db/engines.ts';
import { migrateWithin } from '../platform/db/migrate.ts';
import type { Db, Tables } from '../platform/db/schema.ts';
import { OperatorError } from '../platform/settings.ts';
import type { Storage } from '../platform/storage/storage.ts';
import type { Piece } from './archive.ts';
import { TABLES } from './dump.ts';

/** Rebuilds the schema as the source had it, so that rows of an older release fit. */
async function resetSchema(engine: Engine, trx: Db, names: string[]): Promise<void> {
  if (names.some((name) => !migrations[name])) {
    throw new OperatorError('Este backup é de uma versão mais nova. Atualize o servidor antes de restaurar.');
  }
  for (const table of [...TABLES.toReversed(), 'kysely_migration']) await trx.schema.dropTable(table).execute();
  await migrateWithin(
    engine,
    trx,
    Object.fromEntries(Object.entries(migrations).filter(([name]) => names.includes(name))),
  );
  for (const { name } of await trx.introspection.getTables()) {
    if (TABLES.includes(name as keyof Tables)) await sql`delete from ${sql.table(name)}`.execute(trx);
  }
}

/** Replaces everything in a migrated database, inside the caller's transaction. */
export async function load(engine: Engine, trx: Db, storage: Storage, pieces: AsyncIterable<Piece>): Promise<void> {
  let last: Piece['type'] | undefined;
  for await (const piece of pieces) {
    if ((piece.type === 'header') !== (last === undefined)) throw new OperatorError('O backup está fora de ordem.');
    if (piece.type === 'header') await resetSchema(engine, trx, piece.migrations);
    if (piece.type === 'rows')
      await trx
        .insertInto(piece.table as keyof Tables)
        .values(piece.rows as never)
        .execute();
    if (piece.type === 'file') await storage.put(piece.key, Buffer.from(piece.base64, 'base64'));
    last = piece.type;
  }
  if (last !== 'end') throw new OperatorError('O backup está incompleto. O banco ficou como estava.');
  await migrateWithin(engine, trx, migrations);
}
