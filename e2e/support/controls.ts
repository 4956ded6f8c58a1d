import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
/** A string matches the whole name or text; a regular expression may match a part. */
type Matcher = string | RegExp;

/** Excludes the screens that navigators keep mounted behind the current one. */
export function getText(scope: Scope, text: Matcher): Locator {
  return scope
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .locator('xpath=self::*[not(ancestor-or-self::*[@aria-hidden="true"])]');
}

export function getButton(scope: Scope, name: Matcher): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getRadio(scope: Scope, name: Matcher): Locator {
  return scope.getByRole('radio', { name, exact: true });
}

export function getField(scope: Scope, name: Matcher): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getHeading(scope: Scope, name: Matcher): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

export function getTab(scope: Scope, name: Matcher): Locator {
  return scope.getByRole('tab', { name, exact: true });
}

export async function pressButton(scope: Scope, name: Matcher) {
  await getButton(scope, name).click();
}

export async function pressSheetButton(page: Page, name: Matcher) {
  await pressButton(page.getByRole('dialog'), name);
}

export async function selectMenuAction(page: Page, name: Matcher) {
  await pressButton(page, 'Menu');
  await pressSheetButton(page, name);
}
