import { test } from '@playwright/test';
import { getButton, getTab, pressButton, selectMenuAction } from '../support/controls';
import { openCommunityTab } from '../support/navigation';
import { buildCsvFile } from '../support/roster';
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
  await countMountedRows('Member directory', page, getButton(page, /Building \d/));
  await timeCachedClick('Member directory', page, findTab, FIRST_MEMBER_NAME);
});

test('roster', async ({ page }) => {
  const { api, community } = await signInMember(page, ORGANIZER_EMAIL);
  // The dataset's entries all have an account. Household 0 is at the top of the list.
  const name = 'Ruth Weiss';
  await api.post(`/communities/${community.id}/roster`, { displayName: name, household: '0' });
  async function findRosterLink() {
    await openCommunityTab(page, 'Members', COMMUNITY_NAME);
    return getItem(page, 'Only organizers see it');
  }

  await timeClick('Member list', await findRosterLink(), name);
  await timeClick('Member list entry', getItem(page, name), 'Link to an account');
  await timeClick('Accounts to link', getButton(page, 'Link to an account'), FIRST_MEMBER_NAME);
  await pressButton(page, 'Back');
  await timeClick('Entry editor', getButton(page, 'Edit'), 'Household (optional)');
  await timeCachedClick('Member list', page, findRosterLink, name);
});

test('roster import', async ({ page }) => {
  const rows = Array.from({ length: 2_000 }, (_, index) => `Resident ${index},A${index}`);
  page.on('filechooser', (chooser) => chooser.setFiles(buildCsvFile(['Name,Household', ...rows])));
  await signInMember(page, ORGANIZER_EMAIL);
  await openCommunityTab(page, 'Polls', COMMUNITY_NAME);
  await selectMenuAction(page, 'Member list');

  await timeClick('Import preview of 2,000 rows', getButton(page, 'Import'), 'Import 2,000 people');
});

test('community', async ({ page }) => {
  await signInMember(page, ORGANIZER_EMAIL);
  await openCommunityTab(page, 'Polls', COMMUNITY_NAME);
  await timeClick('About the community', getItem(page, COMMUNITY_NAME), 'Change cover');
  await timeClick('Cover editor', getButton(page, 'Change cover'), 'Choose a cover');
});
