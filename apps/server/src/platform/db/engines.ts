// The only file that knows how SQLite and PostgreSQL differ.
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type PostgresPoolClient,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import type { Settings } from '../settings.ts';
import type { ColumnTypes, Db, Tables } from './schema.ts';
import { ROWS_PER_STATEMENT } from './chunks.ts';

const CACHED_STATEMENTS = 500;
const MIGRATION_LOCK = 7_340_001;

export interface Engine {
  db: Db;
  columnTypes: ColumnTypes;
  /** Makes simultaneous starts take turns until the transaction ends. */
  lockForMigration(trx: Db): Promise<unknown>;
  /** Drops the copies of deleted rows that SQLite's log keeps. PostgreSQL's own vacuum does that. */
  purgeDeleted(): Promise<unknown>;
  /** A whole table, a batch at a time. */
  readRows(trx: Db, table: keyof Tables): AsyncIterable<Row[]>;
}

type Row = Record<string, unknown>;

async function* readSqliteRows(trx: Db, table: keyof Tables): AsyncGenerator<Row[]> {
  const batch: Row[] = [];
  for await (const row of trx.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) === ROWS_PER_STATEMENT) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

async function* readPostgresRows(trx: Db, table: keyof Tables): AsyncGenerator<Row[]> {
  await sql`declare batches cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_PER_STATEMENT)} from batches`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(trx);
}

class ImmediateSqliteDriver extends SqliteDriver {
  /** A deferred transaction fails, instead of waiting, when another process wrote since its first read. */
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

/** SQLite does roll back schema changes; Kysely's adapter only says otherwise. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'community.sqlite');
}

function openSqlite(dataDir: string): Engine {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Sqlite(sqlitePath(dataDir), { timeout: 10_000 });
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) {
    file.pragma(pragma);
  }
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: CACHED_STATEMENTS,
    memoMethod: (text) => file.prepare(text),
  });
  const config = { database: { prepare: (text: string) => statements.memo(text), close: () => void file.close() } };
  const base = new SqliteDialect(config);
  const dialect: Dialect = {
    createDriver: () => new ImmediateSqliteDriver(config),
    createAdapter: () => new TransactionalSqliteAdapter(),
    createQueryCompiler: () => base.createQueryCompiler(),
    createIntrospector: (db) => base.createIntrospector(db),
  };
  const db = new Kysely<Tables>({ dialect });
  return {
    db,
    columnTypes: { key: sql`text` },
    lockForMigration: async () => {},
    readRows: readSqliteRows,
    purgeDeleted: () => sql`pragma wal_checkpoint(truncate)`.execute(db),
  };
}

/** Names the common statements, so that PostgreSQL parses and plans each once per connection. */
function createStatementNamer(): (text: string, values: readonly unknown[]) => string | undefined {
  const names = new Map<string, string>();
  return (text, values) => {
    const isWorthNaming = values.length > 0 && values.length <= 32 && names.size < CACHED_STATEMENTS;
    if (isWorthNaming && !names.has(text)) names.set(text, `s${names.size}`);
    return names.get(text);
  };
}

function openPostgres(connectionString: string): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, max: 16, connectionTimeoutMillis: 5000 });
  // A lost connection fails its own query; without listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const nameOf = createStatementNamer();
  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): unknown =>
      client.query({ name: nameOf(text, values), text, values });
    const wrapper = wrappers.get(client) ?? ({ query, release: () => client.release() } as PostgresPoolClient);
    wrappers.set(client, wrapper);
    return wrapper;
  }

  const dialect = new PostgresDialect({ pool: { connect, end: () => pool.end(), options: pool.options } });
  return {
    db: new Kysely<Tables>({ dialect }),
    columnTypes: { key: sql`text collate "C"` },
    purgeDeleted: async () => {},
    readRows: readPostgresRows,
    lockForMigration: (trx) => sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(trx),
  };
}

export function openEngine(settings: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>): Engine {
  return settings.DATABASE_URL ? openPostgres(settings.DATABASE_URL) : openSqlite(settings.DATA_DIR);
}

/** Tells the failures that pass by themselves, or with more room, from faults in the code. */
export function classifyFailure(error: Error & { code?: string }): 'storageFull' | 'unavailable' | null {
  const code = error.code ?? '';
  if (/^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/.test(code)) return 'storageFull';
  if (/^(SQLITE_(BUSY|IOERR).*|ECONNREFUSED|ECONNRESET|EPIPE|(08|53|57)...|40P01)$/.test(code)) return 'unavailable';
  return /Connection terminated|timeout exceeded|not queryable/.test(error.message) ? 'unavailable' : null;
}
