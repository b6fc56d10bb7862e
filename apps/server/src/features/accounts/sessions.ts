import type { Session } from '@anime/contract';
import { DAY } from '@anime/domain/time';
import type { Authenticate } from '../../platform/access.ts';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/schema.ts';
import { hashSecret, newId, newSecret } from '../../platform/ids.ts';
import { toMe } from './queries.ts';
import type { User } from './tables.ts';

/** A session ends after this long without use. */
const IDLE_LIMIT = 180 * DAY;

const SYSTEMS = {
  Android: /android|okhttp/i,
  iOS: /iphone|ipad|darwin/i,
  Windows: /windows/i,
  macOS: /macintosh/i,
  Linux: /linux/i,
};

/** Enough for a member to recognise a session, without keeping the whole header. */
function describeDevice(userAgent = ''): string {
  const system = Object.entries(SYSTEMS).find(([, pattern]) => pattern.test(userAgent))?.[0];
  if (!system) return 'Aparelho desconhecido';
  return `${userAgent.startsWith('Mozilla') ? 'Navegador' : 'Aplicativo'} no ${system}`;
}

export async function openSession(db: Db, user: User, userAgent: string | undefined, now: number): Promise<Session> {
  const token = newSecret();
  await db
    .insertInto('sessions')
    .values({
      id: newId(),
      userId: user.id,
      tokenHash: hashSecret(token),
      device: describeDevice(userAgent),
      createdAt: now,
      lastSeenAt: now,
    })
    .execute();
  return { token, user: toMe(user) };
}

export async function endSession(
  { db, bus }: Pick<Context, 'db' | 'bus'>,
  userId: string,
  sessionId: string,
): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).where('userId', '=', userId).execute();
  bus.publish('accountChanged', { userId });
}

export async function sweepSessions(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastSeenAt', '<', now - IDLE_LIMIT)
    .execute();
}

export function createAuthenticator(db: Db, now: () => number): Authenticate {
  const sessions = db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'sessions.id as sessionId', 'role', 'bannedAt', 'mutedUntil', 'lastSeenAt'])
    .where('deletionRequestedAt', 'is', null);

  return async (token) => {
    const row = await sessions.where('tokenHash', '=', hashSecret(token)).executeTakeFirst();
    if (!row || row.lastSeenAt < now() - IDLE_LIMIT) return null;
    const { id, sessionId, role, bannedAt, mutedUntil, lastSeenAt } = row;
    if (lastSeenAt < now() - DAY) {
      // Best effort: reads must go on while the disk is full.
      await db
        .updateTable('sessions')
        .set({ lastSeenAt: now() })
        .where('id', '=', sessionId)
        .execute()
        .catch(() => {});
    }
    return { id, sessionId, role, isBanned: bannedAt !== null, isMuted: (mutedUntil ?? 0) > now() };
  };
}
