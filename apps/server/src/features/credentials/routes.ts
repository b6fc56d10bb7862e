import { accountErrors, ApiError, credentialErrors, credentialRoutes, type Me, type RateLimit } from '@anime/contract';
import { DAY } from '@anime/domain/time';
import type { Db } from '../../platform/db/schema.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import {
  asMember,
  checkPassword,
  endSession,
  findUser,
  hashPassword,
  insertUser,
  openSession,
  toMe,
  updateUser,
  type User,
} from '../accounts/index.ts';
import { createGoogleVerifier } from './google.ts';
import { mailLink, redeemLink } from './links.ts';
import { credentialTables, type LinkPurpose } from './tables.ts';

/** Per address, known or not, so that the limit reveals no account and nobody's inbox is flooded. */
const MAIL_LIMIT: RateLimit = { calls: 5, seconds: 3600 };

async function isTaken(db: Db, column: 'email' | 'googleSubject', value: string, byOtherThan = ''): Promise<boolean> {
  return !!(await db
    .selectFrom('users')
    .select('id')
    .where(column, '=', value)
    .where('id', '!=', byOtherThan)
    .executeTakeFirst());
}

export const credentialsFeature = defineFeature({
  routes: credentialRoutes,
  tables: credentialTables,
  start(context) {
    const { db, bus, jobs, limiter, now } = context;
    const verifyGoogle = createGoogleVerifier(context);
    jobs.on<{ userId: string; purpose: LinkPurpose }>('mail-link', ({ userId, purpose }) =>
      mailLink(context, userId, purpose),
    );
    jobs.every('sweep-links', DAY, () => db.deleteFrom('mailedLinks').where('expiresAt', '<', now()).execute());

    function announce(user: User): Me {
      bus.publish('accountChanged', { userId: user.id });
      return toMe(user);
    }

    async function requestLink(email: string, purpose: LinkPurpose): Promise<void> {
      await limiter.takeShared(`mail ${email}`, MAIL_LIMIT);
      // A job is stored for an unknown address too, so that both take as long.
      await jobs.enqueue(db, 'mail-link', { userId: (await findUser(db, 'email', email))?.id ?? '', purpose });
    }

    async function requirePassword(userId: string, password: string, address: string): Promise<void> {
      const { email, passwordHash } = found(await findUser(db, 'id', userId));
      if (!passwordHash) throw new ApiError(credentialErrors.noPassword);
      if (!(await checkPassword(limiter, { email, address, password, passwordHash })))
        throw new ApiError(credentialErrors.wrongPassword);
    }

    return {
      async signInWithGoogle({ body: { idToken, newMember }, userAgent }) {
        const { sub: googleSubject, email } = await verifyGoogle(idToken);
        let user = await findUser(db, 'googleSubject', googleSubject);
        // Accounts never merge by address alone.
        if (!user && (await isTaken(db, 'email', email))) throw new ApiError(credentialErrors.googleEmailTaken);
        if (!user && newMember)
          user = await insertUser(db, newMember, { email, googleSubject, emailVerifiedAt: now(), createdAt: now() });
        return { session: user ? await openSession(db, user, userAgent, now()) : null };
      },

      async linkGoogle({ viewer, body }) {
        const { sub } = await verifyGoogle(body.idToken);
        if (await isTaken(db, 'googleSubject', sub, viewer.id)) throw new ApiError(credentialErrors.googleTaken);
        return announce(await updateUser(db, viewer.id, { googleSubject: sub }));
      },

      forgotPassword: ({ body }) => requestLink(body.email, 'reset'),
      requestVerification: async ({ viewer }) =>
        requestLink(found(await findUser(db, 'id', viewer.id)).email, 'verify'),

      async resetPassword({ body, userAgent }) {
        const passwordHash = await hashPassword(body.password);
        const user = await db.transaction().execute(async (trx) => {
          const { id, emailVerifiedAt } = await redeemLink(trx, body.secret, 'reset', now());
          await trx.deleteFrom('sessions').where('userId', '=', id).execute();
          // Whoever linked Google to an address that was never theirs loses the account to its owner.
          return updateUser(trx, id, {
            passwordHash,
            ...(emailVerifiedAt === null && { emailVerifiedAt: now(), googleSubject: null }),
          });
        });
        announce(user);
        return openSession(db, user, userAgent, now());
      },

      verifyEmail: async ({ body }) =>
        announce(
          await db
            .transaction()
            .execute(async (trx) =>
              updateUser(trx, (await redeemLink(trx, body.secret, 'verify', now())).id, { emailVerifiedAt: now() }),
            ),
        ),

      async changePassword({ viewer, body, address }) {
        await requirePassword(viewer.id, body.currentPassword, address);
        const passwordHash = await hashPassword(body.password);
        const user = await asMember(db, viewer.id, async (trx) => {
          await trx
            .deleteFrom('sessions')
            .where('userId', '=', viewer.id)
            .where('id', '!=', viewer.sessionId)
            .execute();
          await trx.deleteFrom('mailedLinks').where('userId', '=', viewer.id).where('purpose', '=', 'reset').execute();
          return updateUser(trx, viewer.id, { passwordHash });
        });
        return announce(user);
      },

      async changeEmail({ viewer, body: { email, currentPassword }, address }) {
        await requirePassword(viewer.id, currentPassword, address);
        if (await isTaken(db, 'email', email)) throw new ApiError(accountErrors.emailTaken);
        await limiter.takeShared(`mail ${viewer.id}`, MAIL_LIMIT);
        const user = await asMember(db, viewer.id, async (trx) => {
          await jobs.enqueue(trx, 'mail-link', { userId: viewer.id, purpose: 'verify' });
          return updateUser(trx, viewer.id, { email, emailVerifiedAt: null });
        });
        return announce(user);
      },

      async listSessions({ viewer }) {
        const rows = await db
          .selectFrom('sessions')
          .select(['id', 'device', 'lastSeenAt'])
          .where('userId', '=', viewer.id)
          .orderBy('id', 'desc')
          .limit(200)
          .execute();
        return { items: rows.map((row) => ({ ...row, current: row.id === viewer.sessionId })) };
      },
      endSession: ({ viewer, params }) => endSession(context, viewer.id, params.id),
    };
  },
});
