import { primary, required } from './columns.ts';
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
        .addColumn('id', key, primary)
        .addColumn('kind', 'text', required)
        .addColumn('payload', 'text', required)
        .addColumn('runAt', 'bigint', required)
        .addColumn('attempts', 'integer', required)
        .execute();
      await db.schema.createIndex('jobsByTime').on('jobs').column('runAt').execute();
      await db.schema
        .createTable('rateLimits')
        .addColumn('key', key, primary)
        .addColumn('calls', 'integer', required)
        .addColumn('resetAt', 'bigint', required)
        .execute();
    },
  },
  // A job's payload holds ids only and leaves with the job; a limit's key is a hash and leaves with its window.
  privacy: { jobs: 'impersonal', rateLimits: 'impersonal' },
});
