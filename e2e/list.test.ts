import { button, expect, field, link, tab, test, text, TITLES } from './testing/fixtures.ts';
import { goOffline, WITH_WORKER } from './testing/offline.ts';

const animeId = TITLES.onePunchMan;
const plusOne = (page, title = 'One Punch Man') => button(page, new RegExp(`^\\+1: .* de ${title}`));
const xpOf = async (member) => (await member.api.getMe()).xp;
const progressOf = async (member) => (await member.api.getList()).items.map((item) => item.episodesWatched);
const watch = async (member, id, episodes) => {
  for (let episode = 1; episode <= episodes; episode++)
    await member.api.markEpisode({ params: { animeId: id, episode } });
};

test('check 1: a planned anime with episode 1 marked is in Assistindo at 1/N, for 1 XP', async ({ server, open }) => {
  const ana = await server.signUp();
  const page = await open('/minha-lista', ana);
  await button(page, 'Explorar catálogo').click();
  await field(page, 'Buscar anime').fill('one punch man');
  await link(page, /One Punch Man.*2015/)
    .first()
    .click();
  await button(page, 'Adicionar à lista').click();
  await page.getByRole('radio', { name: 'Planejo assistir' }).click();
  await plusOne(page).click();
  await expect(text(page, 'Episódio 1 marcado · +1 XP')).toBeVisible();
  await button(page, 'Voltar').click();
  await link(page, 'Minha lista').click();
  await expect(tab(page, 'Assistindo 1')).toBeVisible();
  await expect(text(page, '1/12')).toBeVisible();
  await expect.poll(() => xpOf(ana)).toBe(1);
});

test('checks 2 and 3: episode 12 completes for 21 XP, and unmarking it takes them back', async ({ server, open }) => {
  const ana = await server.signUp();
  await watch(ana, animeId, 11);
  const page = await open(`/anime/${animeId}`, ana);
  await expect(button(page, 'Assistindo · 11/12')).toBeVisible();
  await button(page, 'Episódios').click();
  const last = page.getByRole('checkbox', { name: 'Episódio 12' });
  const state = async () => [(await ana.api.getList()).items[0].status, await xpOf(ana)];
  await last.click();
  await expect(text(page, 'Episódio 12 marcado · +21 XP')).toBeVisible();
  await expect(button(page, 'Ver continuação')).toBeVisible();
  await expect.poll(state).toEqual(['completed', 32]);
  await last.click();
  await expect.poll(state).toEqual(['watching', 11]);
  await button(page, 'Fechar').click();
  await expect(button(page, 'Assistindo · 11/12')).toBeVisible();
});

test('check 9: offline marks survive a cold start, reach the server and show on a second device', async ({
  server,
  open,
}) => {
  const ana = await server.signUp();
  for (const id of [TITLES.hunter, animeId, TITLES.frieren]) await watch(ana, id, 1);
  const [phone, tablet] = [await open('/minha-lista', ana, WITH_WORKER), await open('/', ana)];
  await expect(tab(phone, 'Assistindo 3')).toBeVisible();
  await goOffline(phone);
  for (const title of ['One Punch Man', 'Hunter', 'Frieren']) await plusOne(phone, title).click();
  const banner = 'Sem conexão · 3 alterações serão enviadas depois';
  await expect(text(phone, banner)).toBeVisible();

  // Another tab can only know of the marks from storage.
  const restarted = await phone.context().newPage();
  await restarted.goto('/minha-lista');
  await expect(text(restarted, /3 alterações serão enviadas depois/)).toBeVisible();
  await phone.close();
  await restarted.reload();
  await expect(text(restarted, '2/148')).toBeVisible();
  expect(await progressOf(ana)).toEqual([1, 1, 1]);

  await restarted.context().setOffline(false);
  await expect.poll(() => progressOf(ana)).toEqual([2, 2, 2]);
  await expect(text(tablet, '2/148')).toBeVisible();
  await expect(button(tablet, 'Novato · 6 XP')).toBeVisible();
});

