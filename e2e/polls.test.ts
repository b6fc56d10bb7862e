import { button, expect, field, link, test, text } from './testing/fixtures.ts';

test('check 7: a second vote leaves the first, and shows the results', async ({ server, open }) => {
  const ana = await server.signUp();
  const { options } = await ana.api.getWeeklyPoll();
  const [home, stale] = [await open('/', ana), await open('/enquetes', ana)];
  await stale.getByRole('radio').nth(1).click();
  await home.getByRole('radio').first().click();
  await button(home, 'Votar').click();
  await expect(text(home, `${options[0].label} · seu voto100%`)).toBeVisible();
  await button(stale, 'Votar').click();
  await expect(text(stale, `${options[0].label} · seu voto100%`)).toBeVisible();
});

test("an editor's day: a voting list, and an article with a preview whose markup stays text", async ({
  server,
  open,
}) => {
  const page = await open('/configuracoes', await server.signUp({ role: 'editor' }));
  await button(page, 'Criar enquete').click();
  await field(page, 'Pergunta').fill('Melhor rival');
  for (const n of [1, 2]) await field(page, `Opção ${n}`).fill('Vegeta');
  await button(page, 'Salvar enquete').click();
  await expect(text(page, 'Há duas opções iguais.')).toBeVisible();
  await field(page, 'Opção 2').fill('Sasuke');
  await button(page, 'Salvar enquete').click();

  await button(page, 'Mesa editorial').click();
  await button(page, 'Escrever artigo').click();
  await field(page, 'Título').fill('Guia da temporada');
  await field(page, 'Texto').fill(
    '## Estreias\n\n[clique](javascript:alert(1)) <img src=x onerror=alert(1)> ![foto](https://exemplo.test/a.png)',
  );
  await page.getByRole('switch', { name: 'Mostrar prévia' }).click();
  await expect(page.getByRole('heading', { name: 'Estreias' })).toBeVisible();
  await expect(page.locator('img, a[href^="javascript"]')).toHaveCount(0);
  await page.getByRole('radio', { name: 'Publicado' }).click();
  await button(page, 'Salvar').click();
  await expect(text(page, 'Nada esperando publicação.')).toBeVisible();

  const visitor = await open('/');
  await link(visitor, /Guia da temporada/).click();
  await expect(visitor.getByRole('heading', { name: 'Estreias' })).toBeVisible();
  await visitor.goto('/novidades');
  await expect(link(visitor, /Melhor rival/)).toBeVisible();
});
