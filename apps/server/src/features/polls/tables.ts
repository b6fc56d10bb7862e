import type { Poll } from '@anime/contract';
import { childOf, formerOwner, owner, primary, required } from '../../platform/db/columns.ts';
import type { Db, Flag } from '../../platform/db/schema.ts';
import { defineTables } from '../../platform/db/tables.ts';

export interface PollRow extends Pick<Poll, 'id' | 'kind' | 'title' | 'opensAt' | 'closesAt'> {
  userId: string | null;
  /** A weekly poll's `opensAt` again, unique, so that a week has one. */
  week: number | null;
  /** Null while it is a proposal. */
  publishedId: string | null;
  hidden: Flag;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    polls: PollRow;
    pollOptions: { id: string; pollId: string; label: string; animeId: number | null; votes: number };
    votes: { pollId: string; userId: string; optionId: string; createdAt: number };
  }
}

async function withdrawVotes(trx: Db, userId: string): Promise<void> {
  const chosen = trx.selectFrom('votes').select('optionId').where('userId', '=', userId);
  await trx
    .updateTable('pollOptions')
    .set((option) => ({ votes: option('votes', '-', 1) }))
    .where('id', 'in', chosen)
    .execute();
}

async function withdrawProposals(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('polls').where('userId', '=', userId).where('publishedId', 'is', null).execute();
}

export const pollTables = defineTables({
  migrations: {
    async '042-polls'(db, { key }) {
      await db.schema
        .createTable('polls')
        .addColumn('id', key, primary)
        .addColumn('userId', key, formerOwner)
        .addColumn('kind', 'text', required)
        .addColumn('title', 'text', required)
        .addColumn('week', 'bigint', (column) => column.unique())
        .addColumn('opensAt', 'bigint', required)
        .addColumn('closesAt', 'bigint', required)
        .addColumn('publishedId', key)
        .addColumn('hidden', 'integer', required)
        .execute();
      await db.schema.createIndex('pollsByTime').on('polls').column('publishedId').execute();
      await db.schema.createIndex('pollsByUser').on('polls').column('userId').execute();
      await db.schema
        .createTable('pollOptions')
        .addColumn('id', key, primary)
        .addColumn('pollId', key, childOf('polls'))
        .addColumn('label', 'text', required)
        .addColumn('animeId', 'integer')
        .addColumn('votes', 'integer', required)
        .execute();
      await db.schema.createIndex('pollOptionsByPoll').on('pollOptions').column('pollId').execute();
      await db.schema
        .createTable('votes')
        .addColumn('userId', key, owner)
        .addColumn('pollId', key, childOf('polls'))
        .addColumn('optionId', key, required)
        .addColumn('createdAt', 'bigint', required)
        .addPrimaryKeyConstraint('votesKey', ['userId', 'pollId'])
        .execute();
    },
  },
  privacy: {
    polls: {
      owner: 'userId',
      onDeletion: 'anonymise',
      exported: ['id', 'title', 'opensAt', 'closesAt'],
      withdraw: withdrawProposals,
    },
    pollOptions: 'impersonal',
    votes: {
      owner: 'userId',
      onDeletion: 'erase',
      exported: ['pollId', 'optionId', 'createdAt'],
      withdraw: withdrawVotes,
    },
  },
});
