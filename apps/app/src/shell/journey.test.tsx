import { act, render, screen, waitFor } from '@testing-library/react-native';
import { device } from '../testing/device';
import { startBackend } from '../testing/server';
import { PATIENCE, press, sees, signUp, type } from '../testing/user';

const storedEntries = () =>
  Object.entries(device.files).flatMap(([name, file]) => (name.endsWith('.entries') ? [...file.values()] : []));

let backend;
beforeAll(async () => (backend = await startBackend()), 60_000);
afterAll(() => backend.stop());

test('on a phone: sign up, mark offline into MMKV, sync, and sign out', async () => {
  const { App } = require('./app');
  const { api, queryClient } = require('../api');
  await render(<App />);

  await signUp();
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
