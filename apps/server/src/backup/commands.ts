import type { Command } from 'commander';
import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { migrations } from '../features/index.ts';
import { renewListEpoch } from '../features/list/index.ts';
import { deleteAgain } from '../features/privacy/index.ts';
import { inChunks } from '../platform/db/chunks.ts';
import { openEngine, sqlitePath, type Engine } from '../platform/db/engines.ts';
import { migrate } from '../platform/db/migrate.ts';
import type { Db } from '../platform/db/schema.ts';
import type { WithContext } from '../platform/feature.ts';
import { OperatorError, readSettings, type Settings } from '../platform/settings.ts';
import { openStorage } from '../platform/storage/open-storage.ts';
import { readArchive, writeArchive } from './archive.ts';
import { dump, fileColumnOf, TABLES } from './dump.ts';
import { load } from './load.ts';

async function withEngine(settings: Settings, work: (engine: Engine) => Promise<unknown>): Promise<void> {
  const engine = openEngine(settings);
  await migrate(engine, migrations)
    .then(() => work(engine))
    .finally(() => engine.db.destroy());
}

/** A mistyped DATA_DIR would otherwise give a faithful copy of nothing. */
function requireSource({ DATABASE_URL, DATA_DIR }: Settings): void {
  if (!DATABASE_URL && !existsSync(sqlitePath(DATA_DIR)))
    throw new OperatorError(`Não há banco em ${DATA_DIR}. Confira DATA_DIR.`);
}

async function requireNoMembers(db: Db, advice: string): Promise<void> {
  const member = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (member) throw new OperatorError(`O banco de destino já tem membros. ${advice}`);
}

async function listFiles(db: Db): Promise<Set<string>> {
  const keys = new Set<string>();
  for (const table of TABLES) {
    const column = fileColumnOf(table);
    if (!column) continue;
    const { rows } = await sql<{ key: string }>`select ${sql.ref(column)} as key from ${sql.table(table)}`.execute(db);
    for (const { key } of rows) keys.add(key);
  }
  return keys;
}

async function backup(path: string): Promise<void> {
  const settings = readSettings(process.env);
  requireSource(settings);
  if (existsSync(path)) throw new OperatorError(`"${path}" já existe. Escolha outro nome.`);
  await withEngine(settings, (engine) => writeArchive(path, dump(engine, openStorage(settings))));
  console.log(`Backup gravado em ${path}.`);
}

async function restore(path: string, overwrite: boolean): Promise<void> {
  const settings = readSettings(process.env);
  const storage = openStorage(settings);
  await withEngine(settings, async (engine) => {
    const replacedFiles = await listFiles(engine.db);
    await engine.db.transaction().execute(async (trx) => {
      if (!overwrite) await requireNoMembers(trx, 'Para substituí-lo, pare o servidor e use --overwrite.');
      const deletions = await trx.selectFrom('deletions').selectAll().execute();
      await load(engine, trx, storage, readArchive(path));
      for (const rows of inChunks(deletions)) {
        await trx
          .insertInto('deletions')
          .values(rows)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
      await renewListEpoch(trx);
    });
    const kept = await listFiles(engine.db);
    for (const key of replacedFiles) if (!kept.has(key)) await storage.remove(key);
  });
}

async function copyDatabase(): Promise<void> {
  const target = readSettings(process.env);
  if (!target.DATABASE_URL) throw new OperatorError('Defina DATABASE_URL com o PostgreSQL de destino.');
  const source = { ...target, DATABASE_URL: undefined };
  requireSource(source);
  await withEngine(source, (from) =>
    withEngine(target, (to) =>
      to.db.transaction().execute(async (trx) => {
        await requireNoMembers(trx, 'Use um banco vazio.');
        await load(to, trx, openStorage(target), dump(from));
      }),
    ),
  );
  console.log('Banco copiado. Inicie o servidor com DATABASE_URL.');
}

export function addBackupCommands(program: Command, withContext: WithContext): void {
  program
    .command('backup')
    .description('grava o banco e as imagens em um arquivo, mesmo com o servidor no ar')
    .argument('<file>', 'arquivo a criar')
    .action(backup);
  program
    .command('restore')
    .description('restaura um backup, com o servidor parado')
    .argument('<file>', 'arquivo feito por backup')
    .option('--overwrite', 'substitui um banco que já tem membros', false)
    .action(async (path: string, { overwrite }: { overwrite: boolean }) => {
      await restore(path, overwrite);
      await withContext(deleteAgain);
      console.log('Backup restaurado.');
    });
  program
    .command('copy-database')
    .description('copia o SQLite de DATA_DIR para o PostgreSQL de DATABASE_URL, com o servidor parado')
    .action(copyDatabase);
}
