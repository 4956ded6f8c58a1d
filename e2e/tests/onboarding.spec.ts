import { expect } from '@playwright/test';
import {
  getButton,
  getField,
  getHeading,
  getRadio,
  getTab,
  getText,
  pressButton,
} from '../support/controls';
import { test } from '../support/fixtures';
import { openCommunityTab, openLink, openSignInLink } from '../support/navigation';
import { signUp } from '../support/steps';
import { createUser } from '../support/users';

test('acceptance 1: a new account creates a community and is its organizer', async ({ page }) => {
  await page.goto('/');
  await signUp(page, 'Olga Ortiz');

  await getRadio(page, 'Create').click();
  await getField(page, 'Name').fill('Elm St Tenants');
  await pressButton(page, 'Create community');

  await expect(getText(page, "You're all caught up")).toBeVisible();
  await openCommunityTab(page, 'Members');
  await expect(getButton(page, 'Olga Ortiz (you) Organizer')).toBeVisible();
});

test('acceptance 2: a second user previews an invite code and joins as a member', async ({
  page,
  request,
  community,
}) => {
  await openSignInLink(page, await createUser(request, 'Mia Moreau'));

  await getField(page, 'Invite code').fill(community.inviteCode ?? '');
  await expect(getHeading(page, 'Elm St Tenants')).toBeVisible();
  await pressButton(page, 'Join Elm St Tenants');

  await getTab(page, 'Members').click();
  await pressButton(page, 'Mia Moreau (you)');
  await expect(getText(page.getByRole('dialog'), /^Member\b/)).toBeVisible();
});

test('an invite link opened while signed out is kept through sign-up', async ({
  page,
  community,
}) => {
  await openLink(page, `convoca://join?code=${community.inviteCode}`);

  await signUp(page, 'Mia Moreau');

  await expect(getButton(page, 'Join Elm St Tenants')).toBeEnabled();
});

for (const role of ['Organizer', 'Moderator', 'Member']) {
  test(`one tap on the test login ${role} reaches a filled dashboard`, async ({ page }) => {
    await page.goto('/');

    await pressButton(page, role);

    await expect(getHeading(page, 'Waiting for your vote')).toBeVisible();
    await expect(getHeading(page, 'Next 7 days')).toBeVisible();
  });
}
