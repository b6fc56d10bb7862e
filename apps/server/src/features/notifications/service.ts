import type { Notification } from '@anime/contract';
import type { Context } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { isVisibleAuthor } from '../accounts/index.ts';

declare module '../../platform/bus/bus.ts' {
  interface Topics {
    notified: Pick<Notification, 'kind' | 'subject'> & { userId: string };
  }
}

type Notice = Pick<Notification, 'kind' | 'subject' | 'path'> & { userId: string | null | undefined; actorId?: string };

/** Call it after the commit. Nobody is told of their own deed, or of a blocked member's. */
export async function notify(
  { db, bus, now }: Context,
  { userId, actorId, kind, subject, path }: Notice,
): Promise<void> {
  if (!userId || userId === actorId) return;
  const isReachable = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(isVisibleAuthor('users.id', actorId ? { id: actorId } : null))
    .executeTakeFirst();
  if (!isReachable) return;
  const added = await db
    .insertInto('notifications')
    .values({
      id: newId(),
      userId,
      actorId,
      kind,
      subject,
      path,
      cause: `${kind} ${subject} ${actorId ?? ''}`,
      read: 0,
      createdAt: now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) bus.publish('notified', { userId, kind, subject });
}
