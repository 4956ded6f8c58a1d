import { expect, type Locator, type Page, test } from '@playwright/test';
import type { Figure } from './tableReporter';

const SCREEN_TIMEOUT_MS = 20_000;
/** Twice the interval at which the app writes its cache. */
const CACHE_WRITE_DELAY_MS = 2_000;
const SCROLLED_SCREEN_COUNT = 20;

function recordFigure(figure: Figure) {
  test.info().annotations.push({ type: 'figure', description: JSON.stringify(figure) });
}

function formatDuration(durationMs: number): string {
  return `${Math.round(durationMs).toLocaleString('en-US')} ms`;
}

/** Returns the time from a click on `control` to the first frame that shows all `texts`. */
async function measureClick(control: Locator, texts: string[]): Promise<number> {
  await expect(control).toBeEnabled();
  return control.evaluate(
    async (element: HTMLElement, { expectedTexts, timeoutMs }) => {
      const isShown = () => expectedTexts.every((text) => document.body.innerText.includes(text));
      // A control is disabled again for a moment after it has moved.
      while (element.ariaDisabled === 'true') await new Promise(requestAnimationFrame);
      if (isShown()) throw new Error(`texts="${expectedTexts}" are shown before the click`);

      const startTime = performance.now();
      element.click();
      while (performance.now() - startTime < timeoutMs) {
        await new Promise(requestAnimationFrame);
        if (isShown()) return performance.now() - startTime;
      }
      throw new Error(`texts="${expectedTexts}" are not shown after timeoutMs=${timeoutMs}`);
    },
    { expectedTexts: texts, timeoutMs: SCREEN_TIMEOUT_MS },
  );
}

export async function timeClick(screenName: string, control: Locator, ...texts: string[]) {
  const value = formatDuration(await measureClick(control, texts));
  recordFigure({ screenName, column: 'First visit', value });
}

/** Records the time from the start of a page load to the first frame that shows `text`. */
export async function timeStart(
  screenName: string,
  column: Figure['column'],
  page: Page,
  text: string,
) {
  await page.goto('/', { waitUntil: 'commit' });
  const elapsed = await page.waitForFunction(
    (expectedText) => document.body?.innerText.includes(expectedText) && performance.now(),
    text,
  );
  recordFigure({ screenName, column, value: formatDuration(Number(await elapsed.jsonValue())) });
}

/** Leaves every later request and socket unanswered, so that whatever appears came from the cache. */
export async function stallApi(page: Page) {
  await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
  await page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? undefined : route.fallback(),
  );
  await page.routeWebSocket('**/socket', () => undefined);
}

/** Restarts the app without a server, and times the same visit again. */
export async function timeCachedClick(
  screenName: string,
  page: Page,
  findControl: () => Promise<Locator>,
  text: string,
) {
  await stallApi(page);
  await page.goto('/');
  const value = formatDuration(await measureClick(await findControl(), [text]));
  recordFigure({ screenName, column: 'Cached', value });
}

/** Scrolls by `distance` pixels, and waits for the page of rows that this loads. */
export async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(() => resolve(null), { timeout: 200 })),
  );
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Scrolls down, and records the highest number of mounted `rows`. */
export async function countMountedRows(screenName: string, page: Page, rows: Locator) {
  const rowCounts = [];
  for (let index = 0; index < SCROLLED_SCREEN_COUNT; index += 1) {
    await scrollDown(page, 700);
    rowCounts.push(await rows.count());
  }
  recordFigure({ screenName, column: 'Mounted rows', value: String(Math.max(...rowCounts)) });
}
