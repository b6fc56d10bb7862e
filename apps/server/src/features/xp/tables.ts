import type { XpKind } from '@anime/domain/guild';
import { owner, required } from '../../platform/db/columns.ts';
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
        .addColumn('userId', key, owner)
        .addColumn('animeId', 'integer', required)
        .addColumn('kind', key, required)
        .addColumn('first', 'integer', required)
        .addColumn('last', 'integer', required)
        .addColumn('points', 'integer', required)
        .addColumn('createdAt', 'bigint', required)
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
