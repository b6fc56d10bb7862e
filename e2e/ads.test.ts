import { button, expect, field, test, text } from './testing/fixtures.ts';

test("a list's slot promotes the app until staff add a sponsor, and keeps its height", async ({ server, open }) => {
  const visitor = await open('/top-100');
  const slot = visitor.getByRole('complementary', { name: 'Publicidade' });
  await expect(slot).toContainText(/Sua voz conta|Suba na guilda/);
  const before = await slot.boundingBox();

  const page = await open('/configuracoes', await server.signUp({ role: 'editor' }));
  await button(page, 'Patrocinadores').click();
  await field(page, 'Patrocinador').fill('Loja <b>Exemplo</b>');
  await field(page, 'Mensagem').fill('Mangás com frete grátis');
  await field(page, 'Endereço').fill('javascript:alert(1)');
  await button(page, 'Publicar banner').click();
  await expect(text(page, 'Use um endereço que comece com https://')).toBeVisible();
  await field(page, 'Endereço').fill('https://loja.test');
  await button(page, 'Publicar banner').click();
  await expect(button(page, 'Remover Loja <b>Exemplo</b>')).toBeVisible();

  await visitor.reload();
  await expect(slot).toContainText('Loja <b>Exemplo</b>');
  expect(await slot.boundingBox()).toEqual(before);
});
