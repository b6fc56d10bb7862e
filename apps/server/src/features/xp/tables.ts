import type { XpKind } from '@anime/domain/guild';
import { defineTables } from '../../platform/db/tables.ts';

/**
 * The XP ledger and the episode log in one. A row holds the episodes `first` to `last` that one edit earned for the
 * first time (1 to 1 for a completion or review). It is never deleted, so that a re-award keeps its date.
 */
export interface Award {
  userId: string;
  animeId: number;
  kind: XpKind;
  first: number;
  last: number;
  /** What is live now: less than at first when some of it was reversed. */
  points: number;
  createdAt: number;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    xpAwards: Award;
  }
}

export const xpTables = defineTables({
  migrations: {
    async '010-xp'(db, { key }) {
      await db.schema
        .createTable('xpAwards')
        .addColumn('userId', key, (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('animeId', 'integer', (column) => column.notNull())
        .addColumn('kind', key, (column) => column.notNull())
        .addColumn('first', 'integer', (column) => column.notNull())
        .addColumn('last', 'integer', (column) => column.notNull())
        .addColumn('points', 'integer', (column) => column.notNull())
        .addColumn('createdAt', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('xpAwardsKey', ['userId', 'animeId', 'kind', 'last'])
        .execute();
    },
  },
  privacy: {
    xpAwards: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['animeId', 'kind', 'first', 'last', 'points', 'createdAt'],
    },
  },
});
