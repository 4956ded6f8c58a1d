import { expect, type Page, type Request } from '@playwright/test';

/** Returns a set that holds the page's GET requests to the API until they end. */
export function trackPendingQueries(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => {
    if (request.method() === 'GET' && request.resourceType() === 'xhr') requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('framenavigated', () => requests.clear());
  return requests;
}

/** Writes a screenshot to `path` once no query is pending and two consecutive ones are equal. */
export async function captureStableScreen(page: Page, pendingQueries: Set<Request>, path: string) {
  await expect(async () => {
    expect(pendingQueries.size).toBe(0);
    const firstImage = await page.screenshot({ animations: 'disabled' });
    const secondImage = await page.screenshot({ animations: 'disabled', path });
    expect(secondImage.equals(firstImage)).toBe(true);
  }).toPass({ intervals: [100], timeout: 20_000 });
}
