import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import {
  anilistEntry as entry,
  malFile,
  malRow,
  startFakeAnilist,
  startTestServer,
  TITLES,
  UNKNOWN_ANIME,
} from '../../testing/index.ts';

const anilist = await startFakeAnilist({
  vazio: [],
  tres: [
    [entry(TITLES.frieren, 'CURRENT', { score: 80 }), entry(TITLES.onePiece, 'CURRENT'), entry(null, 'COMPLETED')],
  ],
  grupos: [
    [entry(1, 'PLANNING')],
    [entry(1, 'PLANNING'), entry(20, 'CURRENT', { private: true, progress: null })],
    null,
  ],
});
const server = await startTestServer({ ANILIST_URL: anilist.url });
afterAll(() => server.stop().then(anilist.stop));

async function confirm({ api }, { id }, includeAll) {
  await api.confirmImport({ params: { id }, body: { includeAll } });
  await server.settle();
  return api.getImport({ params: { id } });
}
const fromAnilist = async (member, userName) =>
  confirm(member, await member.api.importFromAnilist({ body: { userName } }));
const fromFile = async (member, file, all) =>
  confirm(member, await member.api.importFromFile({ body: Buffer.from(file) }), all);
const listOf = async ({ api }) => (await api.getList()).items;

test('an entry without an id is unmatched and named; scores of 0 and 80 are none and 8; there is no XP', async () => {
  const ana = await server.signUp();
  const job = await fromAnilist(ana, ' https://anilist.co/user/tres/animelist ');
  expect(job).toMatchObject({
    state: 'done',
    imported: 2,
    skipped: 0,
    unmatched: 1,
    preview: { watching: 2, completed: 1 },
  });
  expect((await ana.api.getReceipt({ params: job })).items).toMatchObject([
    { title: 'Título null', outcome: 'unmatched' },
  ]);
  expect(await listOf(ana)).toMatchObject([
    { status: 'watching', episodesWatched: 1, episodes: null, score: null },
    { score: 8 },
  ]);
  expect([
    (await ana.api.getMe()).xp,
    (await server.api.getAnime({ params: { animeId: TITLES.frieren } })).members.average,
  ]).toEqual([0, 8]);
  expect(await fromAnilist(ana, 'tres')).toMatchObject({ imported: 0, skipped: 2, unmatched: 1 });
});

test('custom lists add each entry once, privacy is kept, and an empty list is a success', async () => {
  const ana = await server.signUp();
  expect(await fromAnilist(ana, 'vazio')).toMatchObject({ state: 'done', total: 0 });
  expect(await fromAnilist(ana, 'grupos')).toMatchObject({ imported: 2, total: 2 });
  expect((await listOf(ana)).map((item) => item.private)).toEqual([false, true]);
});

test.each([
  ['privado', undefined, 'listNotFound'],
  ['ninguem', undefined, 'listNotFound'],
  ['x', { status: 404, body: '<html>Not Found</html>' }, 'anilistDown'],
  ['x', { body: { data: { MediaListCollection: null }, errors: [{ message: 'Internal' }] } }, 'anilistDown'],
  ['x', { status: 502, body: '' }, 'anilistDown'],
  ['x', { status: 403, body: '' }, 'anilistClosed'],
  ['x', { status: 429, headers: { 'retry-after': '30' }, body: '' }, 'anilistBusy'],
])('%s with %j is %s, and writes nothing', async (userName, reply, code) => {
  const [ana, usual] = [await server.signUp(), anilist.answer];
  if (reply) anilist.answer = () => reply;
  await expect(ana.api.importFromAnilist({ body: { userName } })).rejects.toMatchObject({ code });
  anilist.answer = usual;
  expect(await server.context.db.selectFrom('imports').selectAll().where('userId', '=', ana.id).execute()).toEqual([]);
});

test('after a 429, AniList is left alone for as long as it asked', async () => {
  const [ana, calls] = [await server.signUp(), anilist.calls.length];
  await expect(fromAnilist(ana, 'vazio')).rejects.toMatchObject({ code: 'anilistBusy' });
  expect(anilist.calls).toHaveLength(calls);
  server.clock.advance(31_000);
  expect((await fromAnilist(ana, 'vazio')).state).toBe('done');
});

const quirky = malFile([
  malRow(1, '2', {
    my_score: '8,0',
    my_start_date: '2020-03-00',
    my_finish_date: '2021-00-00',
    my_comments: 'a\u0008b',
  }),
  malRow(20, 'On Hold'),
  malRow(20, 'On Hold'),
  malRow('', ' plan to watch '),
  malRow(UNKNOWN_ANIME, 'Dropped', { series_title: '<![CDATA[Ação & <b>]]>', series_episodes: 3 }),
]);

