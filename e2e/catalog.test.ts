import { button, expect, field, link, tab, test, text, TITLES } from './testing/fixtures.ts';
import { goOffline, WITH_WORKER } from './testing/offline.ts';

const STALE = 'dados podem estar desatualizados';

test('a visitor searches with a typo, filters, and reads a title', async ({ open }) => {
  const page = await open('/explorar');
  await field(page, 'Buscar anime').fill('zzzzqqq');
  await expect(text(page, 'Nenhum anime encontrado')).toBeVisible();
  await field(page, 'Buscar anime').fill('friren');
  await button(page, 'Ano').click();
  await page.getByRole('radio', { name: '2023' }).click();
  await expect(link(page, /2ª temporada/)).toHaveCount(0);
  await link(page, /Frieren e a Jornada/).click();

  await expect(page).toHaveURL(`/anime/${TITLES.frieren}`);
  for (const fact of ['9,3', /maga elfa Frieren/, 'Atsumi Tanezaki', /modelo de IA/])
    await expect(text(page, fact)).toBeVisible();
  await tab(page, 'Trilha').click();
  await expect(text(page, 'Abertura · YOASOBI')).toBeVisible();
  await tab(page, 'Ficha').click();
  await link(page, /Madhouse/).click();
  await expect(link(page, /Hunter x Hunter/).first()).toBeVisible();
});

test('the Top 100 loads more as it scrolls', async ({ open }) => {
  const page = await open('/top-100');
  await link(page, /^1 Frieren/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(link(page, /^100 /)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('a rate-limited backend is tried three times, then the device answers', async ({ open }) => {
  const page = await open('/termos');
  let calls = 0;
  await page.route('**/catalog/anime/*', (route) =>
    route.fulfill({ status: 429, json: { code: 'rateLimited', message: `${++calls}` } }),
  );
  await page.goto(`/anime/${TITLES.frieren}`);
  await expect(text(page, STALE)).toBeVisible();
  await expect(text(page, /maga elfa Frieren/)).toBeVisible();
  expect(calls).toBe(3);
});

test('offline, search and detail come from the device without asking the server', async ({ open }) => {
  const page = await open('/explorar', undefined, WITH_WORKER);
  await goOffline(page);
  await expect(text(page, 'Sem conexão')).toBeVisible();
  const asked = [];
  page.on('request', (request) => request.url().includes('/catalog/') && asked.push(request.url()));
  await field(page, 'Buscar anime').fill('cavaleiros do zodiaco');
  await link(page, /Os Cavaleiros do Zodíaco/)
    .first()
    .click();
  await expect(text(page, /armadura de Pégaso/)).toBeVisible();
  await expect(text(page, STALE)).toBeVisible();
  expect(asked).toEqual([]);
});
