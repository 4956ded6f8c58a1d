import { expect } from '@playwright/test';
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

test('a list shows confirmations', async ({ page, organizer, community, member }) => {
  const announcement = await createAnnouncement(organizer, community);
  await signIn(page, organizer);
  await openCommunityTab(page, 'Announcements');
  await expect(getText(page, /0\/2 acknowledged/)).toBeVisible();

  await member.api.put(`/announcements/${announcement.id}/acknowledgement`);

  await expect(getText(page, /1\/2 acknowledged/)).toBeVisible();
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
  await expect(getText(page, '1 of 2 voted')).toBeVisible();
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

    await expect(getText(page, 'Full')).toBeHidden();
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
  await expect(row).toBeVisible();

  const path = `/communities/${community.id}/members/${newcomer.id}`;
  await organizer.api.patch(path, { role: 'moderator' });
  await expect(row).toContainText('Moderator');

  await newcomer.api.delete(path);
  await expect(row).toBeHidden();
});

test('Members drops a deleted account', async ({ page, organizer, member }) => {
  await signIn(page, organizer);
  await openCommunityTab(page, 'Members');
  await expect(getText(page, 'Mia Moreau')).toBeVisible();

  await member.api.post('/me/deletion-request', {});

  await expect(getText(page, 'Mia Moreau')).toBeHidden();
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

    await expect(getText(page, 'Nobody is waiting')).toBeVisible();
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

    await expect(getText(page, 'Nothing to review')).toBeVisible();
  });
});

test('each of two consecutive replies appears', async ({ page, organizer, community, member }) => {
  const thread = await createThread(organizer, community);
  await openItemAs(page, member, 'Discussions', thread.title);
  await expect(getButton(page, 'Message options')).toBeVisible();

  for (const body of ['I will call today.', 'They come tomorrow.']) {
    await createPost(organizer, thread, { body });

    await expect(getText(page, body)).toBeVisible();
  }
});

test('new content appears on Home', async ({ page, organizer, community, member }) => {
  await signIn(page, member);
  await expect(getText(page, "You're all caught up")).toBeVisible();

  const poll = await createPoll(organizer, community);
  await expect(getText(page, poll.question)).toBeVisible();

  const announcement = await createAnnouncement(organizer, community);
  await expect(getText(page, announcement.title)).toBeVisible();
});