test.each([
  ['plain', quirky],
  ['gzipped', gzipSync(quirky)],
  ['with a BOM, a blank line and CRLF', `\ufeff\n${quirky}`.replaceAll('\n', '\r\n')],
  ['with invalid UTF-8', Buffer.from(quirky.replace('a\u0008b', 'é'), 'latin1')],
])('a file that is %s gives the same counts', async (_, file) => {
  expect(await fromFile(await server.signUp(), file)).toMatchObject({ imported: 1, skipped: 2, unmatched: 1 });
});

test('an export brings the same list to a new account, and a title outside the catalog is seen by its owner alone', async () => {
  const [ana, bia] = [await server.signUp(), await server.signUp()];
  await fromFile(ana, quirky, true);
  await ana.api.putEntry({ params: { animeId: 19 }, body: { private: true, score: 3 } });
  await ana.api.markEpisode({ params: { animeId: UNKNOWN_ANIME, episode: 2 } });
  await fromFile(bia, await ana.api.exportList(), true);
  const timeless = async (member) => (await listOf(member)).map(({ updatedAt, ...item }) => item);
  expect(await timeless(bia)).toEqual(await timeless(ana));
  expect(await timeless(bia)).toMatchObject([
    { score: 8, startedAt: '2020-03', finishedAt: '2021' },
    { private: true },
    { status: 'paused' },
    { title: 'Ação & <b>' },
  ]);
  expect([(await ana.api.getMe()).xp, (await bia.api.getList({ query: { userId: ana.id } })).items.length]).toEqual([
    0, 2,
  ]);
});

test.each([
  ['mangaList', quirky.replace('type>1', 'type>2')],
  ['notAList', '{"lista": []}'],
  ['notAList', '<html><body>Entrar</body></html>'],
  ['notAList', ''],
  ['fileCutOff', quirky.slice(0, 400)],
  ['fileCutOff', gzipSync(quirky).subarray(0, 100)],
  ['fileMalformed', malFile([malRow(1, 'Watching', { my_start_date: '03/04/2020' })])],
  ['fileTooLarge', gzipSync(Buffer.alloc(31 * 1024 * 1024, ' '))],
  ['tooManyRows', `<myanimelist>${'<anime/>'.repeat(30_001)}</myanimelist>`],
  ['fileTooDeep', `<myanimelist>${'<a>'.repeat(100_000)}`],
  ['fileHasEntities', '<!DOCTYPE x [<!ENTITY a "aaaa">]><myanimelist>&a;</myanimelist>'],
])('a file is refused as %s (%#)', async (code, file) => {
  const { status, body } = await server.request('POST', '/imports/file', {
    ...(await server.signUp()),
    body: Buffer.from(file),
  });
  expect([status < 500, body.code]).toEqual([true, code]);
});

test('6,700 entries finish once each, across a restart and a repeated confirmation', async () => {
  const ana = await server.signUp();
  const params = await ana.api.importFromFile({
    body: Buffer.from(malFile(Array.from({ length: 6700 }, (_, n) => malRow(100_000 + n)))),
  });
  const firstChunk = new Promise((resolve) =>
    server.context.bus.subscribe('listChanged', () => resolve(server.context.jobs.stop())),
  );
  await ana.api.confirmImport({ params });
  await firstChunk;
  expect(await ana.api.getImport({ params })).toMatchObject({ state: 'running', imported: 500 });
  await server.restart();
  expect(await confirm(ana, params)).toMatchObject({ state: 'done', imported: 6700, skipped: 0 });
  expect(await listOf(ana)).toHaveLength(6700);
});

test('an older unsent edit beats the import, and undoing keeps what was edited and leaves no tombstone', async () => {
  const [ana, bia] = [await server.signUp(), await server.signUp()];
  const job = await fromFile(ana, malFile([1, 19, 20].map((id) => malRow(id, 'Watching', { my_score: 9 }))));
  const sendOld = (animeId) =>
    ana.api.syncList({
      body: {
        deviceId: randomUUID(),
        sentAt: Date.now(),
        edits: [{ seq: 1, animeId, at: 1, date: '2020-01-01', baseRev: 0, change: { type: 'set', score: 2 } }],
      },
    });
  await sendOld(1);
  await expect(bia.api.undoImport({ params: job })).rejects.toMatchObject({ status: 404 });
  expect((await ana.api.undoImport({ params: job })).state).toBe('undone');
  await sendOld(19);
  expect(await listOf(ana)).toMatchObject([
    { animeId: 1, score: 2, episodesWatched: 1 },
    { animeId: 19, score: 2, episodesWatched: 0 },
  ]);
});
