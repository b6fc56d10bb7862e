import { afterAll, expect, test } from 'vitest';
import { startTestServer, tierListOf, TITLES } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const target = { targetType: 'anime', targetId: String(TITLES.frieren) };

test('comments are paged, and edited and deleted by their author alone; a reply outlives what it quotes', async () => {
  const [ana, bia] = [await server.signUp(), await server.signUp()];
  const first = await ana.api.addComment({ body: { ...target, body: 'primeiro' } });
  await bia.api.addComment({ body: { ...target, body: 'resposta', replyTo: first.id } });
  await expect(bia.api.editComment({ params: first, body: { body: 'x' } })).rejects.toMatchObject({ status: 404 });
  await expect(bia.api.deleteComment({ params: first })).rejects.toMatchObject({ status: 404 });
  await ana.api.editComment({ params: first, body: { body: 'editado' } });

  const page = await server.api.listComments({ query: { ...target, limit: 1 } });
  expect(page.items).toMatchObject([{ body: 'resposta', replyTo: { excerpt: 'editado' } }]);
  expect(await server.api.listComments({ query: { ...target, cursor: page.nextCursor } })).toMatchObject({
    items: [{ id: first.id }],
    nextCursor: null,
  });
  await ana.api.deleteComment({ params: first });
  expect((await server.api.listComments({ query: target })).items).toMatchObject([
    { replyTo: { excerpt: null, username: null } },
  ]);

  await server.settle();
  const { items } = await ana.api.listNotifications();
  expect(items.map(({ kind }) => kind)).toContain('reply');
  expect(await ana.api.countUnread()).toEqual({ count: items.length });
  await ana.api.markRead({ body: { upTo: items[0].id } });
  expect(await ana.api.countUnread()).toEqual({ count: 0 });
});

test('a draft takes no comments', async () => {
  const ana = await server.signUp();
  const { id } = await ana.api.createTierList({ body: tierListOf({ state: 'draft' }) });
  await expect(
    ana.api.addComment({ body: { targetType: 'tierlist', targetId: id, body: 'oi' } }),
  ).rejects.toMatchObject({ status: 404 });
});
