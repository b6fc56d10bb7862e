import type { Poll } from '@anime/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import { isUnblocked, loadAuthors } from '../accounts/index.ts';
import type { PollRow } from './tables.ts';

type MaybeViewer = { id: string } | null;

/** Approved, and not hidden. A deleted member's poll stays, without its author. */
export function publicPolls(db: Db, viewer: MaybeViewer): SelectQueryBuilder<Tables, 'polls', object> {
  return db
    .selectFrom('polls')
    .where('publishedId', 'is not', null)
    .where('hidden', '=', 0)
    .where(isUnblocked('polls.userId', viewer));
}

/** Results are withheld here, so that no route can forget to. */
export async function toPolls({ db, now }: Context, rows: PollRow[], viewer: MaybeViewer): Promise<Poll[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const options = Map.groupBy(
    await db.selectFrom('pollOptions').selectAll().where('pollId', 'in', ids).orderBy('id').execute(),
    ({ pollId }) => pollId,
  );
  const votes = viewer
    ? await db.selectFrom('votes').selectAll().where('userId', '=', viewer.id).where('pollId', 'in', ids).execute()
    : [];
  const authors = await loadAuthors(
    db,
    rows.map(({ userId }) => userId),
  );
  return rows.map((row) => {
    const own = options.get(row.id) ?? [];
    const myVote = votes.find(({ pollId }) => pollId === row.id)?.optionId ?? null;
    const state = !row.publishedId ? 'proposed' : now() < row.closesAt ? 'open' : 'closed';
    const results = myVote || state === 'closed' ? own.map(({ id, votes }) => ({ optionId: id, votes })) : null;
    return { ...row, state, myVote, results, options: own, author: authors.get(row.userId ?? '') ?? null };
  });
}
