import { test } from '@playwright/test';
import { getButton, getRadio, pressButton } from '../support/controls';
import { openCommunityTab } from '../support/navigation';
import {
  COMMUNITY_NAME,
  FIRST_MEMBER_NAME,
  getItem,
  MEMBER_EMAIL,
  ORGANIZER_EMAIL,
  signInMember,
} from './dataset';
import { timeCachedClick, timeClick } from './measurements';

test('meeting for a member', async ({ page }) => {
  await signInMember(page, MEMBER_EMAIL);
  const findMeetingLink = async () => getItem(page, 'Go to the meeting');

  await timeClick('Meeting', await findMeetingLink(), 'Item 2');
  await timeClick('Agenda item', getItem(page, 'Item 2'), 'Motion 2');
  await pressButton(page, 'Back');
  await timeClick('Proxy holders', getItem(page, 'Give your proxy'), FIRST_MEMBER_NAME);
  await timeCachedClick('Meeting', page, findMeetingLink, 'Item 2');
});

test('meeting for its chair', async ({ page }) => {
  await signInMember(page, ORGANIZER_EMAIL);
  await getItem(page, 'Go to the meeting').click();

  await timeClick('Chair', getButton(page, 'Run the meeting'), 'Close the vote');
  await timeClick('Attendance', getRadio(page, /^Attendance/), FIRST_MEMBER_NAME);
  await pressButton(page, 'Back');
  await getItem(page, 'Item 2').click();
  await timeClick('Amendment editor', getButton(page, 'Add an amendment'), 'New wording');
});

test('minutes', async ({ page }) => {
  await signInMember(page, ORGANIZER_EMAIL);
  await openCommunityTab(page, 'Files', COMMUNITY_NAME);
  async function findMinutes() {
    await openCommunityTab(page, 'Files', COMMUNITY_NAME);
    await getItem(page, 'Meeting minutes').click();
    return getItem(page, 'General meeting');
  }

  await timeClick('List of minutes', getItem(page, 'Meeting minutes'), 'General meeting');
  await timeClick('Minutes', getItem(page, 'General meeting'), 'Item 2');
  await timeClick(
    'Attendees in the minutes',
    getItem(page, 'Only organizers see the names'),
    FIRST_MEMBER_NAME,
  );
  await timeCachedClick('Minutes', page, findMinutes, 'Item 2');
});
