import { expect, type Locator, type Page } from '@playwright/test';
import { waitUntilStored } from '../support/offline';

const SCREEN_TIMEOUT_MS = 20_000;
const SCROLLED_SCREEN_COUNT = 20;

export function printFigure(name: string, figure: string) {
  process.stdout.write(`| ${name} | ${figure} |\n`);
}

/** Prints the time from a click on `control` to the first frame that shows `text`. */
export async function timeClick(name: string, control: Locator, text: string) {
  await expect(control).toBeEnabled();
  const elapsedMs = await control.evaluate(
    async (element: HTMLElement, { expectedText, timeoutMs }) => {
      const isShown = () => document.body.innerText.includes(expectedText);
      // A control is disabled again for a moment after it has moved.
      while (element.ariaDisabled === 'true') await new Promise(requestAnimationFrame);
      if (isShown()) throw new Error(`text="${expectedText}" is shown before the click`);

      const startTime = performance.now();
      element.click();
      while (performance.now() - startTime < timeoutMs) {
        await new Promise(requestAnimationFrame);
        if (isShown()) return Math.round(performance.now() - startTime);
      }
      throw new Error(`text="${expectedText}" is not shown after timeoutMs=${timeoutMs}`);
    },
    { expectedText: text, timeoutMs: SCREEN_TIMEOUT_MS },
  );
  printFigure(name, `${elapsedMs} ms`);
}

/** Prints the time from a reload to the first frame that shows `text`. */
export async function timeRestart(name: string, page: Page, text: string) {
  await page.goto('/', { waitUntil: 'commit' });
  const elapsed = await page.waitForFunction(
    (expectedText) => document.body?.innerText.includes(expectedText) && performance.now(),
    text,
  );
  printFigure(name, `${Math.round(Number(await elapsed.jsonValue()))} ms`);
}

/** Leaves every later request unanswered, so that whatever appears came from the cache. */
export async function stallApi(page: Page, cachedText: string) {
  await waitUntilStored(page, JSON.stringify(cachedText));
  await page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? undefined : route.continue(),
  );
}

/** Restarts the app without a server, and times the same visit again. */
export async function timeCachedClick(
  name: string,
  page: Page,
  findControl: () => Promise<Locator>,
  text: string,
) {
  await stallApi(page, text);
  await page.goto('/');
  await timeClick(`${name}, cached`, await findControl(), text);
}

/** Scrolls down, and prints the highest number of mounted `rows`. */
export async function countMountedRows(name: string, page: Page, rows: Locator) {
  const rowCounts = [];
  await page.mouse.move(195, 500);
  for (let index = 0; index < SCROLLED_SCREEN_COUNT; index += 1) {
    await page.mouse.wheel(0, 700);
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(() => resolve(null), { timeout: 200 })),
    );
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    rowCounts.push(await rows.count());
  }
  printFigure(`${name}, while scrolling`, `${Math.max(...rowCounts)} mounted rows`);
}
