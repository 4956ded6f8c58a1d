import { test } from '@playwright/test';
import { getTab, pressButton } from '../support/controls';
import { getItem, MEMBER_EMAIL, signInMember } from './dataset';
import { stallApi, timeClick, timeStart } from './measurements';

test('first start', async ({ page }) => {
  await timeStart('Cold start to the sign-in screen', 'First visit', page, 'Sign in with');
});

test('settings, and a start from the cache', async ({ page }) => {
  await signInMember(page, MEMBER_EMAIL);
  await getTab(page, 'Settings').click();
  await timeClick('Blocked members', getItem(page, 'Blocked members'), 'Nobody is blocked');
  await pressButton(page, 'Back');
  await timeClick('About', getItem(page, 'About Convoca'), 'Version ');
  await timeClick('Servers', getItem(page, '127.'), 'In use');

  await stallApi(page);
  await timeStart('Cold start to Home', 'Cached', page, 'General meeting');
});
