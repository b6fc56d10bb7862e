import { DAY, MINUTE } from '@anime/domain/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, TITLES } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function complete({ api }, animeId) {
  server.clock.advance(MINUTE);
  await api.putEntry({ params: { animeId }, body: { status: 'completed' } });
}
async function board(period) {
  const rows = [];
  for (let cursor; cursor !== null;) {
    const page = await server.api.getRanking({ query: { period, limit: 1, cursor } });
    rows.push(...page.items.map(({ position, author, points }) => `${position} ${author.username} ${points}`));
    cursor = page.nextCursor;
  }
  return rows;
}

test('the ranking caps days, breaks ties by who was first, rolls its windows and leaves out the private', async () => {
  server.clock.freeze('2027-01-10T22:00-03:00');
  const [ana, bia, caio, minor] = await Promise.all(
    ['ana', 'bia', 'caio', 'menor'].map((username) => server.signUp({ username, adult: username !== 'menor' })),
  );
  for (const member of [caio, bia, minor]) await complete(member, TITLES.onePunchMan);
  await complete(ana, 1735);
  expect(await board('week')).toEqual(['1 ana 300', '2 caio 32', '3 bia 32']);
  expect((await board('all'))[0]).toBe('1 ana 520');
  expect([(await bia.api.getRanking()).me, (await minor.api.getRanking()).me]).toEqual([
    { position: 3, points: 32 },
    null,
  ]);

  server.clock.advance(DAY);
  await caio.api.removeEntry({ params: { animeId: TITLES.onePunchMan } });
  await complete(caio, TITLES.onePunchMan);
  await complete(bia, TITLES.frieren);
  await ana.api.updateMe({ body: { publicActivity: false } });
  expect([await board('week'), await board('month')]).toEqual([['1 bia 48'], ['1 bia 80', '2 caio 32']]);
  server.clock.advance(29 * DAY);
  expect(await board('month')).toEqual(['1 bia 48']);
});
