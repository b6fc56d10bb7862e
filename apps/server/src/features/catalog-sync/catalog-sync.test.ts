import { DAY } from '@anime/domain/time';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import {
  offlineEntry,
  offlineFile,
  sourcesAt,
  startFakeService,
  startTestServer,
  TITLES,
} from '../../testing/index.ts';
import { exportFacts } from './commands.ts';
import { syncCatalog } from './service.ts';

const [NEW, ADULT] = [90001, 90099];
const entries = [
  ...Array.from({ length: 20 }, (_, n) => offlineEntry(NEW + n)),
  offlineEntry(ADULT, { tags: ['hentai'] }),
  offlineEntry(TITLES.frieren, { title: 'Outro Nome', status: 'FINISHED', episodes: 28, score: { median: 9.27 } }),
  offlineEntry(TITLES.onePiece, { episodes: 1150 }),
];
const bangumiItem = (id) => ({
  title: '例',
  titleTranslate: {},
  type: 'tv',
  officialSite: '',
  begin: '2027-01-05T16:59:00.000Z',
  end: '',
  broadcast: 'R/2027-01-05T16:59:00.000Z/P7D',
  sites: [
    { site: 'mal', id: String(id) },
    { site: 'tmdb', id: 'tv/7' },
    { site: 'crunchyroll', id: 'X1' },
    { site: 'dmhy', id: 'x' },
  ],
});
const siteMeta = {
  crunchyroll: { urlTemplate: 'https://www.crunchyroll.com/series/{{id}}/' },
  dmhy: { urlTemplate: 'https://downloads.test/{{id}}' },
};
const bodies = {
  offline: offlineFile(entries),
  bangumi: { siteMeta, items: [bangumiItem(NEW), bangumiItem(ADULT)] },
  dubs: { dubbed: [NEW, 777777] },
  ann: `<ann><anime><info type="Opening Theme">#1: "Vento" (風) by Banda Exemplo (eps 1-12)</info>
    <cast lang="JA"><role>Kaze</role><person>Voz A</person></cast><cast lang="EN"><role>Kaze</role><person>Voz B</person></cast>
    <cast lang="PT"><role>Kaze</role><person>Voz C</person></cast></anime></ann>`,
  tmdb: { name: 'Vento de Exemplo', overview: 'Uma sinopse.' },
};
const healthy = ({ url }) => ({ body: bodies[url.split(/[/?]/)[1]] });

const sources = await startFakeService(healthy);
const server = await startTestServer(sourcesAt(sources.url));
server.clock.set('2027-01-11T12:00Z');
await server.settle();
afterAll(() => server.stop().then(sources.stop));

const stored = (id) => server.context.catalog.get(id);
const sync = (signal = new AbortController().signal) => syncCatalog(server.context, signal);

test('the daily job brings new titles to search and the schedule, without adult titles or download links', async () => {
  expect((await server.api.searchCatalog({ query: { q: 'exemplo kase', dubbed: true } })).items).toMatchObject([
    { mal_id: NEW, episodes: 12, genres: ['slice-of-life'], watchLinks: [{ name: 'Crunchyroll' }] },
  ]);
  const { items } = await server.api.getSchedule({ query: { day: 'tuesday' } });
  expect(items.find((slot) => slot.mal_id === NEW)).toMatchObject({
    airsAt: Date.parse('2027-01-12T16:59Z'),
    episode: 2,
  });
  expect([stored(ADULT), stored(777777)]).toEqual([undefined, undefined]);
});

test('written text beats synced text, synced figures beat approximate ones, and an open-ended series has no total', () => {
  expect(stored(TITLES.frieren)).toMatchObject({
    title: 'Sousou no Frieren',
    score: 9.27,
    origins: { synopsis: 'written', score: 'anime-offline-database' },
  });
  expect(stored(TITLES.onePiece).episodes).toBeNull();
});

test('an unchanged download writes nothing', async () => {
  expect((await sync()).map(({ changed }) => changed)).toEqual([0, 0, 0]);
});

