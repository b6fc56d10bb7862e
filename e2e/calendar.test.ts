import { button, expect, test } from './testing/fixtures.ts';

test('a member makes a calendar address, and revokes it', async ({ server, open }) => {
  const page = await open('/configuracoes', await server.signUp());
  await button(page, 'Episódios no seu calendário').click();
  await button(page, 'Gerar endereço').click();
  const address = server.url + new URL(await page.getByText(/episodes\.ics$/).innerText()).pathname;
  expect(await (await fetch(address)).text()).toContain('BEGIN:VCALENDAR');
  await button(page, 'Revogar o endereço').click();
  await expect(button(page, 'Gerar endereço')).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});
