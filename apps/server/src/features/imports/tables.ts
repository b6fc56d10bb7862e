import type { ImportJob } from '@anime/contract';
import { childOf, owner, primary, required } from '../../platform/db/columns.ts';
import type { Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

export type ImportRow = Omit<ImportJob, 'preview'> & { userId: string; preview: string; includeAll: Flag };

declare module '../../platform/db/schema.ts' {
  interface Tables {
    imports: ImportRow;
    /** A chunk holds its `rows` until it is merged, and from then on its `receipt`, if it has one. */
    importChunks: { importId: string; userId: string; position: number; rows: string | null; receipt: string | null };
  }
}

export const importTables = defineTables({
  migrations: {
    async '020-imports'(db, { key }) {
      await db.schema
        .createTable('imports')
        .addColumn('id', key, primary)
        .addColumn('userId', key, owner)
        .addColumn('source', 'text', required)
        .addColumn('state', 'text', required)
        .addColumn('preview', 'text', required)
        .addColumn('includeAll', 'integer', required)
        .addColumn('total', 'integer', required)
        .addColumn('imported', 'integer', required)
        .addColumn('skipped', 'integer', required)
        .addColumn('unmatched', 'integer', required)
        .addColumn('createdAt', 'bigint', required)
        .execute();
      await db.schema.createIndex('importsByUser').on('imports').columns(['userId', 'id']).execute();
      await db.schema
        .createTable('importChunks')
        .addColumn('importId', key, childOf('imports'))
        .addColumn('userId', key, owner)
        .addColumn('position', 'integer', required)
        .addColumn('rows', 'text')
        .addColumn('receipt', 'text')
        .addPrimaryKeyConstraint('importChunksKey', ['importId', 'position'])
        .execute();
      await db.schema.createIndex('importChunksByUser').on('importChunks').column('userId').execute();
    },
  },
  privacy: {
    imports: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['id', 'source', 'state', 'imported', 'skipped', 'unmatched', 'createdAt'],
    },
    importChunks: { owner: 'userId', onDeletion: 'erase', exported: ['importId', 'rows', 'receipt'] },
  },
});
