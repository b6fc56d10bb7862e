import { borrowItem } from '@anime/domain/tier-lists';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { pictureOf, startTestServer, tierListOf } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const [ana, bia] = [await server.signUp(), await server.signUp()];

test("nobody reaches another's draft, and a queued autosave never unpublishes", async () => {
  const params = await ana.api.createTierList({ body: tierListOf({ state: 'draft', title: '' }) });
  for (const call of [
    bia.api.getTierList,
    bia.api.putTierList,
    bia.api.deleteTierList,
    bia.api.likeTierList,
    server.api.getTierListImage,
  ]) {
    await expect(call({ params, ...(call === bia.api.putTierList && { body: tierListOf() }) })).rejects.toMatchObject({
      status: 404,
    });
  }
  await ana.api.putTierList({ params, body: tierListOf({ tray: [{ label: 'Ainda não' }] }) });
  await ana.api.putTierList({ params, body: tierListOf({ state: 'draft', autosave: true }) });
  expect((await server.api.listTierLists({ query: { userId: ana.id } })).items).toMatchObject([
    { id: params.id, tray: [] },
  ]);
});

test.each([
  [{ title: ' ' }, /título/],
  [{ tiers: Array(11).fill({ label: 'S', items: [] }) }, /10 faixas/],
  [{ tray: Array(500).fill({ label: 'X' }) }, /500 itens/],
])('a list past its limits is refused (%#)', async (changes, message) => {
  await expect(ana.api.createTierList({ body: tierListOf(changes) })).rejects.toThrow(message);
});

test('fifty likes at once count once', async () => {
  const params = await ana.api.createTierList({ body: tierListOf() });
  await Promise.all(Array.from({ length: 50 }, () => bia.api.likeTierList({ params })));
  expect((await server.api.getTierList({ params })).likes).toBe(1);
});

test('a copy points at its source, and loses an item that is deleted there', async () => {
  const source = await ana.api.createTierList({ body: tierListOf({}, [{ label: 'Texto da Ana' }]) });
  const copy = await bia.api.createTierList({
    body: tierListOf({}, [borrowItem(source.id, source.tiers[0].items[0])]),
  });
  expect(copy.tiers[0].items[0].label).toBe('Texto da Ana');
  expect(JSON.stringify(await bia.api.exportMyData())).not.toContain('Texto da Ana');
  await ana.api.deleteTierList({ params: source });
  expect((await server.api.getTierList({ params: copy })).tiers[0].items[0].label).toBe('Item removido');
});

test('the picture draws accents and uploaded images', async () => {
  async function draw(title, imageUrl) {
    const { id } = await ana.api.createTierList({ body: tierListOf({ title }, [{ label: '<b>', imageUrl }]) });
    return sharp(await (await fetch(`${server.url}/tier-lists/${id}/image.png`)).bytes())
      .removeAlpha()
      .raw()
      .toBuffer();
  }
  const pictures = await Promise.all(['Acao', 'Ação', 'Açõo'].map((title) => draw(title)));
  expect(new Set(pictures.map((pixels) => pixels.toString('base64'))).size).toBe(3);
  const pixels = await draw('Foto', (await ana.api.uploadImage({ body: await pictureOf().png().toBuffer() })).url);
  expect(pixels.filter((red, n) => n % 3 === 0 && red > 240 && pixels[n + 1] < 20).length).toBeGreaterThan(5000);
});
