import { expect } from '@playwright/test';
import type { PostPage } from '../../src/api/schema';
import { getButton, getRadio, getTab, getText, pressButton } from '../support/controls';
import {
  createAnnouncement,
  createEvent,
  createPoll,
  createThread,
  sendRsvp,
} from '../support/factories';
import { test } from '../support/fixtures';
import { openCommunityTab, openItem, openItemAs, signIn } from '../support/navigation';
import { blockApi, disconnectNetwork, reconnectNetwork, waitUntilStored } from '../support/offline';
import { sendReply } from '../support/steps';

const OFFLINE_BANNER = /^You're offline. Last connected /;

test('acceptance 12: offline, the dashboard shows cached items and refuses a vote', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const announcement = await createAnnouncement(organizer, community);
  const poll = await createPoll(organizer, community);
  await signIn(page, member);
  await waitUntilStored(page, poll.question);
  await disconnectNetwork(page);
  await page.reload();
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(getText(page, announcement.title)).toBeVisible();

  await openItem(page, poll.question);
  await getRadio(page, 'Yes').click();
  await pressButton(page, 'Submit vote');

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getRadio(page, 'Yes')).toBeChecked();
});

test('a reply written offline survives a reload and arrives once', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const thread = await createThread(organizer, community, { body: 'Who can call them?' });
  await openItemAs(page, member, 'Discussions', thread.title);
  await waitUntilStored(page, '"body":"Who can call them?"');
  await disconnectNetwork(page);

  await sendReply(page, 'I will call today.');
  await expect(getText(page, "Sends when you're back online")).toBeVisible();
  await page.reload();
  await openCommunityTab(page, 'Discussions');
  await openItem(page, thread.title);
  await expect(getText(page, "Sends when you're back online")).toBeVisible();
  await reconnectNetwork(page);

  await expect(getButton(page, 'Message options')).toHaveCount(2);
  await expect(getText(page, 'I will call today.')).toHaveCount(1);
  const posts = await organizer.api.get<PostPage>(`/threads/${thread.id}/posts`);
  expect(posts.items.map(({ body }) => body)).toEqual(['Who can call them?', 'I will call today.']);
});

test('an RSVP queued offline is refused when the event has since filled', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const event = await createEvent(organizer, community, { capacity: 1 });
  await signIn(page, member);
  await openItem(page, event.title);
  await expect(getText(page, '1 spot left')).toBeVisible();
  await disconnectNetwork(page);
  await getRadio(page, 'Going 0').click();
  await expect(getText(page, "Sends when you're back online")).toBeVisible();

  await sendRsvp(organizer, event, 'going');
  await reconnectNetwork(page);

  await expect(getText(page, 'Not sent: Event is full')).toBeVisible();
  await expect(getRadio(page, 'Going 1')).not.toBeChecked();
});

test('visited screens open after a reload with the API down', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const announcement = await createAnnouncement(organizer, community);
  const poll = await createPoll(organizer, community);
  const thread = await createThread(organizer, community);
  const event = await createEvent(organizer, community);

  async function visitItem(title: string, expectedButton: string) {
    await openItem(page, title);
    await expect(getButton(page, expectedButton)).toBeVisible();
    await pressButton(page, 'Back');
  }

  async function visitScreens() {
    await visitItem(event.title, 'Add to my calendar');
    await getTab(page, 'Inbox').click();
    await expect(getText(page, /^Voting is open/)).toBeVisible();
    await openCommunityTab(page, 'Announcements');
    await visitItem(announcement.title, 'I have read this');
    await getTab(page, 'Polls').click();
    await visitItem(poll.question, 'Submit vote');
    await getTab(page, 'Discussions').click();
    await visitItem(thread.title, 'Message options');
    await getTab(page, 'Calendar').click();
    await getRadio(page, 'List').click();
    await expect(getText(page, event.title)).toBeVisible();
    await getTab(page, 'Members').click();
    await expect(getText(page, 'Olga Ortiz')).toBeVisible();
    await getTab(page, 'Files').click();
    await expect(getText(page, 'Bylaws')).toBeVisible();
  }

  await organizer.api.post(`/communities/${community.id}/directories`, { path: '/Bylaws' });
  await signIn(page, member);
  await visitScreens();
  await waitUntilStored(page, 'Bylaws');

  await blockApi(page);
  await page.reload();

  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await visitScreens();
});
