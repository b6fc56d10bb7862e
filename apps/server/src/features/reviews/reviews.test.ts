import { afterAll, expect, test } from 'vitest';
import { reviewOf, startTestServer, TITLES } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const params = { animeId: TITLES.frieren };
const put = ({ api }, changes) => api.putReview({ params, body: reviewOf(changes) });
const xpOf = async ({ api }) => (await api.getMe()).xp;

test("limits bind on publishing, and a draft's score waits for it", async () => {
  const ana = await server.signUp();
  await expect(put(ana, { body: 'a'.repeat(150) })).rejects.toMatchObject({
    fields: { body: 'Escreva pelo menos 200 caracteres.' },
  });
  const draft = await put(ana, { state: 'draft', body: 'curto' });
  await expect(server.api.getReview({ params: draft })).rejects.toMatchObject({ status: 404 });
  expect([(await ana.api.getList()).items, await xpOf(ana)]).toEqual([[], 0]);

  await put(ana);
  expect((await ana.api.getList()).items).toMatchObject([{ status: 'planned', score: 9 }]);
  await ana.api.putEntry({ params, body: { score: 4 } });
  expect((await server.api.getReview({ params: draft })).score).toBe(4);
});

test('XP is awarded once and reversed, however the review is edited, deleted, hidden and written again', async () => {
  const [ana, editor] = [await server.signUp(), await server.signUp({ role: 'editor' })];
  const remove = () => ana.api.deleteReview({ params });
  const judge = (action) => async () =>
    editor.api.giveVerdict({
      body: {
        targetType: 'review',
        targetId: (await ana.api.getOwnReview({ params })).review.id,
        action,
        reason: 'Teste',
      },
    });
  const steps = [
    [() => Promise.all([put(ana), put(ana), put(ana)]), 30],
    [() => put(ana, { title: 'Outro' }), 30],
    [() => put(ana, { state: 'draft', autosave: true }), 30],
    [() => put(ana, { state: 'draft' }), 0],
    [() => put(ana), 30],
    [remove, 0],
    [remove, 0],
    [() => put(ana), 30],
    [judge('hide'), 0],
    [() => put(ana), 0],
    [remove, 0],
    [async () => expect((await put(ana)).state).toBe('hidden'), 0],
    [judge('restore'), 30],
  ];
  const seen = [];
  for (const [step] of steps) seen.push(await step().then(() => xpOf(ana)));
  expect(seen).toEqual(steps.map(([, xp]) => xp));
});

test('fifty "útil" votes at once count and notify once', async () => {
  const [ana, bia] = [await server.signUp(), await server.signUp()];
  const review = await put(ana);
  await Promise.all(Array.from({ length: 50 }, () => bia.api.likeReview({ params: review })));
  expect(await bia.api.getReview({ params: review })).toMatchObject({ likes: 1, liked: true });
  expect((await ana.api.listNotifications()).items.filter(({ kind }) => kind === 'like')).toMatchObject([
    { actor: { id: bia.id }, read: false },
  ]);
  expect(await bia.api.unlikeReview({ params: review })).toEqual({ likes: 0, liked: false });
});
