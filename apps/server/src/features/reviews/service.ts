import type { ReviewInput } from '@anime/contract';
import type { Context } from '../../platform/context.ts';
import { toFlag, type Db } from '../../platform/db/schema.ts';
import { newId } from '../../platform/ids.ts';
import { asMember } from '../accounts/index.ts';
import { editDirectly, reviseList } from '../list/index.ts';
import { once, settleAwards } from '../xp/index.ts';
import type { ReviewRow } from './tables.ts';

const earnsXp = (row: ReviewRow | undefined): boolean => row?.state === 'published' && !row.hidden;

export function findOwnReview(db: Db, userId: string, animeId: number): Promise<ReviewRow | undefined> {
  return db
    .selectFrom('reviews')
    .selectAll()
    .where((row) => row.and({ userId, animeId }))
    .executeTakeFirst();
}

/** Every write goes through here, so that the XP follows the state. The transaction holds the member's row. */
async function rewrite(trx: Db, before: ReviewRow | undefined, after: ReviewRow, now: number): Promise<void> {
  const { likes: _, ...changes } = after;
  if (after.state === 'deleted' && !after.hidden) await trx.deleteFrom('reviews').where('id', '=', after.id).execute();
  else
    await trx
      .insertInto('reviews')
      .values(after)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
      .execute();
  await settleAwards(
    trx,
    after.userId,
    [{ animeId: after.animeId, kind: 'review', before: once(earnsXp(before)), after: once(earnsXp(after)), at: now }],
    now,
  );
}

export function saveReview(context: Context, userId: string, animeId: number, input: ReviewInput): Promise<void> {
  const { state, title, body, score, spoiler } = input;
  return reviseList(context, userId, async (revision) => {
    const [before, now] = [await findOwnReview(revision.trx, userId, animeId), context.now()];
    if (input.state === 'draft' && input.autosave && before?.state === 'published') return;
    const base =
      before ?? ({ id: newId(), userId, animeId, hidden: 0, likes: 0, publishedId: null, createdAt: now } as const);
    const publishedId = base.publishedId ?? (state === 'published' ? newId() : null);
    await rewrite(
      revision.trx,
      before,
      { ...base, state, title, body, score, spoiler: toFlag(spoiler), publishedId, updatedAt: now },
      now,
    );
    if (state === 'published') await editDirectly(context, revision, animeId, { type: 'set', score });
  });
}

export async function deleteReview({ db, bus, now }: Context, userId: string, animeId: number): Promise<void> {
  await asMember(db, userId, async (trx) => {
    const before = await findOwnReview(trx, userId, animeId);
    if (before) await rewrite(trx, before, { ...before, state: 'deleted', title: '', body: '', score: null }, now());
  });
  bus.publish('accountChanged', { userId });
}

/** Moderation holds the author's row. */
export async function setReviewHidden(trx: Db, id: string, hidden: boolean, now: number): Promise<void> {
  const before = await trx.selectFrom('reviews').selectAll().where('id', '=', id).executeTakeFirst();
  if (before) await rewrite(trx, before, { ...before, hidden: toFlag(hidden) }, now);
}
