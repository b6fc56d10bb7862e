import { ApiError, moderationErrors, type ModerationTarget, type ReportCase, type Verdict } from '@anime/contract';
import { isStaff, type Role } from '@anime/domain/accounts';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';
import { found } from '../../platform/http/errors.ts';
import { newId } from '../../platform/ids.ts';
import type { ModeratedItem } from '../../platform/moderated.ts';
import { asMember } from '../accounts/index.ts';
import { findContent, withLogEntry } from './log.ts';

const REPORTS_THAT_HIDE = 3;
const AUTOMATIC_REASON = 'Três membros denunciaram esta mensagem. Ela fica oculta até a equipe avaliar.';

/** Holds the author's row, so that two verdicts on their content take turns, and only then reads the content. */
async function lockContent(
  context: Context,
  trx: Db,
  target: ModerationTarget,
): Promise<(ModeratedItem & { authorRole?: Role }) | null> {
  const authorId = (await findContent(context, trx, target))?.authorId ?? '';
  const author = await trx
    .updateTable('users')
    .set((user) => ({ role: user.ref('role') }))
    .where('id', '=', authorId)
    .returning('role')
    .executeTakeFirst();
  const item = await findContent(context, trx, target);
  return item && { ...item, authorRole: author?.role };
}

export async function giveVerdict(
  context: Context,
  staffId: string,
  { action, reason, ...target }: Verdict,
): Promise<void> {
  const kind = found(context.moderated.get(target.targetType));
  await withLogEntry(context, async (trx) => {
    const item = await lockContent(context, trx, target);
    if (action !== 'dismiss') await kind.setHidden(trx, found(item) && target.targetId, action === 'hide');
    await trx
      .updateTable('reports')
      .set({ isOpen: 0 })
      .where((row) => row.and(target))
      .execute();
    return { ...target, userId: item?.authorId ?? null, staffId, action, reason };
  });
  if (action !== 'dismiss') kind.announce?.(target.targetId, action === 'hide');
}

/** Not staff's messages, and not one that staff have already restored. Muted and banned members' reports do not count. */
async function hideWhenReportedEnough(context: Context, target: ModerationTarget): Promise<void> {
  const kind = found(context.moderated.get(target.targetType));
  const wasHidden = await withLogEntry(context, async (trx) => {
    const item = await lockContent(context, trx, target);
    if (!item || item.hidden || isStaff(item.authorRole ?? 'member')) return null;
    const wasRestored = await trx
      .selectFrom('moderationLog')
      .select('id')
      .where((row) => row.and({ ...target, action: 'restore' }))
      .executeTakeFirst();
    const counting = await trx
      .selectFrom('reports')
      .innerJoin('users', 'users.id', 'reports.userId')
      .select('reports.id')
      .where((row) => row.and({ ...target, isOpen: 1 }))
      .where('bannedAt', 'is', null)
      .where((row) => row('mutedUntil', 'is', null).or('mutedUntil', '<=', context.now()))
      .limit(REPORTS_THAT_HIDE)
      .execute();
    if (wasRestored || counting.length < REPORTS_THAT_HIDE) return null;
    await kind.setHidden(trx, target.targetId, true);
    return { ...target, userId: item.authorId, staffId: null, action: 'hide', reason: AUTOMATIC_REASON };
  });
  if (wasHidden) kind.announce?.(target.targetId, true);
}

export async function fileReport(
  context: Context,
  userId: string,
  target: ModerationTarget,
  reason: ReportCase['reasons'][number],
): Promise<void> {
  const { authorId } = found(await findContent(context, context.db, target));
  if (authorId === userId) throw new ApiError(moderationErrors.reportingSelf);
  const report = { ...target, id: newId(), userId, authorId, reason, isOpen: 1, createdAt: context.now() } as const;
  await asMember(context.db, userId, (trx) =>
    trx
      .insertInto('reports')
      .values(report)
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  if (target.targetType === 'chat') await hideWhenReportedEnough(context, target);
}
