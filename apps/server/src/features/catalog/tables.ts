import type { Source } from '@anime/domain/catalog';
import { primary, required } from '../../platform/db/columns.ts';
import { defineTables } from '../../platform/db/tables.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    /** What a source knows of a title beyond the snapshot. `seq` is the catalog revision that last changed it. */
    catalogFacts: { source: Source; animeId: number; facts: string; seq: number; writtenAt: number };
    /** One row. `top` is the day's Top 100, as ids. */
    catalogState: { id: 1; seq: number; top: string | null };
  }
}

export const catalogTables = defineTables({
  migrations: {
    async '005-catalog'(db, { key }) {
      await db.schema
        .createTable('catalogFacts')
        .addColumn('source', key, required)
        .addColumn('animeId', 'integer', required)
        .addColumn('facts', 'text', required)
        .addColumn('seq', 'integer', required)
        .addColumn('writtenAt', 'bigint', required)
        .addPrimaryKeyConstraint('catalogFactsKey', ['animeId', 'source'])
        .execute();
      await db.schema.createIndex('catalogFactsBySeq').on('catalogFacts').column('seq').execute();
      await db.schema
        .createTable('catalogState')
        .addColumn('id', 'integer', primary)
        .addColumn('seq', 'integer', required)
        .addColumn('top', 'text')
        .execute();
    },
  },
  privacy: { catalogFacts: 'impersonal', catalogState: 'impersonal' },
});
