import { reviewOf } from '@anime/server/testing';
import { simpleParser } from 'mailparser';
import { globSync, readFileSync } from 'node:fs';
import { button, expect, field, tab, test, text, TITLES } from './testing/fixtures.ts';

const params = { animeId: TITLES.frieren };

/** How many rows the list's tables hold in this browser. */
const storedRows = (page) =>
  page.evaluate(async () => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const names = (await indexedDB.databases()).map(({ name }) => name).filter((name) => name.endsWith('entries'));
    const counts = await Promise.all(
      names.map(async (name) =>
        answer((await answer(indexedDB.open(name))).transaction('docs').objectStore('docs').count()),
      ),
    );
    return counts.reduce((sum, count) => sum + count, 0);
  });

test('check 11: deleting the account signs out, wipes the device and takes the reviews from view', async ({
  server,
  open,
}) => {
  const ana = await server.signUp();
  await ana.api.putReview({ params, body: reviewOf() });
  const visitor = await open(`/anime/${params.animeId}`);
  await tab(visitor, 'Resenhas').click();
  await expect(text(visitor, 'Vale a viagem')).toBeVisible();

  const page = await open('/excluir-conta', ana);
  await expect.poll(() => storedRows(page)).toBe(1);
  await button(page, 'Excluir conta e dados').click();
  await expect(page.getByRole('alert')).toHaveText('Digite EXCLUIR para confirmar.');
  await field(page, 'Digite EXCLUIR para confirmar').fill('EXCLUIR');
  await button(page, 'Excluir conta e dados').click();
  await expect(text(page, 'Sua conta foi excluída.')).toBeVisible();
  expect([
    await page.evaluate(() => localStorage.getItem('token') ?? localStorage.getItem('me')),
    await storedRows(page),
  ]).toEqual([null, 0]);
  await visitor.reload();
  await tab(visitor, 'Resenhas').click();
  await expect(text(visitor, 'Nenhuma resenha ainda')).toBeVisible();
});

test('a forgotten password is reset by the link in the outbox', async ({ server, open }) => {
  const ana = await server.signUp();
  const page = await open('/entrar');
  await button(page, 'Esqueci minha senha').click();
  await expect(button(page, 'Enviar link')).toBeVisible();
  await field(page, 'E-mail').fill(ana.email);
  await button(page, 'Enviar link').click();
  await expect(text(page, 'Veja seu e-mail')).toBeVisible();
  await server.settle();
  const letters = await Promise.all(
    globSync(`${server.env.DATA_DIR}/outbox/*/*`).map((path) => simpleParser(readFileSync(path))),
  );
  await page.goto(/http\S+nova-senha\S+/.exec(letters.map((letter) => letter.text).join())[0]);
  await field(page, 'Nova senha').fill('agora eu lembro');
  await button(page, 'Salvar e entrar').click();
  await expect(button(page, 'Novato · 0 XP')).toBeVisible();
});

test("a moderator's day: a report, a ban, its appeal and the answer", async ({ server, open }) => {
  const [ana, bia, moderator] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp({ role: 'moderator' }),
  ];
  const { id: targetId } = await ana.api.putReview({ params, body: reviewOf() });
  await bia.api.report({ body: { targetType: 'review', targetId, reason: 'abuse' } });
  const [desk, own] = [await open('/equipe/moderacao', moderator), await open('/', ana)];
  async function decide(action, reason) {
    await button(desk, action).click();
    await field(desk, 'Motivo').fill(reason);
    await button(desk, 'Confirmar').click();
    await expect(desk.getByRole('dialog')).toHaveCount(0);
  }
  await button(desk, 'Moderar conta').click();
  await decide('Banir', 'Ofensas repetidas');
  await decide('Arquivar', 'Resolvido');
  await expect(text(desk, 'Nada por aqui')).toBeVisible();

  await button(own, 'Ver motivo').click();
  await expect(text(own, 'Ofensas repetidas')).toBeVisible();
  await button(own, 'Recorrer').click();
  await field(own, 'Por que a decisão deve mudar?').fill('Era uma citação');
  await button(own, 'Enviar recurso').click();
  await expect(text(own, 'Recurso em análise')).toBeVisible();
  await tab(desk, 'Recursos').click();
  await decide('Aceitar recurso', 'Tem razão');
  expect((await ana.api.getMe()).banned).toBe(false);
});
