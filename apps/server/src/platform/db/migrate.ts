import { Migrator, type Migration } from 'kysely/migration';
import type { Engine } from './engines.ts';
import type { Migrations } from './schema.ts';

/** Applies what is missing in one transaction, so a failure leaves the database as it was. */
export async function migrate(engine: Engine, migrations: Migrations): Promise<void> {
  const named = Object.entries(migrations).map(([name, up]): [string, Migration] => [
    name,
    { up: (db) => up(db, engine.columnTypes) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(named) };
  await engine.db.transaction().execute(async (trx) => {
    await engine.lockForMigration(trx);
    const { error } = await new Migrator({ db: trx, provider, allowUnorderedMigrations: true }).migrateToLatest();
    if (error) throw error;
  });
}
