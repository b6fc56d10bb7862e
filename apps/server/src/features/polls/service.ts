import { ApiError, pollErrors, type PollQuestion } from '@anime/contract';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';
import { newId } from '../../platform/ids.ts';
import { asMember } from '../accounts/index.ts';
import type { PollRow } from './tables.ts';

async function insertOptions(trx: Db, pollId: string, options: PollQuestion['options']): Promise<void> {
  await trx
    .insertInto('pollOptions')
    .values(options.map(({ label, animeId }) => ({ id: newId(), pollId, label, animeId, votes: 0 })))
    .execute();
}

/** Does nothing when its week already has a poll. */
export async function insertPoll(
  trx: Db,
  poll: Omit<PollRow, 'id' | 'title' | 'hidden'>,
  { title, options }: PollQuestion,
): Promise<PollRow | undefined> {
  const row = await trx
    .insertInto('polls')
    .values({ ...poll, id: newId(), title, hidden: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (row) await insertOptions(trx, row.id, options);
  return row;
}

export function rewordPoll(db: Db, id: string, { title, options }: PollQuestion): Promise<PollRow | undefined> {
  return db.transaction().execute(async (trx) => {
    const row = await trx.updateTable('polls').set({ title }).where('id', '=', id).returningAll().executeTakeFirst();
    // Deleting waits for a vote under way, and then sees it.
    const replaced = await trx.deleteFrom('pollOptions').where('pollId', '=', id).returning('votes').execute();
    if (replaced.some(({ votes }) => votes > 0)) throw new ApiError(pollErrors.optionsFrozen);
    if (row) await insertOptions(trx, id, options);
    return row;
  });
}

export async function castVote(
  { db, bus, now }: Context,
  poll: PollRow,
  userId: string,
  optionId: string,
): Promise<void> {
  await asMember(db, userId, async (trx) => {
    if (now() >= poll.closesAt) throw new ApiError(pollErrors.pollClosed);
    const vote = { userId, pollId: poll.id, optionId, createdAt: now() };
    if (
      !(await trx
        .insertInto('votes')
        .values(vote)
        .onConflict((conflict) => conflict.doNothing())
        .returning('pollId')
        .executeTakeFirst())
    )
      return;
    const counted = await trx
      .updateTable('pollOptions')
      .set((option) => ({ votes: option('votes', '+', 1) }))
      .where('id', '=', optionId)
      .where('pollId', '=', poll.id)
      .returning('id')
      .executeTakeFirst();
    if (!counted) throw new ApiError(pollErrors.unknownOption);
  });
  bus.publishLocally('memberActed', { userId });
}
