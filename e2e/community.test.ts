import { reviewOf, say } from '@anime/server/testing';
import { button, expect, field, link, tab, test, text, TITLES } from './testing/fixtures.ts';

const animeId = TITLES.frieren;

async function send(page, message) {
  await expect(field(page, 'Escreva uma mensagem')).toBeEditable();
  await field(page, 'Escreva uma mensagem').fill(message);
  await button(page, 'Enviar').click();
}

test('check 8: a message reaches the other browser as text, and a restart loses and repeats nothing', async ({
  server,
  open,
}) => {
  const [ana, bia] = [await server.signUp(), await server.signUp()];
  const [first, second] = [await open('/bate-papo', ana), await open('/bate-papo', bia)];
  await expect(field(second, 'Escreva uma mensagem')).toBeEditable();
  await send(first, '<b>oi</b> 1');
  await expect(text(second, '<b>oi</b> 1')).toBeVisible();

  await second.context().setOffline(true);
  await server.restart(() => expect(field(first, 'Escreva uma mensagem')).not.toBeEditable());
  await send(first, 'oi 2');
  await expect(field(first, 'Escreva uma mensagem')).toHaveValue('');
  await expect(field(second, 'Escreva uma mensagem')).not.toBeEditable();
  await second.context().setOffline(false);
  await send(second, 'oi 3');
  for (const page of [first, second])
    await expect
      .poll(async () => (await page.getByText(/oi\S* \d$/).allTextContents()).sort())
      .toEqual(['<b>oi</b> 1', 'oi 2', 'oi 3']);
});

test('a spoiler is absent from the page until its episode is marked; three reports hide a message live', async ({
  server,
  open,
}) => {
  const [ana, bia, ...others] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  const message = await say(await ana.connect(), 'a Aura perde', { spoiler: { animeId, episode: 10 } });
  const page = await open('/bate-papo', bia);
  await expect(text(page, /Spoiler de Frieren.*episódio 10/)).toBeVisible();
  expect(await page.content()).not.toContain('a Aura perde');
  await bia.api.markEpisode({ params: { animeId, episode: 10 } });
  await expect(text(page, 'a Aura perde')).toBeVisible();

  for (const { api } of others)
    await api.report({ body: { targetType: 'chat', targetId: message.id, reason: 'spam' } });
  await button(page, /Opções do que/).click();
  await button(page, 'Denunciar').click();
  await button(page, 'Spam ou propaganda').click();
  await expect(text(page, 'Ninguém falou ainda')).toBeVisible();
});

test('a long chat opens at its end, and offers a jump when the reader has scrolled up', async ({ server, open }) => {
  const socket = await (await server.signUp()).connect();
  const { db } = server.context;
  const first = await say(socket, 'mensagem 1');
  const rows = Array.from({ length: 79 }, (_, n) => ({
    id: crypto.randomUUID(),
    clientId: String(n),
    userId: first.author.id,
    seq: n + 2,
    body: `mensagem ${n + 2}`,
    createdAt: Date.now(),
  }));
  await db.insertInto('chatMessages').values(rows).execute();
  await db.updateTable('chatRoom').set({ seq: 80 }).execute();
  await say(socket, 'mensagem 81');
  const page = await open('/bate-papo', await server.signUp());
  await expect(text(page, 'mensagem 81')).toBeInViewport();
  await expect(field(page, 'Escreva uma mensagem')).toBeEditable();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(text(page, /^mensagem 1$/)).toBeInViewport({ timeout: 400 });
  }).toPass();
  await say(socket, 'a última');
  await button(page, 'Novas mensagens').click();
  await expect(text(page, 'a última')).toBeInViewport();
});

test('check 6: 150 characters cannot be published; the draft survives offline and a reload', async ({
  server,
  open,
}) => {
  const ana = await server.signUp();
  const page = await open(`/anime/${animeId}`, ana);
  await tab(page, 'Resenhas').click();
  await button(page, 'Escrever resenha').click();
  await field(page, 'Título').fill('Vale a viagem');
  await field(page, 'Resenha').fill('a'.repeat(150));
  await page.getByRole('radio', { name: '9' }).click();
  await button(page, 'Publicar').click();
  await expect(page.getByRole('alert')).toHaveText('Escreva pelo menos 200 caracteres.');

  await page.context().setOffline(true);
  await field(page, 'Resenha').fill(reviewOf().body);
  await expect(text(page, 'Rascunho salvo neste aparelho')).toBeVisible();
  await expect(button(page, 'Publicar')).toBeDisabled();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await ana.api.getOwnReview({ params: { animeId } })).review?.body)
    .toBe(reviewOf().body.trim());
  await page.reload();
  await expect(field(page, 'Título')).toHaveValue('Vale a viagem');
  await button(page, 'Publicar').click();
  await expect(text(page, 'Resenha publicada')).toBeVisible();
  expect((await ana.api.getMe()).xp).toBe(30);
});

test('a member comments, is answered, follows the notification, and then follows and blocks its author', async ({
  server,
  open,
}) => {
  const [ana, bia] = [await server.signUp(), await server.signUp({ username: 'bia' })];
  const page = await open(`/anime/${animeId}`, ana);
  await tab(page, 'Comentários').click();
  await field(page, 'Escreva um comentário').fill('Que trilha!');
  await button(page, 'Enviar').click();
  await expect(field(page, 'Escreva um comentário')).toHaveValue('');
  await expect(text(page, 'Deu pitaco')).toBeVisible();
  const target = { targetType: 'anime', targetId: String(animeId) };
  await bia.api.addComment({
    body: { ...target, body: 'Concordo', replyTo: (await bia.api.listComments({ query: target })).items[0].id },
  });

  await page.goto('/');
  await button(page, 'Notificações: 2 não lidas').click();
  await link(page, /bia respondeu/).click();
  await tab(page, 'Comentários').click();
  await button(page, 'Opções do que bia escreveu').click();
  await button(page, 'Ver perfil').click();
  await button(page, 'Seguir').click();
  await expect(text(page, '1 seguidor')).toBeVisible();
  await button(page, 'Opções do perfil').click();
  await button(page, 'Bloquear bia').click();
  await button(page, 'Bloquear').click();
  await expect(text(page, 'Não encontramos o que você procura.')).toBeVisible();
  await button(page, 'Voltar').click();
  await expect(text(page, 'Que trilha!')).toBeVisible();
  await expect(page.getByText('Concordo')).toHaveCount(0);
});
