import { HOUR } from '@anime/domain/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const titles = async (query) => (await server.api.listArticles({ query })).items.map(({ title }) => title);

test('a new install has six articles, marked as model-written, in pages', async () => {
  const first = await server.api.listArticles({ query: { limit: 5 } });
  expect(first.items.map(({ modelWritten, author }) => [modelWritten, author])).toEqual(Array(5).fill([true, null]));
  expect(await titles({ cursor: first.nextCursor })).toHaveLength(1);
});

test('a scheduled article appears at its time, and goes when unpublished', async () => {
  const { api } = await server.signUp({ role: 'editor' });
  const body = { title: 'Estreias', body: 'Texto', category: 'news', animeIds: [1] };
  const params = await api.createArticle({ body: { ...body, publishedAt: server.context.now() + HOUR } });
  expect([await titles({ category: 'news' }), (await api.listUnpublishedArticles()).items.length]).toEqual([[], 1]);
  server.clock.advance(HOUR);
  expect(await server.api.getArticle({ params })).toMatchObject({
    anime: [{ title: 'Cowboy Bebop' }],
    modelWritten: false,
  });
  await api.editArticle({ params, body });
  await expect(server.api.getArticle({ params })).rejects.toMatchObject({ status: 404 });
});
