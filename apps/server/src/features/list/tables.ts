import type { ListStatus } from '@anime/domain/list';
import type { Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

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
        .addColumn('userId', key, (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('animeId', 'integer', (column) => column.notNull())
        .addColumn('rev', 'integer', (column) => column.notNull())
        .addColumn('removed', 'integer', (column) => column.notNull())
        .addColumn('status', 'text', (column) => column.notNull())
        .addColumn('favorite', 'integer', (column) => column.notNull())
        .addColumn('private', 'integer', (column) => column.notNull())
        .addColumn('score', 'integer')
        .addColumn('startedAt', 'text')
        .addColumn('finishedAt', 'text')
        .addColumn('watched', 'text', (column) => column.notNull())
        .addColumn('earned', 'text', (column) => column.notNull())
        .addColumn('earnedCompletion', 'integer', (column) => column.notNull())
        .addColumn('updatedAt', 'bigint', (column) => column.notNull())
        .addColumn('stamps', 'text', (column) => column.notNull())
        .addColumn('importId', key)
        .addColumn('sourceTitle', 'text')
        .addColumn('sourceTotal', 'integer')
        .addPrimaryKeyConstraint('listEntriesKey', ['userId', 'animeId'])
        .execute();
      await db.schema.createIndex('listEntriesByRev').on('listEntries').columns(['userId', 'rev']).execute();
      await db.schema
        .createTable('listDevices')
        .addColumn('userId', key, (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('deviceId', key, (column) => column.notNull())
        .addColumn('number', 'integer', (column) => column.notNull())
        .addColumn('appliedSeq', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('listDevicesKey', ['userId', 'deviceId'])
        .execute();
      await db.schema
        .createTable('animeScores')
        .addColumn('animeId', 'integer', (column) => column.primaryKey())
        .addColumn('count', 'integer', (column) => column.notNull())
        .addColumn('sum', 'integer', (column) => column.notNull())
        .execute();
    },
  },
  privacy: {
    listEntries: {
      owner: 'userId',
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