test.each([
  ['a 429', () => ({ status: 429 })],
  ['a page of HTML', () => ({ body: '<html>\n<body>Erro</body>' })],
  [
    'a cut-off file',
    ({ url }) => ({
      body: (url === '/offline' ? bodies.offline.replaceAll('Kaze', 'X') : '{"dubbed":[1,2,3,4,5,6,7,8,9]}').slice(
        0,
        -9,
      ),
    }),
  ],
  [
    'a shrunken file',
    ({ url }) => ({
      body: url === '/offline' ? offlineFile([offlineEntry(NEW, { title: 'X' })]) : { siteMeta, items: [], dubbed: [] },
    }),
  ],
  [
    'a dropped connection',
    (_, response) =>
      void response
        .writeHead(200, { 'content-length': '99999' })
        .write(`${bodies.offline.replaceAll('Kaze', 'X')}\n`, () => response.destroy()),
  ],
])('%s keeps the last good catalog', async (_, answer) => {
  const { version } = server.context.catalog;
  sources.answer = answer;
  expect(await sync()).toEqual(Array(3).fill({ source: expect.any(String), failure: expect.any(String) }));
  sources.answer = healthy;
  await server.context.catalog.refresh();
  expect(server.context.catalog.version).toBe(version);
});

test('a source that stalls mid-file is given up when its time ends', async () => {
  sources.answer = (_, response) => void response.write('{}\n');
  await expect(sync(AbortSignal.timeout(200))).rejects.toThrow(/timeout/);
  sources.answer = healthy;
});

test('opening a title answers at once, then fills it in, and asks only once', async () => {
  const open = () => server.api.getAnime({ params: { animeId: NEW } });
  expect((await open()).cast).toEqual([]);
  await server.settle();
  expect(await open()).toMatchObject({
    cast: [{ character: 'Kaze', voice: 'Voz A', voicePt: 'Voz C' }],
    soundtrack: [{ type: 'opening', title: 'Vento', artist: 'Banda Exemplo' }],
    synopsis: 'Uma sinopse.',
  });
  await server.settle();
  expect(sources.calls.filter(({ url }) => url.startsWith('/ann'))).toHaveLength(1);
});

test('staff beat every source, across syncs and restarts, and a device fetches only the changed title', async () => {
  const [editor, ana] = [await server.signUp({ role: 'editor' }), await server.signUp()];
  for (const animeId of [NEW + 1, NEW + 2]) await ana.api.markEpisode({ params: { animeId, episode: 12 } });
  const pull = (since) => ana.api.syncList({ body: { deviceId: randomUUID(), sentAt: 0, since, edits: [] } });
  const { cursor } = await pull(null);
  await editor.api.correctAnime({ params: { animeId: NEW + 1 }, body: { episodes: 10, titlePt: 'Brisa Corrigida' } });
  await sync();
  expect(await pull(cursor)).toMatchObject({
    xp: 2,
    entries: [{ anime: { episodes: 10 }, entry: { watched: [[12, 12]] } }],
  });
  await server.restart();
  await server.context.catalog.refresh();
  expect((await server.api.searchCatalog({ query: { q: 'brisa corrigida' } })).items[0]).toMatchObject({
    mal_id: NEW + 1,
    episodes: 10,
  });
});

test('the export has the notices and nothing of ANN or TMDB, whose text also expires', async () => {
  const folder = join(server.context.settings.DATA_DIR, 'export');
  await exportFacts(server.context, folder);
  const exported = readdirSync(folder)
    .map((file) => readFileSync(join(folder, file), 'utf8'))
    .join();
  expect(exported).toMatch(/Open Database License[^]*Brisa Corrigida/);
  expect(exported).not.toMatch(/Voz A|Uma sinopse/);
  server.clock.advance(180 * DAY);
  await server.settle();
  expect(stored(NEW).synopsis).toBeNull();
});
