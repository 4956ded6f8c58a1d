import { expect, type Page } from '@playwright/test';
import { getField, getRadio, getTab, getText, pressButton } from '../../support/controls';
import { buildPdf, downloadFile, pickFiles } from '../../support/files';
import { test } from '../../support/fixtures';
import { openCommunityTab, openItem, signIn } from '../../support/navigation';
import { closePoll, startPoll, submitVote } from '../../support/steps';

async function setDateTime(page: Page, fieldName: RegExp, localDateTime: string) {
  await pressButton(page, fieldName);
  await page.getByLabel('Date or time').fill(localDateTime);
  await pressButton(page, 'Done');
}

test('an organizer schedules a meeting from the best slot of a date poll', async ({
  page,
  secondPage,
  organizer,
  member,
}) => {
  const nextYear = new Date().getFullYear() + 1;

  await test.step('the organizer offers two evenings', async () => {
    await signIn(page, organizer);
    await openCommunityTab(page, 'Polls');
    await startPoll(page, 'Date poll');
    await getField(page, 'Question').fill('When can we meet?');
    await setDateTime(page, /^Option 1/, `${nextYear}-05-11T19:00`);
    await setDateTime(page, /^Option 2/, `${nextYear}-05-12T19:30`);
    await pressButton(page, 'Next');
    await pressButton(page, 'Publish');
  });

  await test.step('a member prefers the second', async () => {
    await signIn(secondPage, member);
    await openItem(secondPage, 'When can we meet?');
    await getRadio(secondPage, /May 11.+: Maybe$/).click();
    await getRadio(secondPage, /May 12.+: Yes$/).click();
    await submitVote(secondPage);
  });

  await test.step('the organizer creates the event from the result', async () => {
    await closePoll(page);
    await pressButton(page, 'Create event');
    await getField(page, 'Title').fill('Spring meeting');
    await pressButton(page, 'Publish');
  });

  await test.step('the member opens it from the inbox and answers', async () => {
    await pressButton(secondPage, 'Back');
    await getTab(secondPage, 'Inbox').click();
    await openItem(secondPage, 'Spring meeting');
    await getRadio(secondPage, 'Going 0').click();
    await expect(getRadio(secondPage, 'Going 1')).toBeChecked();
    await expect(getText(secondPage, /day, May 12/)).toBeVisible();
    await expect(getText(secondPage, /^7:30/)).toBeVisible();
  });
});

test('a member downloads the minutes that an organizer shared', async ({
  page,
  secondPage,
  organizer,
  member,
}) => {
  const minutes = buildPdf('May meeting.pdf');
  await signIn(page, organizer);
  await openCommunityTab(page, 'Files');
  await pressButton(page, 'New folder');
  await getField(page, 'Name').fill('Minutes');
  await pressButton(page, 'Save');
  await openItem(page, 'Minutes');
  await pressButton(page, 'Upload');
  await pickFiles(page, 'Choose files', minutes);

  await signIn(secondPage, member);
  await openItem(secondPage, 'May meeting.pdf');
  const download = await downloadFile(secondPage, 'Download or share');

  expect(download.buffer).toEqual(minutes.buffer);
  await expect(getText(secondPage, 'Minutes')).toBeVisible();
});
