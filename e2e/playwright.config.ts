import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './testing/browser.ts';

export default defineConfig({
  testMatch: '*.test.ts',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions() },
});