test('two tabs editing at once lose nothing', async ({ server, open }) => {
  const ana = await server.signUp();
  for (const id of [TITLES.hunter, TITLES.frieren]) await watch(ana, id, 1);
  const first = await open('/minha-lista', ana);
  const second = await first.context().newPage();
  await second.goto('/minha-lista');
  const tapEight = async (page, title) => {
    for (let n = 0; n < 8; n++) await plusOne(page, title).click();
  };
  await Promise.all([tapEight(first, 'Hunter'), tapEight(second, 'Frieren')]);
  await expect.poll(() => progressOf(ana)).toEqual([9, 9]);
  await expect(text(first, '9/28')).toBeVisible();
});

test('a call that gets no answer stays queued, and signing out warns of it', async ({ server, open }) => {
  const ana = await server.signUp();
  await watch(ana, animeId, 1);
  const page = await open('/minha-lista', ana);
  await expect(text(page, '1/12')).toBeVisible();
  await page.route('**/list/sync', () => {});
  await plusOne(page).click();
  await expect(text(page, '1 alteração será enviada depois')).toBeVisible();
  await link(page, 'Perfil').click();
  await button(page, 'Configurações').click();
  await button(page, 'Sair da conta').click();
  await expect(text(page, /1 alteração ainda não enviada/)).toBeVisible();
  await button(page, 'Cancelar').click();
  await page.unroute('**/list/sync');
  await expect.poll(() => progressOf(ana), { timeout: 40_000 }).toEqual([2]);
});

test('an ended session keeps the unsent edits for the next sign-in', async ({ server, open }) => {
  const ana = await server.signUp();
  await watch(ana, animeId, 1);
  const page = await open('/minha-lista', ana);
  await expect(text(page, '1/12')).toBeVisible();
  await page.route('**/list/sync', (route) => route.abort());
  await plusOne(page).click();
  await expect(text(page, '1 alteração será enviada depois')).toBeVisible();
  await ana.api.signOut();
  await expect(text(page, /Sua sessão terminou/)).toBeVisible();
  await page.unroute('**/list/sync');
  await button(page, 'Entrar').click();
  await field(page, 'E-mail').fill(ana.email);
  await field(page, 'Senha').fill(ana.password);
  await button(page, 'Entrar').click();
  const { token } = await server.api.signIn({ body: ana });
  await expect.poll(async () => (await server.request('GET', '/me', { token })).body.xp).toBe(2);
});

test('a swipe moves the row and removes the entry; "Desfazer" restores it after the sync', async ({ server, open }) => {
  const ana = await server.signUp();
  await watch(ana, animeId, 5);
  const page = await open('/minha-lista', ana);
  const row = link(page, /One Punch Man/);
  const { x, y } = await row.boundingBox();
  await page.mouse.move(x + 200, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 50, y + 32, { steps: 6 });
  await expect.poll(async () => (await row.boundingBox()).x).toBeCloseTo(x - 150, 0);
  await page.mouse.up();
  await expect.poll(() => xpOf(ana)).toBe(0);
  await button(page, 'Desfazer').click();
  await expect(text(page, '5/12')).toBeVisible();
  await expect.poll(() => xpOf(ana)).toBe(5);
});

test('1,100 episodes take one step, and the tracker then opens at the next', async ({ server, open }) => {
  const ana = await server.signUp();
  await watch(ana, TITLES.onePiece, 1);
  const page = await open(`/anime/${TITLES.onePiece}`, ana);
  await expect(button(page, 'Assistindo · 1/?')).toBeVisible();
  await button(page, 'Episódios').click();
  await field(page, 'Assisti até o episódio').fill('1.100');
  await button(page, 'Marcar').click();
  await page.getByRole('switch', { name: /Marcar até aqui/ }).click();
  await page.getByRole('checkbox', { name: 'Episódio 1105' }).click();
  await expect.poll(() => progressOf(ana)).toEqual([1105]);
});

test('a search in the list says how many entries it hides', async ({ server, open }) => {
  const ana = await server.signUp();
  for (const id of [TITLES.onePiece, animeId, TITLES.hunter]) await watch(ana, id, 1);
  const page = await open('/minha-lista', ana);
  await button(page, 'Buscar na lista').click();
  await field(page, 'Nome do anime').fill('ONE p');
  await expect(text(page, 'A busca esconde 1 anime.')).toBeVisible();
  await expect(button(page, /^\+1/)).toHaveCount(2);
});
