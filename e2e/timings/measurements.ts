import { expect, type Locator, type Page } from '@playwright/test';
import { waitUntilStored } from '../support/offline';

/** Returns the milliseconds from a click on `control` to the first frame that shows `text`. */
export async function timeClick(control: Locator, text: string): Promise<number> {
  await expect(control).toBeEnabled();
  return control.evaluate(async (element: HTMLElement, expectedText) => {
    const startTime = performance.now();
    element.click();
    do await new Promise(requestAnimationFrame);
    while (!document.body.innerText.includes(expectedText));
    return Math.round(performance.now() - startTime);
  }, text);
}

/** Returns the milliseconds from a reload to the first frame that shows `text`. */
export async function timeRestart(page: Page, text: string): Promise<number> {
  await page.goto('/', { waitUntil: 'commit' });
  const elapsed = await page.waitForFunction(
    (expectedText) => document.body?.innerText.includes(expectedText) && performance.now(),
    text,
  );
  return Math.round(Number(await elapsed.jsonValue()));
}

/** Leaves every later request unanswered, so that whatever appears came from the cache. */
export async function stallApi(page: Page, cachedText: string) {
  await waitUntilStored(page, JSON.stringify(cachedText));
  await page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? undefined : route.continue(),
  );
}

/** Scrolls down by `screenCount` screens, and returns the highest number of mounted `rows`. */
export async function countMountedRows(page: Page, rows: Locator, screenCount: number) {
  const rowCounts = [];
  await page.mouse.move(195, 500);
  for (let index = 0; index < screenCount; index += 1) {
    await page.mouse.wheel(0, 700);
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(() => resolve(null), { timeout: 200 })),
    );
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    rowCounts.push(await rows.count());
  }
  return Math.max(...rowCounts);
}
