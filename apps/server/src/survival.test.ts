import { createApiClient } from '@anime/contract';
import getPort from 'get-port';
import { setTimeout } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { openTestSocket, say, startProcess, startTestServer, TITLES } from './testing/index.ts';

const KILLS = Number(process.env.KILLS ?? 2);

const server = await startTestServer();
afterAll(() => server.stop());

test(`${KILLS} kills under load lose no acknowledged mark, message or vote, and XP equals its ledger`, async () => {
  const members = await Promise.all(Array.from({ length: KILLS * 3 }, () => server.signUp()));
  const poll = await server.api.getWeeklyPoll();
  const acknowledged = { marks: new Map(), messages: [], voters: [] };

  async function write(url, { id, token }) {
    const [api, socket] = [createApiClient({ baseUrl: url, getToken: () => token }), await openTestSocket(url, token)];
    await api.vote({ params: poll, body: { optionId: poll.options[0].id } });
    acknowledged.voters.push(id);
    for (let episode = 1; ; episode++) {
      await api.markEpisode({ params: { animeId: TITLES.onePiece, episode } });
      acknowledged.marks.set(id, episode);
      acknowledged.messages.push((await say(socket, `Episódio ${episode}`)).id);
    }
  }

  await server.restart(async () => {
    for (let kill = 0; kill < KILLS; kill++) {
      const running = await startProcess(server.env);
      const writers = members.slice(kill * 3, kill * 3 + 3);
      for (const member of writers) write(running.url, member).catch(() => {});
      await expect
        .poll(() => writers.every(({ id }) => acknowledged.marks.get(id) > 3), { timeout: 30_000 })
        .toBe(true);
      await setTimeout((kill * 37) % 200);
      await running.end('SIGKILL');
    }
  });

  const { db } = server.context;
  const idsOf = async (table, column) =>
    (await db.selectFrom(table).select(column).execute()).map((row) => row[column]);
  expect(await idsOf('chatMessages', 'id')).toEqual(expect.arrayContaining(acknowledged.messages));
  expect((await idsOf('votes', 'userId')).sort()).toEqual(acknowledged.voters.sort());
  const awards = await db.selectFrom('xpAwards').select(['userId', 'points']).execute();
  for (const { id, api } of members) {
    const [{ episodesWatched }] = (await api.getList()).items;
    const ledger = awards.filter(({ userId }) => userId === id).reduce((sum, { points }) => sum + points, 0);
    expect(episodesWatched).toBeGreaterThanOrEqual(acknowledged.marks.get(id));
    expect((await api.getMe()).xp).toBe(ledger);
    expect(ledger).toBeGreaterThanOrEqual(episodesWatched);
  }
}, 600_000);

test('metrics are on their own port only, and an interrupt stops the server cleanly', async () => {
  const METRICS_PORT = String(await getPort({ host: '127.0.0.1' }));
  const running = await startProcess({ ...server.env, METRICS_PORT });
  await fetch(`${running.url}/health`);
  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('http_request_duration_seconds_count{method="GET",route="/health",status="200"} 1');
  expect(await (await fetch(`${running.url}/metrics`)).text()).not.toContain('http_request_duration');
  expect(await running.end('SIGINT')).toBe(0);
}, 60_000);

test.runIf(process.env.TEST_POSTGRES_URL)(
  'two processes on one PostgreSQL share a chat, and one outlives the other',
  async () => {
    const [ana, bia, other] = [await server.signUp(), await server.signUp(), await startProcess(server.env)];
    const [here, there] = [await ana.connect(), await openTestSocket(other.url, bia.token)];
    const heard = [];
    here.socket.on('message', (frame) => heard.push(String(frame)));
    await say(there, 'Do outro processo');
    await expect.poll(() => heard.join(), { timeout: 10_000 }).toContain('Do outro processo');
    await other.end('SIGKILL');
    await say(await bia.connect(), 'Mudei de processo');
    await expect.poll(() => heard.join(), { timeout: 10_000 }).toContain('Mudei de processo');
  },
  60_000,
);
