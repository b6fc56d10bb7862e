import { owner, primary, required } from '../../platform/db/columns.ts';
import { defineTables } from '../../platform/db/tables.ts';

export type LinkPurpose = 'reset' | 'verify';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    /** A link is good only while the member still has the address that it was sent to. */
    mailedLinks: { secretHash: string; userId: string; purpose: LinkPurpose; email: string; expiresAt: number };
  }
}

export const credentialTables = defineTables({
  migrations: {
    async '050-credentials'(db, { key }) {
      await db.schema
        .createTable('mailedLinks')
        .addColumn('secretHash', key, primary)
        .addColumn('userId', key, owner)
        .addColumn('purpose', 'text', required)
        .addColumn('email', 'text', required)
        .addColumn('expiresAt', 'bigint', required)
        .execute();
      await db.schema.createIndex('mailedLinksByUser').on('mailedLinks').column('userId').execute();
    },
  },
  privacy: { mailedLinks: { owner: 'userId', onDeletion: 'erase', exported: ['purpose', 'email', 'expiresAt'] } },
});
