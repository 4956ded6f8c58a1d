import { expect, type Locator, type Page } from '@playwright/test';
import type { PageActionResponse, PagePollSummary } from '../../src/api/schema';
import {
  getButton,
  getField,
  getRadio,
  getText,
  pressButton,
  selectMenuAction,
} from '../support/controls';
import {
  buildRootPostTarget,
  createModerationAction,
  createPoll,
  createReport,
  createThread,
} from '../support/factories';
import { test } from '../support/fixtures';
import { openCommunityTab, openItemAs, signIn } from '../support/navigation';
import { startPoll } from '../support/steps';
import type { User } from '../support/users';

/** Long enough for the next control to replace the first. */
const TAP_INTERVAL_MS = 250;

/** Taps one point twice. Unlike `click`, the second tap does not wait for an enabled control. */
async function tapTwice(control: Locator) {
  const page = control.page();
  await control.click();
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
}

async function fillApprovalPoll(page: Page, organizer: User) {
  await signIn(page, organizer);
  await openCommunityTab(page, 'Polls');
  await startPoll(page, 'Approval');
  await getField(page, 'Question').fill('What should we repair?');
  await getField(page, 'Option 1').fill('Roof');
  await getField(page, 'Option 2').fill('Boiler');
}

async function openModeration(page: Page, organizer: User) {
  await signIn(page, organizer);
  await openCommunityTab(page, 'Discussions');
  await selectMenuAction(page, /^Moderation/);
}

test('a double tap on Next does not publish the poll', async ({ page, organizer, community }) => {
  await fillApprovalPoll(page, organizer);

  await tapTwice(getButton(page, 'Next'));

  await expect(getButton(page, 'Publish')).toBeEnabled();
  const polls = await organizer.api.get<PagePollSummary>(`/communities/${community.id}/polls`);
  expect(polls.items).toEqual([]);
});

test('a double tap on Publish casts no ballot', async ({ page, organizer, community }) => {
  await fillApprovalPoll(page, organizer);
  await pressButton(page, 'Next');

  await tapTwice(getButton(page, 'Publish'));

  await expect(page.getByRole('checkbox', { name: 'Roof' })).toBeEnabled();
  const polls = await organizer.api.get<PagePollSummary>(`/communities/${community.id}/polls`);
  expect(polls.items).toMatchObject([{ ballotCount: 0 }]);
});

test('a double tap on Close poll does not answer the confirmation', async ({
  page,
  organizer,
  community,
}) => {
  const poll = await createPoll(organizer, community);
  await openItemAs(page, organizer, 'Polls', poll.question);
  await pressButton(page, 'More options');

  await tapTwice(getButton(page, 'Close poll'));

  await expect(getButton(page, 'Not now')).toBeEnabled();
  expect(await organizer.api.get(`/polls/${poll.id}`)).toMatchObject({ status: 'open' });
});

test('a double tap on Dismiss decides one report', async ({
  page,
  organizer,
  community,
  member,
  addMember,
}) => {
  const reporter = await addMember('Ben Baker');
  for (const body of ['Buy watches', 'Buy shoes']) {
    const thread = await createThread(member, community, { body });
    await createReport(reporter, { ...buildRootPostTarget(thread), reason: 'spam' });
  }
  await openModeration(page, organizer);

  await tapTwice(getButton(page, 'Dismiss').first());

  await expect(getText(page, 'Reports · 1')).toBeVisible();
  await expect(getButton(page, 'Dismiss')).toHaveCount(1);
  await expect(getButton(page, 'Dismiss')).toBeEnabled();
});

test('a double tap on Keep the decision decides one appeal', async ({
  page,
  organizer,
  community,
  member,
}) => {
  for (const body of ['Buy watches', 'Buy shoes']) {
    const thread = await createThread(member, community, { body });
    await createModerationAction(organizer, {
      ...buildRootPostTarget(thread),
      action: 'hide',
      muteDays: 1,
    });
  }
  const actionsPath = `/communities/${community.id}/moderation-actions`;
  for (const { id } of (await organizer.api.get<PageActionResponse>(actionsPath)).items) {
    await member.api.post(`/moderation-actions/${id}/appeal`, {
      text: 'The sale is for our legal fund.',
    });
  }
  await openModeration(page, organizer);
  await getRadio(page, /^Appeals/).click();

  await tapTwice(getButton(page, 'Keep the decision').first());

  await expect(getText(page, 'Appeals · 1')).toBeVisible();
  await expect(getButton(page, 'Keep the decision')).toHaveCount(1);
  await expect(getButton(page, 'Keep the decision')).toBeEnabled();
});
