import { rebase } from '@anime/domain/list';
import { communityDate } from '@anime/domain/time';
import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, TITLES, UNKNOWN_ANIME } from '../../testing/index.ts';
import { renewListEpoch } from './queries.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { db } = server.context;

const animeId = TITLES.onePunchMan;
const mark = (from, to = from, watched = true) => ({ type: 'episodes', ranges: [[from, to]], watched });
const edit = (seq, change, more) => ({ seq, animeId, change, at: Date.now(), date: '2026-12-31', baseRev: 0, ...more });

function deviceOf({ api }) {
  const deviceId = randomUUID();
  let since = null;
  return async (...edits) => {
    const reply = await api.syncList({ body: { deviceId, sentAt: Date.now(), since, edits } });
    since = reply.cursor;
    return reply;
  };
}

test('a second device is hinted, and pulls only what changed', async () => {
  const ana = await server.signUp();
  const [phone, tablet, socket] = [deviceOf(ana), deviceOf(ana), await ana.connect()];
  const pushed = await phone(edit(1, mark(1, 12)));
  expect(await socket.next('onListChanged')).toMatchObject({ rev: pushed.cursor.rev });
  expect(await tablet()).toMatchObject({
    xp: 32,
    entries: [{ animeId, entry: { status: 'completed', finishedAt: '2026-12-31' } }],
  });
  expect((await tablet()).entries).toEqual([]);
  await ana.api.putEntry({ params: { animeId: TITLES.hunter }, body: {} });
  expect((await tablet()).entries.map((row) => row.animeId)).toEqual([TITLES.hunter]);
});

test('an edit sent again after its unmark changes nothing', async () => {
  const phone = deviceOf(await server.signUp());
  const first = edit(1, mark(2));
  await phone(first);
  await phone(edit(2, mark(2, 2, false)));
  expect(await phone(first)).toMatchObject({ xp: 0, appliedSeq: 2, entries: [{ entry: { watched: [] } }] });
});

test('an invalid edit is rejected alone, and again when its reply was lost', async () => {
  const phone = deviceOf(await server.signUp());
  const edits = [
    edit(1, mark(1)),
    edit(2, mark(13)),
    edit(3, { type: 'set', score: 0 }),
    edit(4, mark(1), { animeId: UNKNOWN_ANIME }),
    edit(5, mark(2)),
  ];
  for (const reply of [await phone(...edits), await phone(...edits)]) {
    expect([reply.xp, reply.appliedSeq]).toEqual([2, 5]);
    expect(reply.rejected).toEqual([
      { seq: 2, message: 'Este anime tem só 12 episódios.' },
      { seq: 3, message: 'A nota deve ser um número inteiro de 1 a 10.' },
      { seq: 4, message: 'Este anime não está no catálogo.' },
    ]);
  }
});

test('a long list arrives whole, over several pages', async () => {
  const ana = await server.signUp();
  const ids = server.context.catalog.search({}, 2500).map((anime) => anime.mal_id);
  const [phone, tablet] = [deviceOf(ana), deviceOf(ana)];
  const edits = ids.map((id, n) => edit(n + 1, { type: 'set' }, { animeId: id }));
  while (edits.length > 0) await phone(...edits.splice(0, 450));
  const pages = [await tablet(), await tablet()];
  expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, false]);
  expect(pages.flatMap(({ entries }) => entries.map((row) => row.animeId)).sort()).toEqual(ids.sort());
});

test('XP equals the live awards after any edits', async () => {
  const episode = fc.integer({ min: 1, max: 12 });
  const change = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.tuple(episode, episode, fc.boolean()).map(([a, b, on]) => mark(Math.min(a, b), Math.max(a, b), on)),
    },
    fc.constantFrom(
      { type: 'remove' },
      { type: 'restore' },
      { type: 'set', status: 'completed' },
      { type: 'set', status: 'paused' },
    ),
  );
  const ana = await server.signUp();
  const devices = [deviceOf(ana), deviceOf(ana)];
  for (const [n, next] of (await fc.sample(change, { seed: 2027, numRuns: 150 })).entries()) {
    const { xp, entries } = await devices[n % 2](edit(n + 1, next, { baseRev: n }));
    const { removed, status, watched } = entries[0].entry;
    const awards = await db.selectFrom('xpAwards').select('points').where('userId', '=', ana.id).execute();
    const episodes = watched.reduce((sum, [from, to]) => sum + to - from + 1, 0);
    expect(xp).toBe(awards.reduce((sum, { points }) => sum + points, 0));
    expect(xp).toBe(removed ? 0 : episodes + (status === 'completed' ? 20 : 0));
  }
});

test('marks newer than a restored backup come back from the device', async () => {
  const ana = await server.signUp();
  const phone = deviceOf(ana);
  await phone(edit(1, mark(1, 3)));
  const tables = { users: 'id', listEntries: 'userId', listDevices: 'userId', xpAwards: 'userId', sessions: 'userId' };
  const backup = [];
  for (const [table, owner] of Object.entries(tables))
    backup.push([table, await db.selectFrom(table).selectAll().where(owner, '=', ana.id).execute()]);
  const [confirmed] = (await phone(edit(2, mark(4, 7)), edit(3, { type: 'set', score: 9 }))).entries;

  await db.deleteFrom('users').where('id', '=', ana.id).execute();
  for (const [table, rows] of backup) await db.insertInto(table).values(rows).execute();
  await renewListEpoch(db);

  const { restoredRev, entries, xp } = await phone(edit(4, mark(8)));
  expect([restoredRev, xp]).toEqual([1, 3]);
  const { pending } = rebase({ ...confirmed, pending: [edit(4, mark(8))] }, entries[0], restoredRev, communityDate);
  const recovered = await phone(...pending.map((each, n) => ({ ...each, seq: 5 + n })));
  expect(recovered).toMatchObject({ restoredRev: null, xp: 8, entries: [{ entry: { watched: [[1, 8]], score: 9 } }] });
});
