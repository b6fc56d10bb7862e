import type { Tables } from '../platform/db/schema.ts';
import { migrations, privacy } from '../features/index.ts';
import type { Engine } from '../platform/db/engines.ts';
import type { Storage } from '../platform/storage/storage.ts';
import type { Piece } from './archive.ts';

/** In the order of their declaration, which has parents first. */
export const TABLES = Object.keys(privacy) as (keyof Tables)[];

export function fileColumnOf(table: keyof Tables): string | undefined {
  const policy = privacy[table];
  return policy === 'impersonal' ? undefined : policy.file;
}

/** The community at one instant, without holding up its writers. Without `storage`, the media are left out. */
export async function* dump(engine: Engine, storage?: Storage): AsyncGenerator<Piece> {
  const trx = await engine.db
    .startTransaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute();
  try {
    yield { type: 'header', format: 1, migrations: Object.keys(migrations) };
    for (const table of TABLES) {
      const column = fileColumnOf(table);
      for await (const rows of engine.readRows(trx, table)) {
        yield { type: 'rows', table, rows };
        for (const key of column ? rows.map((row) => String(row[column])) : []) {
          const bytes = await storage?.get(key);
          if (bytes) yield { type: 'file', key, base64: bytes.toString('base64') };
        }
      }
    }
    yield { type: 'end' };
  } finally {
    await trx.rollback().execute();
  }
}
