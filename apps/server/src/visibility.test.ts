// Generated from the contract: every read that a member can make, with every id, must lack what is not theirs to see.
import { fillPath, pagePaths, routes } from '@anime/contract';
import { afterAll, expect, test } from 'vitest';
import { markByDevice, publishEverything, reviewOf, startTestServer, tierListOf, TITLES } from './testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
// Stopped, so that a deletion is seen before its job has erased anything.
await server.context.jobs.stop();
const moderator = await server.signUp({ role: 'moderator' });
const reads = Object.values(routes).filter(
  ({ method, access, path }) =>
    method === 'GET' && !/staff|moderator/.test(access) && !/^\/(catalog|me\/blocks|me\/export|sitemap)/.test(path),
);

async function readEverything(ids, token) {
  const query = `?userId=${ids.profile}&q=autor&targetType=anime&targetId=${TITLES.frieren}`;
  const paths = new Set(
    reads.flatMap((route) => Object.values(ids).map((id) => fillPath(route, { id, animeId: TITLES.frieren }) + query)),
  );
  const replies = await Promise.all([...paths].map((path) => server.request('GET', path, { token })));
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  const previews = ['review', 'tierlist', 'article'].map((kind) =>
    server.context.previews.get(pagePaths[kind]('').replaceAll('/', ''))(ids[kind]),
  );
  const open = token
    ? []
    : [
        await Promise.all(previews),
        await server.api.getSitemap(),
        (await fetch(`${server.url}/media/${ids.image}`)).ok && `served ${ids.image}`,
      ];
  return JSON.stringify([replies, open]);
}

let count = 0;
async function setUp(options) {
  const [author, reader, text] = [
    await server.signUp({ role: 'editor', username: `autor${++count}x`, ...options }),
    await server.signUp(),
    `segredo${count}x`,
  ];
  return { author, reader, text, ids: await publishEverything(author, text) };
}

test('hidden content of every kind is in no read', async () => {
  const { author, reader, text, ids } = await setUp();
  const traces = [
    text,
    author.username,
    `served ${ids.image}`,
    ids.review,
    ids.tierlist,
    ids.article,
    ids.poll,
    ids.chat,
    ids.comment,
  ];
  const found = async () => {
    const seen = (await readEverything(ids)) + (await readEverything(ids, reader.token));
    return traces.filter((trace) => seen.includes(trace));
  };
  expect(await found()).toEqual(traces);
  for (const [targetType, targetId] of Object.entries(ids)) {
    await reader.api.report({ body: { targetType, targetId, reason: 'abuse' } });
    await moderator.api.giveVerdict({ body: { targetType, targetId, action: 'hide', reason: 'Teste' } });
  }
  expect(await found()).toEqual([]);
});

test('drafts are in no read', async () => {
  const { author, reader, ids } = await setUp();
  await author.api.putReview({
    params: { animeId: TITLES.frieren },
    body: reviewOf({ state: 'draft', title: 'rascunho' }),
  });
  await author.api.putTierList({
    params: { id: ids.tierlist },
    body: tierListOf({ state: 'draft', title: 'rascunho' }),
  });
  await author.api.editArticle({
    params: { id: ids.article },
    body: { title: 'rascunho', body: 'x', category: 'news' },
  });
  expect((await readEverything(ids)) + (await readEverything(ids, reader.token))).not.toMatch(
    new RegExp(`rascunho|${ids.review}|${ids.tierlist}|${ids.article}`),
  );
});

test.each([
  ['a private entry', 1735, ({ api }, animeId) => api.putEntry({ params: { animeId }, body: { private: true } })],
  ['hidden activity', 2904, ({ api }) => api.updateMe({ body: { publicActivity: false } })],
])('%s is in no read', async (_, animeId, hide) => {
  const { author, reader, ids } = await setUp();
  await markByDevice(author, animeId);
  expect(await readEverything(ids, reader.token)).toContain(`"animeId":${animeId}`);
  await hide(author, animeId);
  expect((await readEverything(ids)) + (await readEverything(ids, reader.token))).not.toContain(`"animeId":${animeId}`);
  expect((await reader.api.getProfile({ params: author })).activity?.episodes ?? 0).toBe(0);
});

test.each(['blocked', 'blocking'])('a %s member is in no read but their articles', async (side) => {
  const { author, reader, ids } = await setUp();
  await author.api.follow({ params: reader });
  await author.api.deleteArticle({ params: { id: ids.article } });
  await (side === 'blocked' ? reader.api.block({ params: author }) : author.api.block({ params: reader }));
  expect(await readEverything(ids, reader.token)).not.toContain(author.username);
});

test('a deleted member is in no read, at once', async () => {
  const { author, reader, ids } = await setUp();
  await author.api.deleteMe({ body: { confirmation: ' excluir ' } });
  const seen = (await readEverything(ids)) + (await readEverything(ids, reader.token));
  expect(
    [author.username, author.id, ids.review, ids.tierlist, ids.comment, ids.image].filter((trace) =>
      seen.includes(trace),
    ),
  ).toEqual([]);
});

test('a minor is in no preview or sitemap', async () => {
  const { ids } = await setUp({ adult: false });
  expect([
    await server.context.previews.get('resenha')(ids.review),
    await server.context.previews.get('tier-list')(ids.tierlist),
  ]).toEqual([undefined, undefined]);
  expect(await server.api.getSitemap()).not.toMatch(new RegExp(`${ids.review}|${ids.tierlist}`));
});
