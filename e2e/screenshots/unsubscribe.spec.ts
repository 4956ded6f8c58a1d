import { captureScreens } from './captureScreens';

// The nil user id, signed with the development key.
const TOKEN = '00000000000000000000000000000000-749512c4bf4650654b18c2bc0f4aa809';

captureScreens('unsubscribe page', async ({ page, captureScreen }) => {
  await page.goto(`/links/unsubscribe/${TOKEN}`);
  await captureScreen('link-unsubscribe');
  await page.getByRole('button').click();
  await page.getByRole('button').waitFor({ state: 'detached' });
  await captureScreen('link-unsubscribed');
});
