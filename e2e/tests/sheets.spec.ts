import { expect, type Page } from '@playwright/test';
import { getTab, getText, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { signIn } from '../support/navigation';

async function dragHandleTo(page: Page, y: number) {
  await page.getByTestId('sheet-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, y, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(async ({ page, member }) => {
  await signIn(page, member);
  await getTab(page, 'Settings').click();
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Not now' })).toBeEnabled();
});

test('dragging the handle down closes the sheet', async ({ page }) => {
  await dragHandleTo(page, 840);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('dragging the handle up leaves the sheet open', async ({ page }) => {
  await dragHandleTo(page, 100);

  await expect(getText(page, 'Sign out?')).toBeInViewport();
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the sheet opens fully', async ({ page }) => {
    await expect(getText(page, 'Not now')).toBeInViewport({ ratio: 1 });
  });
});
