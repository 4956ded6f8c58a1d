import { expect, type Page, test } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import type { ErrorCode } from '../../src/api/schema';
import { ar } from '../../src/i18n/locales/ar';
import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';
import { fr } from '../../src/i18n/locales/fr';
import { ru } from '../../src/i18n/locales/ru';
import { getTab } from '../support/controls';
import { openSignInLink } from '../support/navigation';
import { captureStableScreen, trackPendingQueries } from './screenStability';

const VARIANTS = {
  light: { locale: 'en-US' },
  arabic: { locale: 'ar-EG' },
  spanish: { locale: 'es-MX' },
  french: { locale: 'fr-FR' },
  'russian-320': { locale: 'ru-RU', viewport: { width: 320, height: 844 } },
} as const;

const i18n = createInstance(
  {
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: en },
      ar: { translation: ar },
      es: { translation: es },
      fr: { translation: fr },
      ru: { translation: ru },
    },
  },
  () => {},
);

function createDriver(page: Page, t: TFunction, variantName: string) {
  const pendingQueries = trackPendingQueries(page);

  /** Clicks the first control whose name contains `name`, inside the open sheet if there is one. */
  async function pressControl(
    name: string,
    role: 'button' | 'radio' | 'switch' | 'checkbox' = 'button',
  ) {
    const sheet = page.getByRole('dialog');
    const scope = (await sheet.isVisible()) ? sheet : page;
    await scope.getByRole(role, { name }).first().click();
  }

  async function pressExactButton(name: string) {
    await page
      .getByRole('button', { name, exact: true })
      .last()
      .click({ position: { x: 20, y: 20 } });
  }

  return {
    page,
    t,
    pressControl,
    pressExactButton,
    goBack: () => pressExactButton(t('common.back')),
    closeOverlay: () => pressExactButton(t('common.close')),
    openTab: (name: keyof typeof en.tabs) => getTab(page, t(`tabs.${name}`)).click(),
    fillField: (name: string, text: string) =>
      page.getByRole('textbox', { name, exact: true }).fill(text),

    async signIn(userName: string, expectedElement = page.getByRole('tablist')) {
      // Another worker's sign-in can consume the seeded user's code before this page has used it.
      await expect(async () => {
        await openSignInLink(page, { email: `${userName}@example.org` });
        await expectedElement.waitFor({ timeout: 10_000 });
      }).toPass({ timeout: 60_000 });
    },

    async openCommunity(tab: keyof typeof en.tabs, name = 'Elm St Tenants') {
      await getTab(page, t('tabs.communities')).click();
      await pressControl(name);
      await getTab(page, t(`tabs.${tab}`)).click();
    },

    async selectMenuAction(name: string) {
      await pressExactButton(t('common.menu'));
      await page.getByRole('dialog').getByRole('button', { name }).first().click();
    },

    /** Merges `changes` into the responses for `url`, to show a state that the seed lacks. */
    async patchResponse(url: RegExp, changes: object) {
      await page.route(url, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
      });
    },

    /** Merges the result of `getChanges` into each item returned for `url`. */
    async patchItems<Item>(url: RegExp, getChanges: (item: Item, index: number) => Partial<Item>) {
      await page.route(url, async (route) => {
        const { items }: { items: Item[] } = await (await route.fetch()).json();
        const patchedItems = items.map((item, index) => ({ ...item, ...getChanges(item, index) }));
        await route.fulfill({ json: { items: patchedItems, nextCursor: null } });
      });
    },

    async failRequests(url: RegExp, status: number, code: ErrorCode) {
      await page.route(url, (route) => route.fulfill({ status, json: { code } }));
    },

    /** Presses a button that prints, and captures the page at the width of A4. */
    async capturePrintout(name: string, buttonName: string = t('sharing.print')) {
      const popupPromise = page.waitForEvent('popup');
      await pressControl(buttonName);
      const popup = await popupPromise;
      await popup.setViewportSize({ width: 794, height: 1123 });
      await popup.getByRole('main').waitFor();
      await popup.screenshot({ path: `screenshots/${variantName}/${name}.png`, fullPage: true });
      await popup.close();
    },

    async captureScreen(name: string, { isLoading = false } = {}) {
      // The queries of a loading state never get a response.
      if (isLoading) pendingQueries.clear();
      else await expect(page.getByRole('progressbar')).toHaveCount(0);
      await captureStableScreen(page, pendingQueries, `screenshots/${variantName}/${name}.png`);
      if (variantName !== 'light') return;

      await page.emulateMedia({ colorScheme: 'dark' });
      await captureStableScreen(page, pendingQueries, `screenshots/dark/${name}.png`);
      await page.emulateMedia({ colorScheme: 'light' });
    },
  };
}

/** Registers `visitScreens` once for each variant. The light variant also captures the dark one. */
export function captureScreens(
  title: string,
  visitScreens: (driver: ReturnType<typeof createDriver>) => Promise<void>,
) {
  for (const [variantName, options] of Object.entries(VARIANTS)) {
    test.describe(variantName, () => {
      test.use({
        ...options,
        actionTimeout: 15_000,
        timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
      });
      test(title, async ({ page }) => {
        test.slow();
        await visitScreens(createDriver(page, i18n.getFixedT(options.locale), variantName));
        await page.unrouteAll({ behavior: 'ignoreErrors' });
      });
    });
  }
}
