import { test } from '@playwright/test';
import type { Dashboard } from '../../src/api/schema';
import { getTab, pressButton } from '../support/controls';
import { getItem, MEMBER_EMAIL, signInMember } from './dataset';
import { stallApi, timeClick, timeRestart } from './measurements';

test('first start', async ({ page }) => {
  await timeRestart('Cold start to the sign-in screen', page, 'Sign in with your e-mail');
});

test('settings, and a start from the cache', async ({ page }) => {
  const { api } = await signInMember(page, MEMBER_EMAIL);
  await getTab(page, 'Settings').click();
  await timeClick('Blocked members', getItem(page, 'Blocked members'), 'Nobody is blocked');
  await pressButton(page, 'Back');
  await timeClick('About', getItem(page, 'About Convoca'), 'Version ');
  await pressButton(page, 'Back');
  await timeClick('Servers', getItem(page, 'Change server'), 'In use');

  const { polls } = await api.get<Dashboard>('/dashboard');
  const question = polls[0]?.question ?? '';
  await stallApi(page, question);
  await timeRestart('Cold start to the cached Home', page, question);
});
