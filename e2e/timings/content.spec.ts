import { expect, test } from '@playwright/test';
import type { PageFileMetadata, PageThreadSummary, PostPage } from '../../src/api/schema';
import { getButton, getField, pressButton } from '../support/controls';
import { createAnnouncement, createThread } from '../support/factories';
import { openCommunityTab } from '../support/navigation';
import { authenticateUser } from '../support/users';
import { COMMUNITY_NAME, getItem, MEMBER_EMAIL, ORGANIZER_EMAIL, signInMember } from './dataset';
import { countMountedRows, scrollDown, timeCachedClick, timeClick } from './measurements';

const THREAD_NAME = 'Thread of 2,000 posts';

test('thread', async ({ page }) => {
  // The dataset stores no bytes for its photos.
  await page.route('**/images/**', (route) => route.fulfill({ path: 'assets/icon.png' }));
  const { api, community } = await signInMember(page, MEMBER_EMAIL);
  const threads = await api.get<PageThreadSummary>(`/communities/${community.id}/threads`);
  const thread = threads.items.find(({ replyCount }) => replyCount > 1_900);
  const posts = await api.get<PostPage>(`/threads/${thread?.id}/posts`);
  const body = posts.items[0]?.body ?? '';
  // A thread without unread posts opens at its first post on every visit.
  await api.put(`/threads/${thread?.id}/read-marker`, { lastPostNumber: thread?.lastPostNumber });
  async function findThread() {
    await openCommunityTab(page, 'Discussions', COMMUNITY_NAME);
    return getItem(page, thread?.title ?? '');
  }

  await timeClick(THREAD_NAME, await findThread(), body);
  await countMountedRows(THREAD_NAME, page, page.getByLabel('Message options'));
  await timeCachedClick(THREAD_NAME, page, findThread, body);
});

test('reactions', async ({ page }) => {
  const { user, community } = await signInMember(page, MEMBER_EMAIL);
  const thread = await createThread(user, community);
  const organizer = await authenticateUser(page.request, ORGANIZER_EMAIL);
  await organizer.api.put(`/posts/${thread.id}/reactions/like`);
  await openCommunityTab(page, 'Discussions', COMMUNITY_NAME);
  await getItem(page, thread.title).click();
  await getButton(page, 'Message options').click();

  await timeClick('Reactions', getButton(page, 'Who reacted'), 'María Ortiz');
});

test('announcement versions', async ({ page }) => {
  const { api, community } = await signInMember(page, MEMBER_EMAIL);
  const organizer = await authenticateUser(page.request, ORGANIZER_EMAIL);
  const { id, title, body } = await createAnnouncement(organizer, community);
  await api.put(`/announcements/${id}/acknowledgement`);
  await organizer.api.put(`/announcements/${id}`, { title, body: 'All day.', requiresAck: true });
  await openCommunityTab(page, 'Announcements', COMMUNITY_NAME);
  await getItem(page, title).click();

  await timeClick('Announcement versions', getButton(page, 'Read earlier versions'), body);
});

test('deleted announcements', async ({ page }) => {
  const { user, api, community } = await signInMember(page, ORGANIZER_EMAIL);
  const { id } = await createAnnouncement(user, community);
  await api.delete(`/announcements/${id}`);
  await openCommunityTab(page, 'Announcements', COMMUNITY_NAME);
  // The link follows the last page.
  const link = getButton(page, 'Deleted announcements');
  await expect(async () => {
    await scrollDown(page, 10_000);
    expect(await link.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  await timeClick('Deleted announcements', link, 'Deleted by');
});

test('directory', async ({ page }) => {
  const { api, community } = await signInMember(page, MEMBER_EMAIL);
  const path = `/communities/${community.id}/files?directoryPath=/Photos`;
  const files = await api.get<PageFileMetadata>(path);
  await openCommunityTab(page, 'Polls', COMMUNITY_NAME);
  await pressButton(page, 'Search');
  await getField(page, 'Search').fill('Photos');

  await timeClick('Folder', getItem(page, /Folder.*Tenants/), files.items[0]?.name ?? '');
});
