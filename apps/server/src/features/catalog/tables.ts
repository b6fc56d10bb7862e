import type { Source } from '@anime/domain/catalog';
import { defineTables } from '../../platform/db/tables.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    /** What a source knows of a title beyond the snapshot. `seq` is the catalog revision that last changed it. */
    catalogFacts: { source: Source; animeId: number; facts: string; seq: number };
    /** One row. `top` is the day's Top 100, as ids. */
    catalogState: { id: 1; seq: number; top: string | null };
  }
}

export const catalogTables = defineTables({
  migrations: {
    async '005-catalog'(db, { key }) {
      await db.schema
        .createTable('catalogFacts')
        .addColumn('source', key, (column) => column.notNull())
        .addColumn('animeId', 'integer', (column) => column.notNull())
        .addColumn('facts', 'text', (column) => column.notNull())
        .addColumn('seq', 'integer', (column) => column.notNull())
        .addPrimaryKeyConstraint('catalogFactsKey', ['animeId', 'source'])
        .execute();
      await db.schema.createIndex('catalogFactsBySeq').on('catalogFacts').column('seq').execute();
      await db.schema
        .createTable('catalogState')
        .addColumn('id', 'integer', (column) => column.primaryKey())
        .addColumn('seq', 'integer', (column) => column.notNull())
        .addColumn('top', 'text')
        .execute();
    },
  },
  privacy: { catalogFacts: 'impersonal', catalogState: 'impersonal' },
});
