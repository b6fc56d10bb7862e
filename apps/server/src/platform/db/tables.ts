import type { PrivacyRegistry } from './privacy.ts';
import type { Migrations, Tables } from './schema.ts';

export interface TableSet<Names extends keyof Tables> {
  migrations: Migrations;
  privacy: Pick<PrivacyRegistry, Names>;
}

export function defineTables<Names extends keyof Tables>(tables: TableSet<Names>): TableSet<Names> {
  return tables;
}

export const platformTables = defineTables({
  migrations: {
    async '000-platform'(db, { key }) {
      await db.schema
        .createTable('jobs')
        .addColumn('id', key, (column) => column.primaryKey())
        .addColumn('kind', 'text', (column) => column.notNull())
        .addColumn('payload', 'text', (column) => column.notNull())
        .addColumn('runAt', 'bigint', (column) => column.notNull())
        .addColumn('attempts', 'integer', (column) => column.notNull())
        .execute();
      await db.schema.createIndex('jobsByTime').on('jobs').column('runAt').execute();
      await db.schema
        .createTable('rateLimits')
        .addColumn('key', key, (column) => column.primaryKey())
        .addColumn('calls', 'integer', (column) => column.notNull())
        .addColumn('resetAt', 'bigint', (column) => column.notNull())
        .execute();
    },
  },
  // A job's payload holds ids only and leaves with the job; a limit's key is a hash and leaves with its window.
  privacy: { jobs: 'impersonal', rateLimits: 'impersonal' },
});
