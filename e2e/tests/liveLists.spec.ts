import { expect, type Page } from '@playwright/test';
import { getButton, getTab, getText, selectMenuAction } from '../support/controls';
import {
  buildRootPostTarget,
  castBallot,
  createAnnouncement,
  createEvent,
  createPoll,
  createPost,
  createReport,
  createThread,
  sendRsvp,
} from '../support/factories';
import { test } from '../support/fixtures';
import { openCommunityTab, openItemAs, signIn } from '../support/navigation';

const expectWithin5Seconds = expect.configure({ timeout: 5000 });

/** An assertion retries with a growing interval, which is too coarse for this limit. */
async function expectTextWithin1Second(page: Page, expectedText: string) {
  await page.waitForFunction((text) => document.body.innerText.includes(text), expectedText, {
    timeout: 1000,
    polling: 50,
  });
}

test('a list shows confirmations', async ({ page, organizer, community, member }) => {
  const announcement = await createAnnouncement(organizer, community);
  await signIn(page, organizer);
  await openCommunityTab(page, 'Announcements');
  await expect(getText(page, /0\/2 acknowledged/)).toBeVisible();

  await member.api.put(`/announcements/${announcement.id}/acknowledgement`);

  await expectWithin5Seconds(getText(page, /1\/2 acknowledged/)).toBeVisible();
});

test('a list behind another tab shows the turnout', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const poll = await createPoll(organizer, community);
  await signIn(page, organizer);
  await openCommunityTab(page, 'Polls');
  await expect(getText(page, '0 of 2 voted')).toBeVisible();
  await getTab(page, 'Files').click();

  await castBallot(member, poll, { kind: 'yes_no', choice: 'yes' });

  await getTab(page, 'Polls').click();
  await expectWithin5Seconds(getText(page, '1 of 2 voted')).toBeVisible();
});

for (const screenName of ['Home', 'Calendar'] as const) {
  test(`${screenName} stops calling an event full`, async ({
    page,
    organizer,
    community,
    member,
  }) => {
    const event = await createEvent(organizer, community, {
      capacity: 1,
      startsAt: new Date().toISOString(),
    });
    await sendRsvp(member, event, 'going');
    await signIn(page, organizer);
    if (screenName === 'Calendar') await openCommunityTab(page, screenName);
    await expect(getText(page, 'Full')).toBeVisible();

    await sendRsvp(member, event, 'no');

    await expectWithin5Seconds(getText(page, 'Full')).toBeHidden();
  });
}

test('Members follows a member from joining to leaving', async ({
  page,
  organizer,
  community,
  member,
  addMember,
}) => {
  await signIn(page, member);
  await openCommunityTab(page, 'Members');
  await expect(getText(page, 'Olga Ortiz')).toBeVisible();
  const row = getButton(page, /Ben Baker/);

  const newcomer = await addMember('Ben Baker');
  await expectWithin5Seconds(row).toBeVisible();

  const path = `/communities/${community.id}/members/${newcomer.id}`;
  await organizer.api.patch(path, { role: 'moderator' });
  await expectWithin5Seconds(row).toContainText('Moderator');

  await newcomer.api.delete(path);
  await expectWithin5Seconds(row).toBeHidden();
});

test('Members drops a deleted account', async ({ page, organizer, member }) => {
  await signIn(page, organizer);
  await openCommunityTab(page, 'Members');
  await expect(getText(page, 'Mia Moreau')).toBeVisible();

  await member.api.post('/me/deletion-request', {});

  await expectWithin5Seconds(getText(page, 'Mia Moreau')).toBeHidden();
});

test.describe('with a second organizer', () => {
  test.beforeEach(async ({ organizer, community, member }) => {
    const path = `/communities/${community.id}/members/${member.id}`;
    await organizer.api.patch(path, { role: 'organizer' });
  });

  test('a handled join request leaves the list', async ({
    page,
    organizer,
    community,
    member,
    addMember,
  }) => {
    await organizer.api.patch(`/communities/${community.id}`, { requiresApproval: true });
    const applicant = await addMember('Ben Baker');
    await openItemAs(page, organizer, 'Members', 'Join requests');
    await expect(getText(page, 'Ben Baker')).toBeVisible();

    await member.api.post(`/communities/${community.id}/join-requests/${applicant.id}/decline`);

    await expectWithin5Seconds(getText(page, 'Nobody is waiting')).toBeVisible();
  });

  test('a handled report leaves the queue', async ({
    page,
    organizer,
    community,
    member,
    addMember,
  }) => {
    const thread = await createThread(await addMember('Sam Stone'), community);
    await createReport(member, { ...buildRootPostTarget(thread), reason: 'spam' });
    await signIn(page, organizer);
    await openCommunityTab(page, 'Polls');
    await selectMenuAction(page, /^Moderation/);
    await expect(getText(page, '1 report')).toBeVisible();

    await member.api.post('/moderation-actions', {
      ...buildRootPostTarget(thread),
      action: 'dismiss',
    });

    await expectWithin5Seconds(getText(page, 'Nothing to review')).toBeVisible();
  });
});

test('each of two consecutive replies appears within a second', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const thread = await createThread(organizer, community);
  await openItemAs(page, member, 'Discussions', thread.title);
  await expect(getButton(page, 'Message options')).toBeVisible();

  for (const body of ['I will call today.', 'They come tomorrow.']) {
    await createPost(organizer, thread, { body });

    await expectTextWithin1Second(page, body);
  }
});

test('new content appears on Home within a second', async ({
  page,
  organizer,
  community,
  member,
}) => {
  await signIn(page, member);
  await expect(getText(page, "You're all caught up")).toBeVisible();

  const poll = await createPoll(organizer, community);
  await expectTextWithin1Second(page, poll.question);

  const announcement = await createAnnouncement(organizer, community);
  await expectTextWithin1Second(page, announcement.title);
});
