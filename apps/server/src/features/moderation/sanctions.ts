import { ApiError, moderationErrors, type Sanction } from '@anime/contract';
import { HOUR } from '@anime/domain/time';
import type { Context } from '../../platform/context.ts';
import { found } from '../../platform/http/errors.ts';
import { findUser, updateUser, type User } from '../accounts/index.ts';
import { updateStanding } from '../xp/index.ts';
import { withLogEntry } from './log.ts';

function changesOf(sanction: Sanction, now: number): Partial<User> {
  if (sanction.action === 'mute') return { mutedUntil: now + sanction.hours * HOUR };
  if (sanction.action === 'role') return { role: sanction.role };
  const changes = {
    warn: {},
    unmute: { mutedUntil: null },
    ban: { bannedAt: now },
    unban: { bannedAt: null },
    exclude: { excludedFromRanking: 1 },
    include: { excludedFromRanking: 0 },
  } as const;
  return changes[sanction.action];
}

export async function applySanction(
  context: Context,
  staffId: string | null,
  userId: string,
  sanction: Sanction,
): Promise<void> {
  if (staffId === userId) throw new ApiError(moderationErrors.sanctioningSelf);
  const changes = changesOf(sanction, context.now());
  await withLogEntry(context, async (trx) => {
    found(await findUser(trx, 'id', userId));
    await updateUser(trx, userId, { deletionRequestedAt: null, ...changes });
    await updateStanding(trx, userId, context.now());
    return {
      userId,
      staffId,
      action: sanction.action,
      reason: sanction.reason,
      detail: changes.role ?? changes.mutedUntil?.toString(),
    };
  });
}
