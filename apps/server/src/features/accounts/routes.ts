import { accountErrors, accountRoutes, ApiError } from '@anime/contract';
import { DAY } from '@anime/domain/time';
import { toFlag } from '../../platform/db/schema.ts';
import { defineFeature } from '../../platform/feature.ts';
import { found } from '../../platform/http/errors.ts';
import { updateStanding } from '../xp/index.ts';

import { checkPassword, hashPassword } from './passwords.ts';
import { findUser, insertUser, toMe, updateUser } from './queries.ts';
import { endSession, openSession, sweepSessions } from './sessions.ts';
import { accountTables } from './tables.ts';

export const accountsFeature = defineFeature({
  routes: accountRoutes,
  tables: accountTables,

  start(context) {
    const { db, bus, jobs, limiter, now } = context;
    jobs.every('sweep-sessions', DAY, () => sweepSessions(db, now()));

    return {
      async signUp({ body, userAgent }) {
        const passwordHash = await hashPassword(body.password);
        return db.transaction().execute(async (trx) => {
          const user = await insertUser(trx, body, { email: body.email, passwordHash, createdAt: now() });
          await jobs.enqueue(trx, 'mail-link', { userId: user.id, purpose: 'verify' });
          return openSession(trx, user, userAgent, now());
        });
      },

      async signIn({ body, address, userAgent }) {
        const user = await findUser(db, 'email', body.email);
        const isRight = await checkPassword(limiter, { ...body, address, passwordHash: user?.passwordHash });
        if (!user || !isRight) throw new ApiError(accountErrors.wrongCredentials);
        return openSession(db, user, userAgent, now());
      },

      signOut: ({ viewer }) => endSession(context, viewer.id, viewer.sessionId),

      getMe: async ({ viewer }) => toMe(found(await findUser(db, 'id', viewer.id))),

      async updateMe({ viewer, body }) {
        const user = await db.transaction().execute(async (trx) => {
          const updated = await updateUser(trx, viewer.id, { publicActivity: toFlag(body.publicActivity) });
          await updateStanding(trx, viewer.id, now());
          return updated;
        });
        bus.publish('accountChanged', { userId: user.id });
        return toMe(user);
      },
    };
  },
});
