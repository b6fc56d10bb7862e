import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

test('the defaults serve this machine only', () => {
  expect(readSettings({ DATABASE_URL: '' })).toMatchObject({ PUBLIC_URL: 'http://127.0.0.1:3000', RATE_LIMITS: true });
});

test('case, spaces and a trailing slash make no difference', () => {
  const settings = readSettings({ CATALOG_SYNC: ' OFF ', PUBLIC_URL: 'https://Exemplo.test/' });
  expect(settings).toMatchObject({ CATALOG_SYNC: false, PUBLIC_URL: 'https://exemplo.test' });
});

test('every bad setting is named, without its value', () => {
  const read = () => readSettings({ PORT: 'oitenta', DATABASE_URL: 'mysql://ana:segredo@banco/x' });
  expect(read).toThrow(/PORT: .*\n.*DATABASE_URL: /);
  expect(read).not.toThrow(/segredo/);
});
