import { ACHIEVEMENTS } from '@anime/domain/guild';
import { DAY, MINUTE } from '@anime/domain/time';
import { afterAll, expect, test } from 'vitest';
import { malFile, malRow, reviewOf, startTestServer, tierListOf, TITLES, votingListOf } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const [ana, bia, caio] = [await server.signUp(), await server.signUp({ role: 'editor' }), await server.signUp()];
await caio.api.follow({ params: bia });

async function mark({ api }, animeId, episode) {
  server.clock.advance(MINUTE);
  await api.markEpisode({ params: { animeId, episode } });
}
async function readAll(read, following) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await read({ query: { limit: 1, cursor, following } });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

test('the watching feed has one item per member and anime, for 24 hours, and narrows to the followed', async () => {
  await mark(ana, TITLES.frieren, 1);
  await mark(bia, TITLES.frieren, 1);
  await mark(ana, TITLES.frieren, 2);
  expect(await readAll(server.api.getWatchingFeed)).toMatchObject([
    { username: ana.username, episode: 2, title: 'Frieren e a Jornada para o Além' },
    { username: bia.username },
  ]);
  expect(await readAll(caio.api.getWatchingFeed, true)).toMatchObject([{ username: bia.username }]);
  server.clock.advance(DAY);
  expect(await readAll(server.api.getWatchingFeed)).toEqual([]);
});

test('the community feed merges three kinds in the order of publication', async () => {
  const draft = await ana.api.createTierList({ body: tierListOf({ state: 'draft' }) });
  await ana.api.putReview({ params: { animeId: TITLES.frieren }, body: reviewOf() });
  await bia.api.createVotingList({ body: votingListOf() });
  await ana.api.putTierList({ params: draft, body: tierListOf() });
  expect((await readAll(server.api.getCommunityFeed)).map(({ kind }) => kind)).toEqual(['tierlist', 'poll', 'review']);
  expect(await readAll(caio.api.getCommunityFeed, true)).toMatchObject([{ title: 'Melhor abertura' }]);
});

test('an import makes no feed item and unlocks nothing, while a mark does', async () => {
  const dani = await server.signUp();
  await dani.api.confirmImport({
    params: await dani.api.importFromFile({ body: Buffer.from(malFile([malRow(20, 'Completed', { my_score: 9 })])) }),
  });
  await server.settle();
  const unlocked = async () =>
    (await server.api.getAchievements({ params: dani })).items
      .filter((item) => item.unlockedAt)
      .map(({ code }) => code);
  expect([await unlocked(), await readAll(server.api.getWatchingFeed)]).toEqual([[], []]);
  await mark(dani, TITLES.frieren, 1);
  await server.settle();
  expect(await unlocked()).toEqual(['episodes-1']);
  expect(ACHIEVEMENTS.length).toBeGreaterThanOrEqual(24);
  expect((await dani.api.getAchievements({ params: dani })).items[1].progress).toBe(1);
  expect((await dani.api.getXpHistory()).items).toMatchObject([{ kind: 'episode', points: 1 }]);
  expect(await ana.api.getProfile({ params: dani })).toMatchObject({
    activity: { xp: 1, completed: 1, episodes: 221, inCommon: { count: 1 } },
  });
  expect((await ana.api.findMembers({ query: { q: dani.username.toUpperCase() } })).items).toMatchObject([
    { id: dani.id },
  ]);
});
