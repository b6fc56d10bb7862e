import type { Sponsor } from '@anime/contract';
import { primary, required } from '../../platform/db/columns.ts';
import { defineTables } from '../../platform/db/tables.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    sponsors: Sponsor;
  }
}

export const sponsorTables = defineTables({
  migrations: {
    async '061-sponsors'(db, { key }) {
      await db.schema
        .createTable('sponsors')
        .addColumn('id', key, primary)
        .addColumn('title', 'text', required)
        .addColumn('text', 'text', required)
        .addColumn('url', 'text', required)
        .execute();
    },
  },
  privacy: { sponsors: 'impersonal' },
});
