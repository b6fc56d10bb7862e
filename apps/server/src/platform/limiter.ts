import { ApiError, commonErrors, type RateLimit } from '@anime/contract';
import { MINUTE, SECOND } from '@anime/domain/time';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './db/schema.ts';
import { hashSecret } from './ids.ts';
import type { Jobs } from './jobs.ts';

interface Window {
  calls: number;
  resetAt: number;
}

/** Each call counts against `key` and throws a 429 past the limit. */
export interface Limiter {
  /** Counted in this process's memory: cheap enough for every request. */
  take(key: string, limit: RateLimit): void;
  /** Counted in the database, across processes and restarts: for limits that guard accounts or an outside quota. */
  takeShared(key: string, limit: RateLimit): Promise<void>;
  forgetShared(key: string): Promise<void>;
}

export const noLimits: Limiter = { take() {}, async takeShared() {}, async forgetShared() {} };

export function createLimiter(db: Db, jobs: Jobs, now: () => number): Limiter {
  const windows = new LRUCache<string, Window>({ max: 100_000 });
  jobs.every('sweep-rate-limits', 10 * MINUTE, () =>
    db.deleteFrom('rateLimits').where('resetAt', '<=', now()).execute(),
  );

  function refuseOver(window: Window, limit: RateLimit): void {
    if (window.calls <= limit.calls) return;
    const seconds = Math.ceil((window.resetAt - now()) / SECOND);
    const wait = seconds < 120 ? `${seconds} s` : `${Math.ceil(seconds / 60)} min`;
    const message = `Muitas tentativas em pouco tempo. Tente de novo em ${wait}.`;
    throw new ApiError(commonErrors.rateLimited, { message, retryAfterSeconds: seconds });
  }

  return {
    take(key, limit) {
      let window = windows.get(key);
      if (!window || window.resetAt <= now()) {
        window = { calls: 0, resetAt: now() + limit.seconds * SECOND };
        windows.set(key, window);
      }
      window.calls += 1;
      refuseOver(window, limit);
    },

    async takeShared(key, limit) {
      const resetAt = now() + limit.seconds * SECOND;
      const hasEnded = sql`${sql.ref('rateLimits.resetAt')} <= ${now()}`;
      const window = await db
        .insertInto('rateLimits')
        .values({ key: hashSecret(key), calls: 1, resetAt })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            calls: sql`case when ${hasEnded} then 1 else ${sql.ref('rateLimits.calls')} + 1 end`,
            resetAt: sql`case when ${hasEnded} then ${resetAt} else ${sql.ref('rateLimits.resetAt')} end`,
          }),
        )
        .returning(['calls', 'resetAt'])
        .executeTakeFirstOrThrow();
      refuseOver(window, limit);
    },

    async forgetShared(key) {
      await db.deleteFrom('rateLimits').where('key', '=', hashSecret(key)).execute();
    },
  };
}
