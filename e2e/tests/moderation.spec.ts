import { expect } from '@playwright/test';
import type { ThreadDetail } from '../../src/api/schema';
import { getField, getText, selectMenuAction } from '../support/controls';
import {
  buildRootPostTarget,
  createModerationAction,
  createReport,
  createThread,
} from '../support/factories';
import { test } from '../support/fixtures';
import { openCommunityTab, openItemAs, signIn } from '../support/navigation';
import { reportPost } from '../support/steps';

test('acceptance 9: the third report hides a post, which is in the queue', async ({
  page,
  secondPage,
  organizer,
  community,
  member,
  addMember,
}) => {
  const thread = await createThread(await addMember('Sam Stone'), community, {
    body: 'Buy my watches',
  });
  for (const name of ['Ben Baker', 'Cora Chen']) {
    await createReport(await addMember(name), { ...buildRootPostTarget(thread), reason: 'spam' });
  }
  await openItemAs(page, member, 'Discussions', thread.title);

  await reportPost(page, 'Spam');

  await expect(getText(page, 'Hidden by moderation')).toBeVisible();
  await expect(getText(page, 'Buy my watches')).toBeHidden();
  await signIn(secondPage, organizer);
  await openCommunityTab(secondPage, 'Discussions');
  await selectMenuAction(secondPage, /^Moderation/);
  await expect(getText(secondPage, '3 reports')).toBeVisible();
  await expect(getText(secondPage, 'Hidden')).toBeVisible();
  await expect(getText(secondPage, 'Buy my watches')).toBeVisible();
});

test('acceptance 10: a muted member sees a disabled composer with the end time', async ({
  page,
  organizer,
  community,
  member,
  timezoneId,
}) => {
  const thread = await createThread(member, community);
  await createModerationAction(organizer, {
    ...buildRootPostTarget(thread),
    action: 'mute',
    muteDays: 7,
  });
  const { mute } = await member.api.get<ThreadDetail>(`/threads/${thread.id}`);
  const formatEnd = (options: Intl.DateTimeFormatOptions) =>
    new Date(mute?.until ?? '').toLocaleString('en-US', { ...options, timeZone: timezoneId });

  await openItemAs(page, member, 'Discussions', thread.title);

  const notice = getText(page, /^You are muted until/);
  await expect(notice).toContainText(formatEnd({ month: 'short', day: 'numeric' }));
  await expect(notice).toContainText(formatEnd({ timeStyle: 'short' }));
  await expect(getField(page, 'Write a reply')).not.toBeEditable();
});
