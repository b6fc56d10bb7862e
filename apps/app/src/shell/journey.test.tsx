import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { device } from '../testing/device';
import { startBackend } from '../testing/server';

const PATIENCE = { timeout: 60_000 };
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }, PATIENCE));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
const sees = (text) => screen.findAllByText(text, {}, PATIENCE);
const storedEntries = () =>
  Object.entries(device.files).flatMap(([name, file]) => (name.endsWith('.entries') ? [...file.values()] : []));

let stopBackend;
beforeAll(async () => (stopBackend = await startBackend()), 60_000);
afterAll(() => stopBackend());

test('on a phone: sign up, mark offline into MMKV, sync, and sign out', async () => {
  const { App } = require('./app');
  const { api, queryClient } = require('../api');
  await render(<App />);

  await press('button', 'Criar conta');
  await type('Nome de usuário', 'ana');
  await type('E-mail', 'ana@exemplo.test');
  await type('Senha', 'uma senha longa');
  await press('radio', 'Tenho 18 anos ou mais');
  await press('checkbox', /aceito os termos/);
  await press('button', 'Criar conta');
  await sees('Nada em andamento');
  const token = device.keychain.get('session').password;
  expect(JSON.stringify([...device.files.preferences])).not.toContain(token);

  await act(() => device.setOnline(false));
  await press('link', 'Explorar');
  await type('Buscar anime', 'one punch man');
  await press('link', /^One Punch Man ★ 8,5/);
  await press('button', /^\+1/);
  await sees('Sem conexão · 1 alteração será enviada depois');
  await waitFor(() => expect(storedEntries().map((json) => JSON.parse(json).unsent)).toEqual([1]));

  device.isFull = true;
  await press('button', /^\+1/);
  await sees(/Libere espaço/);
  await sees('Assistindo · 1/12');
  device.isFull = false;

  await act(() => device.setOnline(true));
  await waitFor(async () => expect((await api.getMe()).xp).toBe(1), PATIENCE);
  await waitFor(() => expect(JSON.parse(storedEntries()[0]).unsent).toBe(0), PATIENCE);

  await press('button', 'Voltar');
  await press('link', 'Perfil');
  await press('button', 'Configurações');
  await press('button', 'Sair da conta');
  await waitFor(() => expect([device.keychain.size, storedEntries()]).toEqual([0, []]), PATIENCE);
  await screen.unmount();
  queryClient.clear();
}, 300_000);
