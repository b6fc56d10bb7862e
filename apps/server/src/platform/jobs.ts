import { HOUR, SECOND } from '@anime/domain/time';
import type { Db, Tables } from './db/schema.ts';
import { newId } from './ids.ts';
import type { Logger } from './log.ts';

const POLL_MS = SECOND;
/** A running job keeps pushing its `runAt` this far ahead, so another process takes over soon after a crash. */
const LEASE_MS = 15 * SECOND;
const MAX_RUNNING = 4;

/** Must be harmless to repeat. `stopping` aborts when the server stops: throw then, and the job runs again. */
type Work<Payload> = (payload: Payload, stopping: AbortSignal) => Promise<unknown>;

export interface Jobs {
  /** Runs soon after the first start and then once per period, on one process at a time. */
  every(kind: string, periodMs: number, work: (stopping: AbortSignal) => Promise<unknown>): void;
  /** Declares the work of a kind. It is retried with backoff until it returns. */
  on<Payload extends object>(kind: string, work: Work<Payload>): void;
  /** Stores a job, with the transaction that calls for it. The payload holds ids only. */
  enqueue(trx: Db, kind: string, payload: object, runAt?: number): Promise<void>;
  /** Starts what is due without waiting for the next poll. */
  wake(): void;
  /** Runs everything that is due, to its end. */
  drain(): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobs(db: Db, now: () => number, log: Logger): Jobs {
  const kinds = new Map<string, { work: Work<never>; periodMs?: number }>();
  const running = new Map<string, Promise<void>>();
  const stopping = new AbortController();
  let polling: NodeJS.Timeout | undefined;
  let claiming = Promise.resolve();

  const report = (err: unknown): void => log.warn({ err }, 'could not reach the job queue');
  const reschedule = (id: string, changes: Partial<Tables['jobs']>): Promise<unknown> =>
    db.updateTable('jobs').set(changes).where('id', '=', id).execute();

  async function run({ id, kind, payload, attempts }: Tables['jobs']): Promise<void> {
    const { work, periodMs } = kinds.get(kind) ?? {};
    const lease = setInterval(() => reschedule(id, { runAt: now() + LEASE_MS }).catch(report), LEASE_MS / 3);
    try {
      await work?.(JSON.parse(payload) as never, stopping.signal).finally(() => clearInterval(lease));
      if (periodMs) await reschedule(id, { runAt: now() + periodMs, attempts: 0 });
      else await db.deleteFrom('jobs').where('id', '=', id).execute();
    } catch (err) {
      if (stopping.signal.aborted) return void (await reschedule(id, { runAt: now() }));
      log.error({ err, kind, attempts }, 'job failed');
      await reschedule(id, { runAt: now() + Math.min(2 ** attempts * SECOND, HOUR), attempts: attempts + 1 });
    }
  }

  async function claimDue(): Promise<void> {
    if (stopping.signal.aborted || kinds.size === 0) return;
    const due = await db
      .selectFrom('jobs')
      .selectAll()
      .where('runAt', '<=', now())
      .where('kind', 'in', [...kinds.keys()])
      .orderBy('runAt')
      .limit(MAX_RUNNING * 2)
      .execute();
    for (const job of due) {
      if (running.size >= MAX_RUNNING || running.has(job.id)) continue;
      const { numUpdatedRows } = await db
        .updateTable('jobs')
        .set({ runAt: now() + LEASE_MS })
        .where('id', '=', job.id)
        .where('runAt', '=', job.runAt)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) continue;
      const finished = run(job).catch(report);
      running.set(job.id, finished);
      void finished.then(() => running.delete(job.id)).then(poll);
    }
  }

  function poll(): Promise<void> {
    return (claiming = claiming.then(claimDue).catch(report));
  }

  return {
    every: (kind, periodMs, work) => void kinds.set(kind, { periodMs, work: (_, signal) => work(signal) }),
    on: (kind, work) => void kinds.set(kind, { work }),
    async enqueue(trx, kind, payload, runAt = now()) {
      await trx
        .insertInto('jobs')
        .values({ id: newId(), kind, payload: JSON.stringify(payload), runAt, attempts: 0 })
        .execute();
    },
    wake: () => void poll(),
    async drain() {
      for (await poll(); running.size > 0; await poll()) await Promise.all(running.values());
    },
    async start() {
      const recurring = [...kinds].filter(([, { periodMs }]) => periodMs);
      await db
        .insertInto('jobs')
        .values(recurring.map(([kind]) => ({ id: kind, kind, payload: '{}', runAt: now(), attempts: 0 })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      polling = setInterval(poll, POLL_MS);
    },
    async stop() {
      clearInterval(polling);
      stopping.abort();
      await claiming;
      await Promise.all(running.values());
    },
  };
}
