import { button, expect, field, link, test, text } from './testing/fixtures.ts';

test('a visitor signs up, is told what is wrong on the way, and signs out', async ({ server, open }) => {
  await server.signUp({ username: 'Mariá' });
  const page = await open('/');
  await button(page, 'Criar conta').click();
  await field(page, 'Nome de usuário').fill('maria');
  await field(page, 'E-mail').fill('maria@exemplo');
  await field(page, 'Senha').fill('uma senha longa');
  await button(page, 'Criar conta').click();
  await expect(text(page, 'Informe um e-mail válido')).toBeVisible();
  await expect(text(page, 'É preciso aceitar os termos')).toBeVisible();

  await field(page, 'E-mail').fill('maria@exemplo.test');
  await page.getByRole('radio', { name: 'Tenho 18 anos ou mais' }).click();
  await page.getByRole('checkbox', { name: /aceito os termos/ }).press('Space');
  await button(page, 'Criar conta').click();
  await expect(text(page, 'Este nome de usuário já está em uso.')).toBeVisible();
  await field(page, 'Nome de usuário').fill('maria_2');
  await button(page, 'Criar conta').click();
  await expect(button(page, 'Novato · 0 XP')).toBeVisible();

  const token = await page.evaluate(() => localStorage.getItem('token'));
  await link(page, 'Perfil').click();
  await button(page, 'Configurações').click();
  await button(page, 'Sair da conta').click();
  await expect(button(page, 'Entrar')).toBeVisible();
  await expect.poll(async () => (await server.request('GET', '/me', { token })).status).toBe(401);
});

test('signing in without a network says so and keeps what was typed', async ({ server, open }) => {
  const { email, password } = await server.signUp();
  const page = await open('/entrar');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Senha').fill(password);
  await page.route('**/auth/sign-in', (route) => route.abort(), { times: 1 });
  await button(page, 'Entrar').click();
  await expect(page.getByRole('alert')).toHaveText('Sem conexão');
  await button(page, 'Entrar').click();
  await expect(button(page, 'Novato · 0 XP')).toBeVisible();
});
