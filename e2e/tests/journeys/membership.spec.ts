import { expect, type Page } from '@playwright/test';
import {
  getButton,
  getField,
  getRadio,
  getTab,
  getText,
  pressButton,
  pressSheetButton,
  selectMenuAction,
} from '../../support/controls';
import { createThread } from '../../support/factories';
import { test } from '../../support/fixtures';
import { openCommunityTab, openItem, signIn } from '../../support/navigation';
import { signUp } from '../../support/steps';

async function createBuilding(page: Page, name: string) {
  await pressButton(page, 'New sub-community');
  await getField(page, 'Name').fill(name);
  await pressButton(page, 'Create');
}

test('a new user sets up a union with two buildings and approves a member', async ({
  page,
  secondPage,
}) => {
  await test.step('the organizer creates the union', async () => {
    await page.goto('/');
    await signUp(page, 'Olga Ortiz');
    await getRadio(page, 'Create').click();
    await getField(page, 'Name').fill('Elm St Tenants');
    await page.getByRole('switch', { name: 'Approve new members' }).check();
    await pressButton(page, 'Create community');
    await pressButton(page, 'Invite members');
  });

  await test.step('a tenant asks to join with the displayed code', async () => {
    const inviteCode = await getText(page, /[A-Z\d]{4}[ -][A-Z\d]{4}/).innerText();
    await secondPage.goto('/');
    await signUp(secondPage, 'Mia Moreau');
    await getField(secondPage, 'Invite code').fill(inviteCode.toLowerCase());
    await pressButton(secondPage, 'Ask to join');
    await expect(getText(secondPage, 'Waiting for approval')).toBeVisible();
  });

  await test.step('the organizer approves the request', async () => {
    await pressButton(page, 'Back');
    await openCommunityTab(page, 'Members');
    await openItem(page, 'Join requests');
    await pressButton(page, 'Approve');
    await expect(getText(page, 'Nobody is waiting')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('the organizer creates two buildings and adds the tenant to one', async () => {
    await selectMenuAction(page, 'Sub-communities');
    await createBuilding(page, 'Building A');
    await pressButton(page, 'Add Mia Moreau');
    await pressButton(page, 'Done');
    await createBuilding(page, 'Building B');
    await pressButton(page, 'Done');
  });

  await test.step('the tenant has access to that building only', async () => {
    await getRadio(secondPage, 'Building B').click();
    await expect(getText(secondPage, "You aren't in Building B")).toBeVisible();
    await getRadio(secondPage, 'Building A').click();
    await expect(getText(secondPage, 'No announcements yet')).toBeVisible();
  });
});

test('the only organizer names a successor and deletes the account', async ({
  page,
  secondPage,
  organizer,
  community,
  addMember,
}) => {
  await addMember('Ben Baker');
  const successor = await addMember('Cora Chen');
  const thread = await createThread(organizer, community);
  await signIn(page, organizer);

  await getTab(page, 'Settings').click();
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'New organizer of Elm St Tenants: Ben Baker');
  await getRadio(page, /^Cora Chen/).click();
  await pressButton(page, 'Delete my account');
  await pressSheetButton(page, 'Delete my account');

  await expect(getField(page, 'E-mail address')).toBeEmpty();
  await signIn(secondPage, successor);
  await openCommunityTab(secondPage, 'Members');
  await expect(getButton(secondPage, 'Cora Chen (you) Organizer')).toBeVisible();
  await getTab(secondPage, 'Discussions').click();
  await openItem(secondPage, thread.title);
  await expect(getText(secondPage, 'Deleted member')).toBeVisible();
  await expect(secondPage.getByText('Olga Ortiz')).toHaveCount(0);
});
