import { DAY } from '@anime/domain/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, TITLES } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const search = async (query) => (await server.api.searchCatalog({ query })).items;

test.each([
  ['CAVALEIROS DO ZODIACO', 1254],
  ['cdz', 1254],
  ['steins gate', 9253],
  ['onepiece', 21],
  ['one', 21],
  ['shippūden', 1735],
  ['naruto', 20],
  ['sosou no friren', 52991],
  ['葬送のフリーレン', 52991],
  ['ataque dos titãs', 16498],
  ['attack on titan 2a temporada', 25777],
  ['gintama 2015', 28977],
  ['fmab', 5114],
  ['hai kyuu', 20583],
  ['death note anime', 1535],
])('"%s" finds %i first', async (q, id) => {
  expect((await search({ q }))[0].mal_id).toBe(id);
});

test('filters and sorting need no query, and pages join without a gap', async () => {
  const query = { genre: 'fantasy', year: 2023, season: 'fall', format: 'tv', status: 'finished', sort: 'score' };
  const all = await search({ ...query, limit: 6 });
  const first = await server.api.searchCatalog({ query: { ...query, limit: 3 } });
  expect([...first.items, ...(await search({ ...query, limit: 3, cursor: first.nextCursor }))]).toEqual(all);
  expect(all[0].mal_id).toBe(TITLES.frieren);
  expect(all.filter((anime) => anime.year === 2023 && anime.genres.includes('fantasy'))).toHaveLength(6);
});

test('a studio and a voice open their titles', async () => {
  expect((await search({ studio: 'MADHOUSE', voice: 'atsumi tanezaki' })).map((anime) => anime.mal_id)).toContain(
    TITLES.frieren,
  );
});

test.each(['q=a', `q=${'a'.repeat(201)}`, 'genre=hentai', 'year=20', 'limit=101', 'cursor=-1'])(
  'search?%s is refused by name',
  async (query) => {
    const { status, body } = await server.request('GET', `/catalog/search?${query}`);
    expect([status, Object.keys(body.fields)]).toEqual([400, [query.split('=')[0]]]);
  },
);

test('the detail has the franchise in order', async () => {
  const { franchise } = await server.api.getAnime({ params: { animeId: 35760 } });
  expect(franchise.map((anime) => anime.mal_id).slice(0, 4)).toEqual([16498, 25777, 35760, 38524]);
});

test('a few votes do not move the Top 100, and many do, the next day', async () => {
  const top = async () => (await server.api.getTop({ query: { limit: 100 } })).items.map((anime) => anime.mal_id);
  const before = await top();
  async function afterVotes(count) {
    await server.context.db.deleteFrom('animeScores').execute();
    await server.context.db.insertInto('animeScores').values({ animeId: before[0], count, sum: count }).execute();
    server.clock.advance(2 * DAY);
    await server.settle();
    return top();
  }
  expect(before).toHaveLength(100);
  expect(await afterVotes(10)).toEqual(before);
  expect(await afterVotes(200)).not.toContain(before[0]);
});

test('without a sync the schedule holds only long-running series, and says how old its data is', async () => {
  server.clock.set('2027-01-06T12:00Z');
  const { items, knownAt } = await server.api.getSchedule();
  expect(items.map((slot) => slot.mal_id)).toContain(235);
  expect(items.filter((slot) => slot.year >= 2025 || slot.episode !== null)).toEqual([]);
  expect(new Date(knownAt).toISOString()).toMatch(/^2026-04/);
  expect((await server.request('GET', '/catalog/schedule?tz=Marte')).body.fields).toHaveProperty('tz');
});

test('staff add a title, with only licensed links, and put it on the schedule', async () => {
  const { api } = await server.signUp({ role: 'editor' });
  const correct = (body) => api.correctAnime({ params: { animeId: 90001 }, body });
  await expect(correct({ episodes: 12 })).rejects.toMatchObject({ code: 'titleNeeded' });
  await expect(correct({ title: 'X', watchLinks: ['https://netflix.com.pirata.test/1'] })).rejects.toMatchObject({
    status: 400,
  });
  await correct({ title: 'Exemplo Kaze', watchLinks: ['https://www.netflix.com/title/1'] });
  await correct({ anchors: [{ episode: 5, airsAt: server.context.now() + DAY }] });
  expect((await server.api.getSchedule()).items.find((slot) => slot.mal_id === 90001)).toMatchObject({
    title: 'Exemplo Kaze',
    episode: 5,
    estimated: false,
  });
});
