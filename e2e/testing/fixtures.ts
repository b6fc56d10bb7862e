import { startTestServer, type TestMember, type TestServer } from '@anime/server/testing';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { PHONE } from './browser.ts';

export { expect };
export { TITLES } from '@anime/server/testing';

/** What Chromium itself logs about a refused or failed request, which tests cause on purpose. */
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

interface Fixtures {
  /** A file that needs other settings overrides this with `test.use`. */
  settings: Record<string, string>;
  server: TestServer;
  /** A new device at a page: signed in when given a member. A console error on it fails the test. */
  open(path: string, member?: TestMember, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],

  async server({ settings }, use) {
    const server = await startTestServer(settings);
    await use(server);
    await server.stop();
  },

  async open({ browser, server }, use) {
    const [contexts, errors] = [[], []];
    await use(async (path, member, options) => {
      const stored = member ? { token: member.token, me: JSON.stringify(await member.api.getMe()) } : {};
      const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        ...PHONE,
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(failure.error().stack));
      context.on(
        'console',
        (line) => line.type() === 'error' && !NETWORK_NOISE.test(line.text()) && errors.push(line.text()),
      );
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const link = (page: Page, name: string | RegExp) =>
  page.getByRole('link', { name, exact: typeof name === 'string' });
export const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name });
export const field = (page: Page, name: string) => page.getByLabel(name, { exact: true }).filter({ visible: true });
/** Screens that are stacked underneath stay in the page, hidden. */
export const text = (page: Page, shown: string | RegExp) => page.getByText(shown).filter({ visible: true }).first();
