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
import { startPoll, submitVote } from '../support/steps';
import type { User } from '../support/users';

const TAP_INTERVAL_MS = 250;
const CLOCK_STEP_MS = 50;

/**
 * Taps one point twice, the second time after `hasChanged` has become true. The page's clock is
 * paused meanwhile, so the interval between the taps does not depend on the machine's speed.
 */
async function tapTwice(control: Locator, hasChanged: () => Promise<boolean>) {
  const { clock, mouse } = control.page();
  await control.click({ trial: true });
  await clock.pauseAt(Date.now() + 10_000);
  await control.click();
  await expect
    .poll(() => clock.runFor(CLOCK_STEP_MS).then(hasChanged), { intervals: [CLOCK_STEP_MS] })
    .toBe(true);
  await clock.runFor(TAP_INTERVAL_MS);
  // Unlike `click`, this does not wait for an enabled control.
  await mouse.down();
  await mouse.up();
  await clock.resume();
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

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Next does not publish the poll', async ({
  page,
  organizer,
  member,
  community,
}) => {
  await fillApprovalPoll(page, organizer);

  await tapTwice(getButton(page, 'Next'), () => getButton(page, 'Publish').isVisible());

  await expect(getButton(page, 'Publish')).toBeEnabled();
  const polls = await member.api.get<PagePollSummary>(`/communities/${community.id}/polls`);
  expect(polls.items).toEqual([]);
});

test('a double tap on Publish casts no ballot', async ({ page, organizer, member, community }) => {
  await fillApprovalPoll(page, organizer);
  await pressButton(page, 'Next');

  await tapTwice(getButton(page, 'Publish'), () => getButton(page, 'Submit vote').isVisible());

  await expect(page.getByRole('checkbox', { name: 'Roof' })).toBeEnabled();
  const polls = await member.api.get<PagePollSummary>(`/communities/${community.id}/polls`);
  expect(polls.items).toMatchObject([{ ballotCount: 0 }]);
});

test('a double tap on Close poll does not answer the confirmation', async ({
  page,
  secondPage,
  organizer,
  member,
  community,
}) => {
  const poll = await createPoll(organizer, community);
  await openItemAs(page, organizer, 'Polls', poll.question);
  await pressButton(page, 'Menu');

  await tapTwice(getButton(page, 'Close poll'), () => getButton(page, 'Not now').isVisible());

  await expect(getButton(page, 'Not now')).toBeEnabled();
  await openItemAs(secondPage, member, 'Polls', poll.question);
  await getRadio(secondPage, 'Yes').click();
  await submitVote(secondPage);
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

  await tapTwice(getButton(page, 'Dismiss').first(), () => getText(page, 'Buy shoes').isHidden());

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

  await tapTwice(getButton(page, 'Keep the decision').first(), () =>
    getText(page, 'Buy shoes').isHidden(),
  );

  await expect(getText(page, 'Appeals · 1')).toBeVisible();
  await expect(getButton(page, 'Keep the decision')).toHaveCount(1);
  await expect(getButton(page, 'Keep the decision')).toBeEnabled();
});
