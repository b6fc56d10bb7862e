import { HOUR, MINUTE } from '@anime/domain/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/index.ts';
import { createJobs } from './jobs.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
afterAll(() => server.stop());
const { db, now, log } = server.context;

test('two runners on one database run each job once', async () => {
  const runners = [createJobs(db, now, log), createJobs(db, now, log)];
  const done = [];
  for (const runner of runners) runner.on('count', async ({ n }) => done.push(n));
  for (let n = 0; n < 10; n++) await runners[0].enqueue(db, 'count', { n });
  while (done.length < 10) await Promise.all(runners.map((runner) => runner.drain()));
  await Promise.all(runners.map((runner) => runner.stop()));
  expect(done.sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('a failed job is tried again later, and a recurring one once per period', async () => {
  server.clock.freeze(now());
  const jobs = createJobs(db, now, log);
  const runs = { flaky: 0, hourly: 0 };
  jobs.on('flaky', async () => ++runs.flaky === 1 && Promise.reject(new Error('once')));
  jobs.every('hourly', HOUR, async () => runs.hourly++);
  await jobs.enqueue(db, 'flaky', {});
  await jobs.start();

  const seen = [];
  for (const wait of [0, MINUTE, HOUR]) {
    server.clock.advance(wait);
    await jobs.drain();
    seen.push([runs.flaky, runs.hourly]);
  }
  await jobs.stop();
  expect(seen).toEqual([
    [1, 1],
    [2, 1],
    [2, 2],
  ]);
});
