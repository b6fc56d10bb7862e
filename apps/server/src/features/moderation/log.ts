import { pagePaths, type AuditEntry, type ModerationTarget } from '@anime/contract';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';
import { newId } from '../../platform/ids.ts';
import type { ModeratedItem } from '../../platform/moderated.ts';
import { loadAuthors } from '../accounts/index.ts';
import { notify } from '../notifications/index.ts';
import type { LogRow } from './tables.ts';

type NewEntry = Pick<LogRow, 'userId' | 'staffId' | 'action' | 'reason'> & Partial<LogRow>;

export async function findContent(
  { moderated }: Context,
  db: Db,
  { targetType, targetId }: ModerationTarget,
): Promise<ModeratedItem | null> {
  return (await moderated.get(targetType)?.find(db, targetId)) ?? null;
}

/** Runs a staff action with its log entry in one transaction, then tells the member. Returning null does nothing. */
export async function withLogEntry(context: Context, act: (trx: Db) => Promise<NewEntry | null>): Promise<boolean> {
  const entry = await context.db.transaction().execute(async (trx) => {
    const made = await act(trx);
    return (
      made &&
      trx
        .insertInto('moderationLog')
        .values({ ...made, id: newId(), createdAt: context.now() })
        .returningAll()
        .executeTakeFirstOrThrow()
    );
  });
  if (entry?.userId && entry.action !== 'dismiss') {
    await notify(context, { userId: entry.userId, kind: 'moderation', subject: entry.id, path: pagePaths.notices() });
    context.bus.publish('accountChanged', { userId: entry.userId });
  }
  return entry !== null;
}

export async function toAuditEntries(context: Context, rows: LogRow[]): Promise<AuditEntry[]> {
  const people = await loadAuthors(
    context.db,
    rows.flatMap(({ userId, staffId }) => [userId, staffId]),
  );
  return Promise.all(
    rows.map(async ({ targetType, targetId, ...row }) => ({
      ...row,
      targetType,
      targetId,
      content: targetType && targetId ? await findContent(context, context.db, { targetType, targetId }) : null,
      staff: people.get(row.staffId ?? '') ?? null,
      member: people.get(row.userId ?? '') ?? null,
    })),
  );
}
