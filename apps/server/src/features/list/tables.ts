import type { ListStatus } from '@anime/domain/list';
import { owner, primary, required } from '../../platform/db/columns.ts';
import type { Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';
import { withdrawScores } from './scores.ts';

export interface EntryRow {
  userId: string;
  animeId: number;
  rev: number;
  removed: Flag;
  status: ListStatus;
  favorite: Flag;
  private: Flag;
  score: number | null;
  startedAt: string | null;
  finishedAt: string | null;
  watched: string;
  earned: string;
  earnedCompletion: Flag;
  updatedAt: number;
  stamps: string;
  /** The member's last mark, for the watching feed. An import leaves it empty. */
  lastWatchedAt: number | null;
  /** The import that added it, until the member edits it. */
  importId: string | null;
  /** What an import knew of a title that the catalog lacks. */
  sourceTitle: string | null;
  sourceTotal: number | null;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    listEntries: EntryRow;
    /** `number` stands for the device in stamps. */
    listDevices: { userId: string; deviceId: string; number: number; appliedSeq: number };
    /** The scores on listed, public entries. */
    animeScores: { animeId: number; count: number; sum: number };
  }
}

export const listTables = defineTables({
  migrations: {
    async '011-list'(db, { key }) {
      await db.schema
        .createTable('listEntries')
        .addColumn('userId', key, owner)
        .addColumn('animeId', 'integer', required)
        .addColumn('rev', 'integer', required)
        .addColumn('removed', 'integer', required)
        .addColumn('status', 'text', required)
        .addColumn('favorite', 'integer', required)
        .addColumn('private', 'integer', required)
        .addColumn('score', 'integer')
        .addColumn('startedAt', 'text')
        .addColumn('finishedAt', 'text')
        .addColumn('watched', 'text', required)
        .addColumn('earned', 'text', required)
        .addColumn('earnedCompletion', 'integer', required)
        .addColumn('updatedAt', 'bigint', required)
        .addColumn('stamps', 'text', required)
        .addColumn('lastWatchedAt', 'bigint')
        .addColumn('importId', key)
        .addColumn('sourceTitle', 'text')
        .addColumn('sourceTotal', 'integer')
        .addPrimaryKeyConstraint('listEntriesKey', ['userId', 'animeId'])
        .execute();
      await db.schema.createIndex('listEntriesByRev').on('listEntries').columns(['userId', 'rev']).execute();
      await db.schema
        .createIndex('listEntriesByWatch')
        .on('listEntries')
        .columns(['lastWatchedAt', 'userId', 'animeId'])
        .where('lastWatchedAt', 'is not', null)
        .execute();
      await db.schema
        .createTable('listDevices')
        .addColumn('userId', key, owner)
        .addColumn('deviceId', key, required)
        .addColumn('number', 'integer', required)
        .addColumn('appliedSeq', 'bigint', required)
        .addPrimaryKeyConstraint('listDevicesKey', ['userId', 'deviceId'])
        .execute();
      await db.schema
        .createTable('animeScores')
        .addColumn('animeId', 'integer', primary)
        .addColumn('count', 'integer', required)
        .addColumn('sum', 'integer', required)
        .execute();
    },
  },
  privacy: {
    listEntries: {
      owner: 'userId',
      withdraw: withdrawScores,
      onDeletion: 'erase',
      exported: [
        'animeId',
        'removed',
        'status',
        'favorite',
        'private',
        'score',
        'startedAt',
        'finishedAt',
        'watched',
        'updatedAt',
        'sourceTitle',
      ],
    },
    listDevices: { owner: 'userId', onDeletion: 'erase', exported: ['deviceId'] },
    animeScores: 'impersonal',
  },
});
