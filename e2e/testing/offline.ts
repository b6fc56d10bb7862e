import type { Page } from '@playwright/test';

export const WITH_WORKER = { serviceWorkers: 'allow' } as const;

/** Waits until the service worker holds the app, as it does moments after a first visit, then cuts the network. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await page.context().setOffline(true);
}
