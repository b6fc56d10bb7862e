import { anilistEntry, malFile, malRow, startFakeAnilist } from '@anime/server/testing';
import { text as readText } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { test as base, button, expect, field, tab, text } from './testing/fixtures.ts';

const entries = [
  ...[1, 19, 20, 21, 30].map((id) => anilistEntry(id, 'CURRENT')),
  ...[269, 457].map((id) => anilistEntry(id, 'DROPPED')),
];

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async settings({}, use) {
    const anilist = await startFakeAnilist({ fa: [entries] });
    await use({ ANILIST_URL: anilist.url });
    anilist.stop();
  },
});

test('checks 5 and 4: an unknown user is told so; 5 CURRENT and 2 DROPPED give 5 imported and 2 skipped', async ({
  server,
  open,
}) => {
  const page = await open('/minha-lista', await server.signUp());
  await button(page, 'Importar do AniList').click();
  await field(page, 'Usuário do AniList').fill('ninguem');
  await button(page, 'Buscar lista').click();
  await expect(page.getByRole('alert')).toHaveText('Lista não encontrada ou privada');

  await field(page, 'Usuário do AniList').fill('anilist.co/user/fa/');
  await button(page, 'Buscar lista').click();
  await expect(text(page, 'Encontramos 7 animes')).toBeVisible();
  await button(page, 'Confirmar importação').click();
  await expect(text(page, /^5Importados2Ignorados0Não encontrados$/)).toBeVisible();
  await expect(text(page, 'MushishiEstava abandonado.')).toBeVisible();
  await button(page, 'Ver minha lista').click();
  await expect(tab(page, 'Assistindo 5')).toBeVisible();
});

test('a file is picked, imported, exported and undone', async ({ server, open }) => {
  const ana = await server.signUp();
  const page = await open('/importar', ana);
  async function pick(buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Escolher arquivo').click()]);
    await chooser.setFiles({ name: 'lista.xml.gz', mimeType: 'application/gzip', buffer });
  }
  await pick(Buffer.from('<myanimelist><manga/></myanimelist>'));
  await expect(page.getByRole('alert')).toContainText('lista de mangás');
  await pick(gzipSync(malFile([malRow(1), malRow(19, 'On-Hold')])));
  await page.getByRole('checkbox').click();
  await button(page, 'Confirmar importação').click();
  await expect(text(page, /^2Importados/)).toBeVisible();

  const settings = await open('/configuracoes', ana);
  const [download] = await Promise.all([settings.waitForEvent('download'), button(settings, /Exportar lista/).click()]);
  expect(await readText(await download.createReadStream())).toMatch(/Monster[^]*On-Hold/);

  await button(page, 'Desfazer importação').click();
  await button(page, 'Desfazer').click();
  await button(page, 'Ver minha lista').click();
  await expect(text(page, 'Sua lista está vazia')).toBeVisible();
});
