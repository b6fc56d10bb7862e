import { childOf, owner, primary, required } from '../../platform/db/columns.ts';
import type { Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    /** The id is also the file's key in storage. */
    media: { id: string; userId: string; hidden: Flag; createdAt: number };
    /** `usedBy` names the member, tier list or article that shows the image. */
    mediaUses: { usedBy: string; mediaId: string };
  }
}

export const mediaTables = defineTables({
  migrations: {
    async '040-media'(db, { key }) {
      await db.schema
        .createTable('media')
        .addColumn('id', key, primary)
        .addColumn('userId', key, owner)
        .addColumn('hidden', 'integer', required)
        .addColumn('createdAt', 'bigint', required)
        .execute();
      await db.schema.createIndex('mediaByUser').on('media').column('userId').execute();
      await db.schema
        .createTable('mediaUses')
        .addColumn('usedBy', key, required)
        .addColumn('mediaId', key, childOf('media'))
        .addPrimaryKeyConstraint('mediaUsesKey', ['usedBy', 'mediaId'])
        .execute();
      await db.schema.createIndex('mediaUsesByMedia').on('mediaUses').column('mediaId').execute();
    },
  },
  // A use goes with its image.
  privacy: {
    media: { owner: 'userId', onDeletion: 'erase', exported: ['id', 'hidden', 'createdAt'], file: 'id' },
    mediaUses: 'impersonal',
  },
});
