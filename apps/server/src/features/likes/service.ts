import { pagePaths, type Likes } from '@anime/contract';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';
import { found } from '../../platform/http/errors.ts';
import { asMember } from '../accounts/index.ts';
import { notify } from '../notifications/index.ts';
import { LIKED_TABLES, type Likeable } from './tables.ts';

export async function likedAmong(
  db: Db,
  viewer: { id: string } | null,
  targets: { id: string }[],
): Promise<Set<string>> {
  if (!viewer || targets.length === 0) return new Set();
  const rows = await db
    .selectFrom('likes')
    .select('targetId')
    .where('userId', '=', viewer.id)
    .where(
      'targetId',
      'in',
      targets.map(({ id }) => id),
    )
    .execute();
  return new Set(rows.map(({ targetId }) => targetId));
}

/** The caller has made sure that the member may see the target. */
export async function setLike(
  context: Context,
  userId: string,
  targetType: Likeable,
  targetId: string,
  liked: boolean,
): Promise<Likes> {
  const target = await asMember(context.db, userId, async (trx) => {
    const changed = liked
      ? trx
          .insertInto('likes')
          .values({ userId, targetType, targetId, createdAt: context.now() })
          .onConflict((conflict) => conflict.doNothing())
          .returning('targetId')
      : trx
          .deleteFrom('likes')
          .where((row) => row.and({ userId, targetType, targetId }))
          .returning('targetId');
    const step = (await changed.execute()).length * (liked ? 1 : -1);
    return found(
      await trx
        .updateTable(LIKED_TABLES[targetType])
        .set((row) => ({ likes: row('likes', '+', step) }))
        .where('id', '=', targetId)
        .returning(['likes', 'userId'])
        .executeTakeFirst(),
    );
  });
  if (liked)
    await notify(context, {
      userId: target.userId,
      actorId: userId,
      kind: 'like',
      subject: targetId,
      path: pagePaths[targetType](targetId),
    });
  return { likes: target.likes, liked };
}
