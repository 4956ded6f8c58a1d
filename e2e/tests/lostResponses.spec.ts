import { expect, type Page } from '@playwright/test';
import {
  getButton,
  getField,
  getHeading,
  getRadio,
  getTab,
  getText,
  pressButton,
  pressSheetButton,
  selectMenuAction,
} from '../support/controls';
import { buildPdf, pickFiles } from '../support/files';
import { test } from '../support/fixtures';
import { openCommunityTab, openItem, signIn } from '../support/navigation';
import { startPoll } from '../support/steps';
import type { User } from '../support/users';

/** Presses the button. The server handles its POST, and the app gets `status` instead. */
async function submitAndDropResponse(page: Page, buttonName: string, status = 504) {
  await page.route(/\/communities/, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.fulfill({ status });
  });
  await Promise.all([
    page.waitForResponse((response) => response.status() === status),
    pressButton(page, buttonName),
  ]);
  await page.unrouteAll({ behavior: 'wait' });
}

async function listItems(user: User, path: string) {
  return (await user.api.get<{ items: object[] }>(path)).items;
}

test('a corrected announcement is published once, with its attachment', async ({
  page,
  secondPage,
  organizer,
  member,
}) => {
  await signIn(page, organizer);
  await openCommunityTab(page, 'Announcements');
  await pressButton(page, 'New announcement');
  await getField(page, 'Title').fill('Leak in the basment');
  await getField(page, 'Message').fill('Please move your bicycles.');
  await pickFiles(page, 'Attach a file', buildPdf('Plan.pdf'));
  await expect(getButton(page, 'Remove Plan.pdf')).toBeVisible();
  await submitAndDropResponse(page, 'Publish');

  await getField(page, 'Title').fill('Leak in the basement');
  await pressButton(page, 'Publish');

  await expect(getText(page, '0/2 acknowledged')).toBeVisible();
  await signIn(secondPage, member);
  await expect(getText(secondPage, /^Leak in the/)).toHaveText(['Leak in the basement']);
  await openItem(secondPage, 'Leak in the basement');
  await expect(getText(secondPage, 'Plan.pdf')).toBeVisible();
});

test('a file that is attached for another audience before the retry is published', async ({
  page,
  secondPage,
  organizer,
  member,
  community,
}) => {
  await organizer.api.post(`/communities/${community.id}/sub-communities`, { name: 'Building A' });
  await signIn(page, organizer);
  await openCommunityTab(page, 'Announcements');
  await pressButton(page, 'New announcement');
  await getField(page, 'Title').fill('Leak in the basement');
  await getField(page, 'Message').fill('Please move your bicycles.');
  await submitAndDropResponse(page, 'Publish');

  await pressButton(page, /^Who is it for/);
  await getRadio(page, /Building A/).click();
  await pickFiles(page, 'Attach a file', buildPdf('Plan.pdf'));
  await expect(getButton(page, 'Remove Plan.pdf')).toBeVisible();
  await pressButton(page, 'Publish');
  await pressSheetButton(page, 'Save there');

  await expect(getText(page, '0/2 acknowledged')).toBeVisible();
  await signIn(secondPage, member);
  await openItem(secondPage, 'Leak in the basement');
  await expect(getText(secondPage, 'Plan.pdf')).toBeVisible();
});

test('a corrected poll is published once', async ({ page, organizer, member, community }) => {
  await signIn(page, organizer);
  await openCommunityTab(page, 'Polls');
  await startPoll(page, 'Yes / no');
  await getField(page, 'Question').fill('Hire a layer?');
  await pressButton(page, 'Next');
  await submitAndDropResponse(page, 'Publish');

  await pressButton(page, 'Back');
  await getField(page, 'Question').fill('Hire a lawyer?');
  await pressButton(page, 'Next');
  await pressButton(page, 'Publish');

  await expect(getButton(page, 'Submit vote')).toBeVisible();
  expect(await listItems(member, `/communities/${community.id}/polls`)).toMatchObject([
    { question: 'Hire a lawyer?' },
  ]);
});

test('an event is published once although its audience changed before the retry', async ({
  page,
  organizer,
  member,
  community,
}) => {
  const path = `/communities/${community.id}`;
  const building = await organizer.api.post<{ id: string }>(`${path}/sub-communities`, {
    name: 'Building A',
  });
  await signIn(page, organizer);
  await openCommunityTab(page, 'Calendar');
  await pressButton(page, 'New event');
  await getField(page, 'Title').fill('Picnik');
  await submitAndDropResponse(page, 'Publish');

  await getField(page, 'Title').fill('Picnic');
  await pressButton(page, /^Who is it for/);
  await getRadio(page, /Building A/).click();
  await pressButton(page, 'Publish');
  await pressSheetButton(page, 'Save there');

  await expect(getButton(page, 'Menu')).toBeVisible();
  expect(await listItems(member, `${path}/events`)).toMatchObject([{ title: 'Picnic' }]);
  expect(await listItems(organizer, `/communities/${building.id}/events`)).toEqual([]);
});

test('a corrected discussion is started once', async ({ page, organizer, member, community }) => {
  await signIn(page, member);
  await openCommunityTab(page, 'Discussions');
  await pressButton(page, 'New discussion');
  await getField(page, 'Title').fill('Rent strik');
  await getField(page, 'Message').fill('Who is in');
  // After a timeout the outbox would take the discussion over.
  await submitAndDropResponse(page, 'Start discussion', 500);

  await getField(page, 'Title').fill('Rent strike');
  await getField(page, 'Message').fill('Who is in?');
  await pressButton(page, 'Start discussion');

  await expect(getField(page, 'Write a reply')).toBeVisible();
  expect(await listItems(organizer, `/communities/${community.id}/threads`)).toMatchObject([
    { title: 'Rent strike', latestExcerpt: 'Who is in?' },
  ]);
});

test('a corrected sub-community is created once', async ({ page, organizer, member }) => {
  await signIn(page, organizer);
  await openCommunityTab(page, 'Announcements');
  await selectMenuAction(page, 'Sub-communities');
  await pressButton(page, 'New sub-community');
  await getField(page, 'Name').fill('Flor 1');
  await submitAndDropResponse(page, 'Create');

  await getField(page, 'Name').fill('Floor 1');
  await pressButton(page, 'Create');

  await expect(getHeading(page, /^Add members/)).toBeVisible();
  expect(await listItems(member, '/communities')).toMatchObject([
    { name: 'Elm St Tenants' },
    { name: 'Floor 1' },
  ]);
});

test('a corrected community is created once', async ({ page, member }) => {
  await signIn(page, member);
  await getTab(page, 'Communities').click();
  await pressButton(page, 'Join or create');
  await getRadio(page, 'Create').click();
  await getField(page, 'Name').fill('Garden clb');
  await submitAndDropResponse(page, 'Create community');

  await getField(page, 'Name').fill('Garden club');
  await pressButton(page, 'Create community');

  await expect(getTab(page, 'Home')).toBeVisible();
  expect(await listItems(member, '/communities')).toMatchObject([
    { name: 'Elm St Tenants' },
    { name: 'Garden club' },
  ]);
});
