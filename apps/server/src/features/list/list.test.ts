import { DAY } from '@anime/domain/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, TITLES, UNKNOWN_ANIME } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const animeId = TITLES.onePunchMan;
const episode = (n) => ({ params: { animeId, episode: n } });
const xpOf = async ({ api }) => (await api.getMe()).xp;
const awardsOf = ({ id }) => server.context.db.selectFrom('xpAwards').selectAll().where('userId', '=', id).execute();

test('marks move the status and the XP, both ways', async () => {
  const ana = await server.signUp();
  await ana.api.putEntry({ params: { animeId }, body: { status: 'planned' } });
  expect(await ana.api.markEpisode(episode(1))).toMatchObject({ status: 'watching', episodesWatched: 1, episodes: 12 });
  for (let n = 2; n <= 11; n++) await ana.api.markEpisode(episode(n));
  expect([(await ana.api.markEpisode(episode(12))).status, await xpOf(ana)]).toEqual(['completed', 32]);
  expect([(await ana.api.unmarkEpisode(episode(12))).status, await xpOf(ana)]).toEqual(['watching', 11]);
  await ana.api.removeEntry({ params: { animeId } });
  expect([await ana.api.getList(), await xpOf(ana)]).toEqual([{ items: [] }, 0]);
});

test('twenty concurrent marks of one episode award 1 XP, and twenty different ones all count', async () => {
  const ana = await server.signUp();
  await Promise.all(Array.from({ length: 20 }, () => ana.api.markEpisode(episode(3))));
  expect([await xpOf(ana), (await awardsOf(ana)).length]).toEqual([1, 1]);
  await Promise.all(
    Array.from({ length: 20 }, (_, n) => ana.api.markEpisode({ params: { animeId: TITLES.onePiece, episode: n + 1 } })),
  );
  expect(await xpOf(ana)).toBe(21);
});

test('a re-award keeps its first date', async () => {
  const ana = await server.signUp();
  await ana.api.putEntry({ params: { animeId }, body: { status: 'completed' } });
  const first = await awardsOf(ana);
  server.clock.advance(DAY);
  await ana.api.unmarkEpisode(episode(5));
  await ana.api.markEpisode(episode(5));
  expect(await awardsOf(ana)).toEqual(expect.arrayContaining(first));
  expect(await xpOf(ana)).toBe(32);
});

test.each([
  ['PUT', `/list/${animeId}/episodes/13`, undefined, 400, 'episode'],
  ['PUT', `/list/${animeId}/episodes/0`, undefined, 400, 'episode'],
  ['PUT', `/list/${animeId}/episodes/1.5`, undefined, 400, 'episode'],
  ['PUT', `/list/${TITLES.onePiece}/episodes/10000`, undefined, 400, 'episode'],
  ['PUT', `/list/${animeId}`, { score: 11 }, 400, 'score'],
  ['PUT', `/list/${animeId}`, { score: '8' }, 400, 'score'],
  ['PUT', `/list/${animeId}`, { status: 'vendo' }, 400, 'status'],
  ['PUT', `/list/${animeId}`, '{"score":', 400, 'body'],
  ['PUT', '/list/abc', {}, 400, 'animeId'],
  ['PUT', '/list/99999999999', {}, 400, 'animeId'],
  ['PUT', `/list/${UNKNOWN_ANIME}`, {}, 404, 'animeId'],
  ['DELETE', `/list/${animeId}`, undefined, 404, 'animeId'],
])('%s %s %j gets a field error and changes nothing', async (method, path, body, status, field) => {
  const ana = await server.signUp();
  const reply = await server.request(method, path, { token: ana.token, body });
  expect([reply.status, Object.keys(reply.body.fields)]).toEqual([status, [field]]);
  expect([await ana.api.getList(), await xpOf(ana)]).toEqual([{ items: [] }, 0]);
});

test('others see neither a private entry nor the list of a member who hides their activity', async () => {
  const [ana, bia] = [await server.signUp(), await server.signUp()];
  await ana.api.putEntry({ params: { animeId }, body: { private: true } });
  await ana.api.putEntry({ params: { animeId: TITLES.hunter }, body: {} });
  const seen = async () => (await bia.api.getList({ query: { userId: ana.id } })).items.map((item) => item.animeId);
  expect(await seen()).toEqual([TITLES.hunter]);
  await ana.api.updateMe({ body: { publicActivity: false } });
  expect([await seen(), (await ana.api.getList()).items.length]).toEqual([[], 2]);
});

test("the members' average follows scores, and leaves out private and removed entries", async () => {
  const params = { animeId: TITLES.frieren };
  const [ana, bia] = [await server.signUp(), await server.signUp()];
  const members = async () => (await server.api.getAnime({ params })).members;
  await ana.api.putEntry({ params, body: { score: 10 } });
  await bia.api.putEntry({ params, body: { score: 3 } });
  await bia.api.putEntry({ params, body: { score: 7 } });
  expect(await members()).toEqual({ average: 8.5, count: 2 });
  await ana.api.putEntry({ params, body: { private: true } });
  expect(await members()).toEqual({ average: 7, count: 1 });
  await bia.api.removeEntry({ params });
  expect(await members()).toEqual({ average: null, count: 0 });
});
