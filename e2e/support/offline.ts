import { join } from 'node:path';
import { expect, type Page, type Route } from '@playwright/test';

const PREVIEW_DIRECTORY = 'dev/dist';

async function servePreviewOnly(route: Route) {
  if (route.request().resourceType() === 'xhr') return route.abort();
  const { pathname } = new URL(route.request().url());
  const fileName = pathname === '/' ? 'index.html' : pathname;
  return route.fulfill({ path: join(PREVIEW_DIRECTORY, fileName) });
}

/** Fails API requests and new sockets, but still serves the preview so that it can be reloaded. */
export async function blockApi(page: Page) {
  await page.route('**/*', servePreviewOnly);
  await page.routeWebSocket('**/socket', (socket) => socket.close());
}

/** Disconnects the device. The preview can still be reloaded, like an installed app. */
export async function disconnectNetwork(page: Page) {
  await page.route('**/*', servePreviewOnly);
  await page.context().setOffline(true);
}

export async function reconnectNetwork(page: Page) {
  await page.unroute('**/*', servePreviewOnly);
  await page.context().setOffline(false);
}

export function readLocalStorage(page: Page): Promise<string> {
  return page.evaluate(() => Object.entries(localStorage).join('\n'));
}

/** The app throttles its writes, so a reload must wait until `text` is persisted. */
export async function waitUntilStored(page: Page, text: string) {
  await expect.poll(() => readLocalStorage(page)).toContain(text);
}
