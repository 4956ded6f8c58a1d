import { expect, type Locator } from '@playwright/test';
import {
  getButton,
  getField,
  getHeading,
  getRadio,
  getTab,
  getText,
  pressButton,
  pressSheetButton,
} from '../support/controls';
import { createAnnouncement, createThread } from '../support/factories';
import { test } from '../support/fixtures';
import { openItem, openItemAs, signIn } from '../support/navigation';
import { readLocalStorage, waitUntilStored } from '../support/offline';
import { signUp } from '../support/steps';

function getLeftEdge(locator: Locator): Promise<number> {
  return locator.evaluate((element) => element.getBoundingClientRect().left);
}

test('acceptance 11: Arabic mirrors the tabs and the navigation', async ({ page, member }) => {
  await signIn(page, member);
  await getTab(page, 'Settings').click();
  await pressButton(page, /^Language/);

  await Promise.all([page.waitForEvent('load'), getRadio(page, 'العربية').click()]);

  await expect.poll(() => getLeftEdge(getTab(page, 'الرئيسية'))).toBeGreaterThan(260);
  await expect.poll(() => getLeftEdge(getTab(page, 'الإعدادات'))).toBeLessThan(30);
  await getTab(page, 'المجتمعات').click();
  await openItem(page, 'Elm St Tenants');
  await expect.poll(() => getLeftEdge(getButton(page, 'رجوع'))).toBeGreaterThan(260);
  await expect.poll(() => getLeftEdge(getTab(page, 'الإعلانات'))).toBeGreaterThan(260);
  await expect.poll(() => getLeftEdge(getTab(page, 'الأعضاء'))).toBeLessThan(30);
});

test('after sign-out the next user sees nothing of the previous one', async ({
  page,
  organizer,
  community,
  member,
}) => {
  await createAnnouncement(organizer, community, { title: 'Secret announcement' });
  const thread = await createThread(organizer, community, { title: 'Secret thread' });
  const previousUserData = new RegExp(
    `Secret|Elm St|Mia Moreau|${member.email}|${member.id}|${community.id}`,
  );
  await openItemAs(page, member, 'Discussions', thread.title);
  await getField(page, 'Write a reply').fill('Secret draft');
  await waitUntilStored(page, 'Secret draft');
  await waitUntilStored(page, 'Secret announcement');
  await page.reload();

  await getTab(page, 'Settings').click();
  await pressButton(page, 'Sign out');
  await expect(getText(page, /^You have 1 unsent item or draft/)).toBeVisible();
  await pressSheetButton(page, 'Sign out');
  await signUp(page, 'Noor Nasser');
  await expect(getHeading(page, 'Find your people')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getText(page, 'No community yet')).toBeVisible();
  await getTab(page, 'Inbox').click();
  await expect(getText(page, 'No alerts')).toBeVisible();
  await expect(page.getByText(previousUserData)).toHaveCount(0);
  expect(await readLocalStorage(page)).not.toMatch(previousUserData);
});
