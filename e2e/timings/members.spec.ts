import { test } from '@playwright/test';
import type { PageRosterEntryResponse } from '../../src/api/schema';
import { getButton, getTab } from '../support/controls';
import { openCommunityTab } from '../support/navigation';
import {
  COMMUNITY_NAME,
  FIRST_MEMBER_NAME,
  getItem,
  MEMBER_EMAIL,
  ORGANIZER_EMAIL,
  signInMember,
} from './dataset';
import { countMountedRows, timeCachedClick, timeClick } from './measurements';

test('member directory', async ({ page }) => {
  await signInMember(page, MEMBER_EMAIL);
  async function findTab() {
    await openCommunityTab(page, 'Polls', COMMUNITY_NAME);
    return getTab(page, 'Members');
  }

  await timeClick('Member directory', await findTab(), FIRST_MEMBER_NAME);
  await countMountedRows(
    'Member directory',
    page,
    page.getByText(/Building \d/).filter({ visible: true }),
  );
  await timeCachedClick('Member directory', page, findTab, FIRST_MEMBER_NAME);
});

test('roster', async ({ page }) => {
  const { api, community } = await signInMember(page, ORGANIZER_EMAIL);
  const { items } = await api.get<PageRosterEntryResponse>(`/communities/${community.id}/roster`);
  const name = items[0]?.displayName ?? '';
  async function findRosterLink() {
    await openCommunityTab(page, 'Members', COMMUNITY_NAME);
    return getItem(page, 'Only organizers see it');
  }

  await timeClick('Member list', await findRosterLink(), name);
  await timeClick('Member list entry', getItem(page, name), 'Linked account');
  await timeClick('Entry editor', getButton(page, 'Edit'), 'Household (optional)');
  await timeCachedClick('Member list', page, findRosterLink, name);
});

test('community', async ({ page }) => {
  await signInMember(page, ORGANIZER_EMAIL);
  await openCommunityTab(page, 'Polls', COMMUNITY_NAME);
  await timeClick('About the community', getItem(page, COMMUNITY_NAME), 'Change cover');
  await timeClick('Cover editor', getButton(page, 'Change cover'), 'Choose a cover');
});
