import type { RankingPeriod, XpKind } from '@anime/domain/guild';
import { owner, primary, required } from '../../platform/db/columns.ts';
import type { Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

/**
 * The XP ledger and the episode log in one. A row holds the episodes `first` to `last` that one edit earned for the
 * first time (1 to 1 for a completion or review). It is never deleted, so that a re-award keeps its date.
 */
export interface Award {
  id: string;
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
    /** The live points by the community day of their award, before the cap. */
    xpDays: { userId: string; day: number; points: number };
    /** Each period's points and when they were reached, with the windows as of `day`. */
    standings: { userId: string; isRanked: Flag; day: number } & Record<RankingPeriod | `${RankingPeriod}At`, number>;
  }
}

export const xpTables = defineTables({
  migrations: {
    async '010-xp'(db, { key }) {
      await db.schema
        .createTable('xpAwards')
        .addColumn('id', key, required)
        .addColumn('userId', key, owner)
        .addColumn('animeId', 'integer', required)
        .addColumn('kind', key, required)
        .addColumn('first', 'integer', required)
        .addColumn('last', 'integer', required)
        .addColumn('points', 'integer', required)
        .addColumn('createdAt', 'bigint', required)
        .addPrimaryKeyConstraint('xpAwardsKey', ['userId', 'animeId', 'kind', 'last'])
        .execute();
      await db.schema.createIndex('xpAwardsByTime').on('xpAwards').columns(['userId', 'id']).execute();
      await db.schema
        .createTable('xpDays')
        .addColumn('userId', key, owner)
        .addColumn('day', 'integer', required)
        .addColumn('points', 'integer', required)
        .addPrimaryKeyConstraint('xpDaysKey', ['userId', 'day'])
        .execute();
      const periods = ['month', 'week', 'all'];
      const standings = db.schema
        .createTable('standings')
        .addColumn('userId', key, (column) => owner(primary(column)))
        .addColumn('isRanked', 'integer', required)
        .addColumn('day', 'integer', required);
      await periods
        .reduce(
          (table, name) => table.addColumn(name, 'integer', required).addColumn(`${name}At`, 'bigint', required),
          standings,
        )
        .execute();
      for (const name of periods) {
        await db.schema
          .createIndex(`standingsBy_${name}`)
          .on('standings')
          .columns(['isRanked', `${name} desc`, `${name}At`, 'userId'])
          .execute();
      }
    },
  },
  privacy: {
    xpDays: { owner: 'userId', onDeletion: 'erase', exported: ['day', 'points'] },
    standings: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['month', 'week', 'all'],
      withdraw: async (trx, userId) => void (await trx.deleteFrom('standings').where('userId', '=', userId).execute()),
    },
    xpAwards: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['animeId', 'kind', 'first', 'last', 'points', 'createdAt'],
    },
  },
});
