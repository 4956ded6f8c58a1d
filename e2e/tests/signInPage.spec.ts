import { expect, test } from '@playwright/test';

const LINK = '/links/sign-in#email=maria%2Bunion%40example.org&code=04561298';

test('the sign-in page passes the fragment on to the app', async ({ page }) => {
  await page.goto(LINK);

  await expect(page.getByRole('link', { name: 'Open in Convoca' })).toHaveAttribute(
    'href',
    /^convoca:\/\/sign-in\?server=[^&]+&email=maria%2Bunion%40example\.org&code=04561298$/,
  );
});

test('the sign-in page still shows the code after a change of language', async ({ page }) => {
  await page.goto(LINK);

  await page.getByRole('link', { name: 'Español' }).click();

  await expect(page.getByRole('main')).toContainText(/Entra en Convoca.*0456 1298/s);
});
