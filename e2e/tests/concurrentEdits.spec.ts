import { expect, type Page } from '@playwright/test';
import type { PollDetail } from '../../src/api/schema';
import {
  getButton,
  getField,
  getRadio,
  getText,
  pressButton,
  pressSheetButton,
  selectMenuAction,
} from '../support/controls';
import { createAnnouncement, createEvent, createPoll } from '../support/factories';
import { test as base } from '../support/fixtures';
import { openCommunityTab, openItemAs, signIn } from '../support/navigation';
import { waitUntilStored } from '../support/offline';
import { setDateTime } from '../support/steps';
import type { User } from '../support/users';

const ANNOUNCEMENT_TITLE = 'Water is off on Friday';

const test = base.extend<{ secondOrganizer: User }>({
  async secondOrganizer({ organizer, community, member }, provide) {
    const path = `/communities/${community.id}/members/${member.id}`;
    await organizer.api.patch(path, { role: 'organizer' });
    await provide(member);
  },
});

/** The page then learns of another user's edit only from a refusal. */
async function dropSocketEvents(page: Page) {
  await page.routeWebSocket('**/socket', () => {});
}

async function saveEditor(page: Page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Menu')).toBeVisible();
}

test("saving an event keeps the other organizer's date", async ({
  page,
  secondPage,
  organizer,
  secondOrganizer,
  community,
}) => {
  await createEvent(organizer, community);
  await dropSocketEvents(page);
  await openItemAs(page, organizer, 'Calendar', 'General meeting');
  await selectMenuAction(page, 'Edit');
  await getField(page, 'Title').fill('Annual meeting');

  await openItemAs(secondPage, secondOrganizer, 'Calendar', 'General meeting');
  await selectMenuAction(secondPage, 'Edit');
  await setDateTime(secondPage, /^Starts/, '2031-04-15T19:00');
  await saveEditor(secondPage);
  await saveEditor(page);

  await expect(getText(secondPage, 'Annual meeting')).toBeVisible();
  await expect(getText(secondPage, /April 15, 2031/)).toBeVisible();
});

test("a poll's draft keeps the other organizer's anonymity and quorum", async ({
  page,
  organizer,
  secondOrganizer,
  community,
}) => {
  const { id, kind, question, closesAt } = await createPoll(organizer, community);
  await openItemAs(page, organizer, 'Polls', question);
  await selectMenuAction(page, 'Edit');
  await getField(page, 'Question').fill('Should we go on strike?');
  await waitUntilStored(page, 'Should we go on strike?');
  await pressButton(page, 'Close');

  const changes = { anonymous: true, quorumPercent: 50 };
  await secondOrganizer.api.put(`/polls/${id}`, { kind, question, closesAt, ...changes });
  await selectMenuAction(page, 'Edit');
  await pressButton(page, 'Next');
  await saveEditor(page);

  expect(await secondOrganizer.api.get<PollDetail>(`/polls/${id}`)).toMatchObject({
    question: 'Should we go on strike?',
    anonymous: true,
    liveResults: false,
    quorumPercent: 50,
  });
});

test('renaming a community keeps "Approve new members"', async ({
  page,
  organizer,
  secondOrganizer,
  community,
}) => {
  const path = `/communities/${community.id}`;
  await signIn(page, organizer);
  await openCommunityTab(page, 'Announcements');
  await selectMenuAction(page, 'Community settings');
  await getField(page, 'Name').fill('Elm Union');

  await secondOrganizer.api.patch(path, { requiresApproval: true });
  await saveEditor(page);

  expect(await secondOrganizer.api.get(path)).toMatchObject({
    name: 'Elm Union',
    requiresApproval: true,
  });
});

test('an organizer chooses between two titles, and the other correction stays', async ({
  page,
  organizer,
  secondOrganizer,
  community,
}) => {
  const { id } = await createAnnouncement(organizer, community);
  await openItemAs(page, organizer, 'Announcements', ANNOUNCEMENT_TITLE);
  await selectMenuAction(page, 'Edit');
  await getField(page, 'Title').fill('No water on Friday');
  const edit = { title: 'Water is off on Monday', body: 'From ten until two.', requiresAck: true };
  await secondOrganizer.api.put(`/announcements/${id}`, edit);

  await pressButton(page, 'Save');
  await expect(getRadio(page, /Water is off on Monday/)).toBeVisible();
  await getRadio(page, /No water on Friday/).click();
  await pressSheetButton(page, 'Save');

  await expect(getButton(page, 'Menu')).toBeVisible();
  await expect(getText(page, 'No water on Friday')).toBeVisible();
  await expect(getText(page, 'From ten until two.')).toBeVisible();
});

test('confirming a text that has just been edited is refused, and shows the new text', async ({
  page,
  organizer,
  member,
  community,
}) => {
  const { id } = await createAnnouncement(organizer, community);
  await dropSocketEvents(page);
  await member.api.put(`/announcements/${id}/seen`);
  await openItemAs(page, member, 'Announcements', ANNOUNCEMENT_TITLE);
  await expect(getButton(page, 'I have read this')).toBeEnabled();
  const edit = { title: ANNOUNCEMENT_TITLE, body: 'For the whole week.', requiresAck: true };
  await organizer.api.put(`/announcements/${id}`, edit);

  await pressButton(page, 'I have read this');

  await expect(getText(page, 'For the whole week.')).toBeVisible();
  expect(await member.api.get(`/announcements/${id}`)).toMatchObject({ acknowledgedAt: null });
});
