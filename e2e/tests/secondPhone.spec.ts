import { expect } from '@playwright/test';
import type { Profile } from '../../src/api/schema';
import { getTab, getText } from '../support/controls';
import { test } from '../support/fixtures';
import { signIn } from '../support/navigation';
import { readLocalStorage, waitUntilStored } from '../support/offline';

test('a second phone shows a changed name', async ({ page, member }) => {
  await signIn(page, member);
  await getTab(page, 'Settings').click();
  await expect(getText(page, 'Mia Moreau')).toBeVisible();

  await member.api.patch('/me', { displayName: 'Mia Martin' });

  await expect(getText(page, 'Mia Martin')).toBeVisible();
});

test("a sign-in on an English phone keeps the account's language", async ({ page, member }) => {
  await member.api.patch('/me', { locale: 'es' });

  await signIn(page, member);

  await waitUntilStored(page, 'Elm St Tenants');
  expect((await member.api.get<Profile>('/me')).locale).toBe('es');
});

test('a second phone erases a deleted account', async ({ page, member }) => {
  await signIn(page, member);
  await waitUntilStored(page, member.email);

  await member.api.post('/me/deletion-request', {});

  await expect(getText(page, /^Your account on .+ was deleted/)).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).not.toMatch(/Mia Moreau|@example\.org/);
});
