import type { ModerationTarget, Notice, ReportCase } from '@anime/contract';
import { formerOwner, owner, primary, required } from '../../platform/db/columns.ts';
import type { Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

/** `userId` is the member that it was about. Content is named by id, never copied. */
export type LogRow = Omit<Notice, 'content'> & { userId: string | null; staffId: string | null };

declare module '../../platform/db/schema.ts' {
  interface Tables {
    reports: ModerationTarget & {
      id: string;
      userId: string;
      authorId: string | null;
      reason: ReportCase['reasons'][number];
      isOpen: Flag;
      createdAt: number;
    };
    moderationLog: LogRow;
  }
}

export const moderationTables = defineTables({
  migrations: {
    async '051-moderation'(db, { key }) {
      await db.schema
        .createTable('reports')
        .addColumn('id', key, primary)
        .addColumn('userId', key, owner)
        .addColumn('authorId', key, formerOwner)
        .addColumn('targetType', 'text', required)
        .addColumn('targetId', key, required)
        .addColumn('reason', 'text', required)
        .addColumn('isOpen', 'integer', required)
        .addColumn('createdAt', 'bigint', required)
        .addUniqueConstraint('reportsOnce', ['targetId', 'targetType', 'userId'])
        .execute();
      await db.schema
        .createTable('moderationLog')
        .addColumn('id', key, primary)
        .addColumn('userId', key, formerOwner)
        .addColumn('staffId', key, formerOwner)
        .addColumn('action', 'text', required)
        .addColumn('reason', 'text', required)
        .addColumn('detail', 'text')
        .addColumn('targetType', 'text')
        .addColumn('targetId', key)
        .addColumn('appeal', 'text')
        .addColumn('appealState', 'text')
        .addColumn('createdAt', 'bigint', required)
        .execute();
      const indexes = {
        reports: [['isOpen', 'id'], ['userId'], ['authorId']],
        moderationLog: [['userId', 'id'], ['appealState', 'id'], ['targetId'], ['staffId']],
      };
      for (const [table, sets] of Object.entries(indexes)) {
        for (const columns of sets)
          await db.schema.createIndex(`${table}By_${columns[0]}`).on(table).columns(columns).execute();
      }
    },
  },
  privacy: {
    reports: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['targetType', 'targetId', 'reason', 'createdAt'],
      mentions: ['authorId'],
    },
    // What a deleted member did as staff stays, and its foreign key empties `staffId`.
    moderationLog: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['action', 'reason', 'detail', 'targetType', 'targetId', 'appeal', 'appealState', 'createdAt'],
    },
  },
});
