import { test } from '@playwright/test';
import { getButton, getField, getRadio, pressButton } from '../support/controls';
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
  await timeClick('Meeting ballot', getButton(page, 'Vote now'), 'Submit vote');
  await pressButton(page, 'Back');
  await timeClick('Agenda item', getItem(page, 'Item 2'), 'Motion 2');
  await pressButton(page, 'Back');
  await timeClick('Proxy holders', getItem(page, 'Give your proxy'), FIRST_MEMBER_NAME);
  await timeCachedClick('Meeting', page, findMeetingLink, 'Item 2');
});

test('meeting for its chair', async ({ page }) => {
  await signInMember(page, ORGANIZER_EMAIL);
  await getItem(page, 'Go to the meeting').click();

  await timeClick('Chair', getButton(page, 'Run the meeting'), 'Close the vote');
  await timeClick('Show of hands', getButton(page, 'Count a show of hands'), 'Record the result');
  await pressButton(page, 'Close');

  await getField(page, 'Notes for the minutes').fill('The treasurer reported.');
  await pressButton(page, 'Add to the minutes');
  await pressButton(page, 'Options for Note');
  await timeClick('Note editor', getButton(page, 'Edit'), 'Save');
  await pressButton(page, 'Close');

  await timeClick('Attendance', getRadio(page, /^Attendance/), FIRST_MEMBER_NAME);
  await getButton(page, /^Options for/)
    .first()
    .click();
  const proxyButton = getButton(page, 'Record a signed proxy');
  await timeClick('Signed proxy', proxyButton, 'Who ', FIRST_MEMBER_NAME);
});

test('meeting editors', async ({ page }) => {
  await signInMember(page, ORGANIZER_EMAIL);
  await getItem(page, 'Go to the meeting').click();
  await pressButton(page, 'Menu');

  await timeClick('Meeting rules', getButton(page, 'Meeting rules'), 'once a vote has been held');
  await pressButton(page, 'Close');
  await timeClick('Agenda item editor', getButton(page, 'Add an item'), 'Save');
  await pressButton(page, 'Close');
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
  await timeClick('Correction editor', getButton(page, 'Add a correction'), 'Publish');
  await pressButton(page, 'Close');
  await timeClick(
    'Attendees in the minutes',
    getItem(page, 'Only organizers see the names'),
    FIRST_MEMBER_NAME,
  );
  await timeCachedClick('Minutes', page, findMinutes, 'Item 2');
});
