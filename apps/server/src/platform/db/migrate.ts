import { Migrator, type Migration } from 'kysely/migration';
import type { Engine } from './engines.ts';
import type { Db, Migrations } from './schema.ts';

export async function migrateWithin(engine: Engine, trx: Db, migrations: Migrations): Promise<void> {
  const named = Object.entries(migrations).map(([name, up]): [string, Migration] => [
    name,
    { up: (db) => up(db, engine.columnTypes) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(named) };
  await engine.lockForMigration(trx);
  const { error } = await new Migrator({ db: trx, provider, allowUnorderedMigrations: true }).migrateToLatest();
  if (error) throw error;
}

/** Applies what is missing in one transaction, so a failure leaves the database as it was. */
export function migrate(engine: Engine, migrations: Migrations): Promise<void> {
  return engine.db.transaction().execute((trx) => migrateWithin(engine, trx, migrations));
}
