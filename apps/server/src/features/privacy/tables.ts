import { primary } from '../../platform/db/columns.ts';
import { defineTables } from '../../platform/db/tables.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    /** The hash of each deleted account's id: it names nobody, but lets a restore recognise the account. */
    deletions: { idHash: string };
  }
}

export const deletionTables = defineTables({
  migrations: {
    async '052-deletions'(db, { key }) {
      await db.schema.createTable('deletions').addColumn('idHash', key, primary).execute();
    },
  },
  privacy: { deletions: 'impersonal' },
});
