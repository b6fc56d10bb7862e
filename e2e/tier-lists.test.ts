import { pictureOf, tierListOf } from '@anime/server/testing';
import { button, expect, field, link, tab, test } from './testing/fixtures.ts';

const zone = (page, name) => page.getByRole('group', { name, exact: true });
const labelsIn = (page, name) =>
  zone(page, name)
    .locator('[aria-pressed]')
    .evaluateAll((cells) => cells.map((cell) => cell.ariaLabel));
const centreOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

async function openDraft({ server, open }, labels, options) {
  const ana = await server.signUp();
  const tiers = [...'SAB'].map((label, n) => ({
    label,
    items: n === 0 ? labels.map((name) => ({ label: name })) : [],
  }));
  const { id } = await ana.api.createTierList({ body: tierListOf({ state: 'draft', tiers }) });
  const page = await open(`/tier-list/${id}/editar`, ana, options);
  await expect(button(page, labels[0])).toBeVisible();
  return page;
}

test('a mouse drags within and between tiers, the cell follows it, and undo steps back', async ({ server, open }) => {
  const page = await openDraft({ server, open }, ['Um', 'Dois', 'Três']);
  async function drag(label, to) {
    const from = await centreOf(button(page, label));
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 8 });
    await expect
      .poll(() => centreOf(page.getByTestId('dragged')))
      .toEqual({ x: expect.closeTo(to.x, -0.5), y: expect.closeTo(to.y, -0.5) });
    await page.mouse.up();
  }
  const second = await centreOf(button(page, 'Dois'));
  await drag('Um', { ...second, x: second.x + 30 });
  await expect.poll(() => labelsIn(page, 'Faixa S')).toEqual(['Dois', 'Um', 'Três']);
  await drag('Três', await centreOf(zone(page, 'Faixa B')));
  await expect.poll(() => labelsIn(page, 'Faixa B')).toEqual(['Três']);
  await button(page, 'Desfazer').click();
  await expect.poll(() => labelsIn(page, 'Faixa S')).toEqual(['Dois', 'Um', 'Três']);
});

test('a finger holds and drags, and the board scrolls by itself near the edge', async ({ server, open }) => {
  const page = await openDraft(
    { server, open },
    Array.from({ length: 40 }, (_, n) => `Item ${n}`),
    { hasTouch: true },
  );
  const session = await page.context().newCDPSession(page);
  const touch = (type, point) => session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  await expect(zone(page, 'Faixa B')).not.toBeInViewport();
  await touch('touchStart', await centreOf(button(page, 'Item 0')));
  await expect(page.getByTestId('dragged')).toBeVisible();
  for (const y of [400, 600, 820]) await touch('touchMove', { x: 200, y });
  await expect(button(page, 'Apagar tier list')).toBeInViewport({ ratio: 1 });
  await touch('touchMove', { x: 200, y: 400 });
  await expect.poll(async () => (await centreOf(page.getByTestId('dragged'))).y).toBeCloseTo(400, -0.5);
  await touch('touchMove', await centreOf(zone(page, 'Faixa B')));
  await touch('touchEnd');
  await expect.poll(() => labelsIn(page, 'Faixa B')).toEqual(['Item 0']);
});

test('check 10: a draft, once published, is on the profile and in the feed, previews, and can be copied', async ({
  server,
  open,
}) => {
  const [ana, bia] = [await server.signUp(), await server.signUp()];
  await ana.api.putEntry({ params: { animeId: 1 }, body: { score: 9 } });
  const page = await open('/galeria', ana);
  await expect(async () => {
    await button(page, 'Criar tier list').click({ timeout: 1000 });
    await expect(page).toHaveURL(/editar/, { timeout: 2000 });
  }).toPass();
  await field(page, 'Título da tier list').fill('Ação "$&" <2023>');
  await button(page, 'Gerar pelas minhas notas').click();
  await button(page, 'Adicionar itens').click();
  await tab(page, 'Texto ou foto').click();
  await field(page, 'Nome do item').fill('Meu gato');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /Escolher foto/).click()]);
  await chooser.setFiles({
    name: 'foto.jpg',
    mimeType: 'image/jpeg',
    buffer: await pictureOf(4000, 3000).jpeg().toBuffer(),
  });
  await expect(button(page, /Foto escolhida/)).toBeVisible();
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await button(page, 'Adicionar').click();
  await button(page, 'Fechar').click();
  await button(page, 'Tentar de novo').click();
  await expect(page.locator('img[src*="/media/"]')).toHaveCount(1);
  await button(page, 'Meu gato').click();
  await button(page, 'Faixa S').click();
  await button(page, 'Publicar').click();
  await expect(button(page, 'Fazer a minha')).toBeVisible();
  expect(await (await fetch(page.url())).text()).toContain(
    '<meta property="og:title" content="Ação &quot;$&amp;&quot; &lt;2023&gt;" />',
  );

  await page.goto('/perfil');
  await expect(link(page, /<2023>/)).toBeVisible();
  const other = await open('/novidades', bia);
  await link(other, /<2023>/).click();
  await button(other, 'Curtir · 0').click();
  await expect(button(other, 'Curtir · 1')).toBeVisible();
  await button(other, 'Fazer a minha').click();
  await expect.poll(() => labelsIn(other, 'Sem faixa')).toEqual(['Meu gato', 'Cowboy Bebop']);
});
