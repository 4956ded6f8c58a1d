import { expect, type Page, test } from '@playwright/test';
import {
  getButton,
  getField,
  getHeading,
  getRadio,
  getTab,
  getText,
  pressButton,
  pressSheetButton,
} from '../support/controls';
import { buildPdf, downloadFile, pickFiles } from '../support/files';
import { openCommunityTab, openItem } from '../support/navigation';
import { readLocalStorage } from '../support/offline';
import {
  closePoll,
  reportPost,
  setDateTime,
  signUp,
  startPoll,
  submitVote,
} from '../support/steps';

// The tests start from an empty database, use only the screens, and build on each other.
test.describe.configure({ mode: 'serial' });

let olga: Page;
let mia: Page;
let ben: Page;
let cora: Page;

const listPages = () => [olga, mia, ben, cora];

async function openNotification(page: Page, title: string) {
  await getTab(page, 'Inbox').click();
  await getButton(page, new RegExp(`^${title}`))
    .first()
    .click();
}

test.beforeAll(async ({ browser }) => {
  olga = await browser.newPage();
  mia = await browser.newPage();
  ben = await browser.newPage();
  cora = await browser.newPage();
});

test.beforeEach(() => Promise.all(listPages().map((page) => page.goto('/'))));

test.afterEach(async () => {
  for (const page of listPages()) expect(await page.pageErrors()).toEqual([]);
});

test.afterAll(() => Promise.all(listPages().map((page) => page.close())));

test('a new user creates a union and approves three tenants', async () => {
  await signUp(olga, 'Olga Ortiz');
  await getRadio(olga, 'Create').click();
  await getField(olga, 'Name').fill('Elm St Tenants');
  await olga.getByRole('switch', { name: 'Approve new members' }).check();
  await pressButton(olga, 'Create community');
  await pressButton(olga, /Invite your members/);
  const inviteCode = await getText(olga, /[A-Z\d]{4} [A-Z\d]{4}/).innerText();

  const tenants = { 'Mia Moreau': mia, 'Ben Baker': ben, 'Cora Chen': cora };
  for (const [name, page] of Object.entries(tenants)) {
    await signUp(page, name);
    await getField(page, 'Invite code').fill(inviteCode.toLowerCase());
    await pressButton(page, 'Ask to join');
    await expect(getHeading(page, 'Waiting for approval')).toBeVisible();
  }

  await openItem(olga, 'Join requests');
  for (const pendingCount of [3, 2, 1]) {
    await expect(getButton(olga, 'Approve')).toHaveCount(pendingCount);
    await getButton(olga, 'Approve').first().click();
  }

  for (const page of Object.values(tenants)) {
    await expect(getText(page, 'No announcements yet')).toBeVisible();
  }
});

test('a tenant has access to only one of two buildings', async () => {
  await openItem(olga, 'Elm St Tenants');
  for (const [building, tenant] of Object.entries({ A: 'Mia Moreau', B: 'Ben Baker' })) {
    await pressButton(olga, 'New sub-community');
    await getField(olga, 'Name').fill(`Building ${building}`);
    await pressButton(olga, 'Create');
    await pressButton(olga, `Add ${tenant}`);
    await pressButton(olga, 'Done');
  }

  await openItem(mia, 'Elm St Tenants');
  await getRadio(mia, 'Building B').click();
  await expect(getText(mia, "You aren't in Building B")).toBeVisible();
  await getRadio(mia, 'Building A').click();
  await expect(getText(mia, 'No announcements yet')).toBeVisible();
});

test('a secret motion reaches quorum and passes with exactly two thirds', async () => {
  await openCommunityTab(olga, 'Polls');
  await startPoll(olga, 'Yes / no / abstain');
  await getField(olga, 'Question').fill('Start a rent strike?');
  await pressButton(olga, 'Next');
  await olga.getByRole('switch', { name: 'Anonymous vote' }).check();
  await pressButton(olga, 'More options');
  await pressButton(olga, /^Yes votes needed to pass/);
  await getRadio(olga, 'At least two thirds').click();
  await getField(olga, 'Quorum (optional)').fill('75');
  await pressButton(olga, 'Publish');

  await openItem(mia, 'Start a rent strike?');
  await openItem(ben, 'Start a rent strike?');
  for (const page of [olga, mia, ben]) {
    await getRadio(page, page === ben ? 'No' : 'Yes').click();
    await submitVote(page);
  }
  await closePoll(olga);
  await pressButton(olga, 'Say what happens next');
  await getField(olga, 'Message').fill('We withhold rent from the first.');
  await pressButton(olga, 'Publish');

  await expect(getText(mia, 'We withhold rent from the first.')).toBeVisible();
  await expect(getHeading(mia, 'Passed')).toBeVisible();
  await expect(getText(mia, 'Needed: two thirds of yes and no votes')).toBeVisible();
  await expect(getText(mia, '3 of 4 voted')).toBeVisible();
  await expect(getText(mia, 'Quorum reached')).toBeVisible();
  await expect(getText(mia, /^(Who voted for what|Your vote)$/)).toHaveCount(0);
  expect(await readLocalStorage(mia)).not.toContain('"choice":"yes"');
});

test('the best slot of a date poll becomes a meeting', async () => {
  const nextYear = new Date().getFullYear() + 1;
  await openCommunityTab(olga, 'Polls');
  await startPoll(olga, 'Date poll');
  await getField(olga, 'Question').fill('When can we meet?');
  await setDateTime(olga, /^Option 1/, `${nextYear}-05-11T19:00`);
  await setDateTime(olga, /^Option 2/, `${nextYear}-05-12T19:30`);
  await pressButton(olga, 'Next');
  await pressButton(olga, 'Publish');

  await openItem(mia, 'When can we meet?');
  await getRadio(mia, /May\s11.+: Maybe$/).click();
  await getRadio(mia, /May\s12.+: Yes$/).click();
  await submitVote(mia);
  await closePoll(olga);
  await pressButton(olga, 'Create event');
  await getField(olga, 'Title').fill('Spring meeting');
  await pressButton(olga, 'Publish');
  await openNotification(ben, 'Spring meeting');
  await getRadio(ben, 'Going 0').click();

  await expect(getRadio(ben, 'Going 1')).toBeChecked();
  await expect(getText(ben, /day, May 12/)).toBeVisible();
  await expect(getText(ben, /^7:30/)).toBeVisible();
});

test('a tenant downloads the minutes from the dashboard', async () => {
  const minutes = buildPdf('May meeting.pdf');
  await openCommunityTab(olga, 'Files');
  await pressButton(olga, 'New folder');
  await getField(olga, 'Name').fill('Minutes');
  await pressButton(olga, 'Save');
  await openItem(olga, 'Minutes');
  await pressButton(olga, 'Upload');
  await pickFiles(olga, 'Choose files', minutes);

  await openItem(mia, 'May meeting.pdf');
  const download = await downloadFile(mia, 'Download or share');

  expect(download.buffer).toEqual(minutes.buffer);
  await expect(getText(mia, 'Minutes')).toBeVisible();
});

test('a reported post is hidden, appealed and restored', async () => {
  await openCommunityTab(ben, 'Discussions');
  await pressButton(ben, 'New discussion');
  await getField(ben, 'Title').fill('Call the landlord');
  await getField(ben, 'Message').fill('His number is 555-0100.');
  await pressButton(ben, 'Start discussion');
  await openItem(mia, 'Call the landlord');
  await reportPost(mia, 'Private info');

  await openNotification(olga, 'A report needs review');
  await pressButton(olga, 'Hide');
  await pressSheetButton(olga, 'Hide');
  await expect(getText(mia, 'Hidden by moderation')).toBeVisible();

  await pressButton(ben, 'See the decision or appeal');
  await pressButton(ben, 'Appeal this decision');
  await getField(ben, 'Why should it be undone?').fill('That is the public office number.');
  await pressButton(ben, 'Send appeal');
  await getRadio(olga, /^Appeals/).click();
  await expect(getText(olga, 'That is the public office number.')).toBeVisible();
  await pressButton(olga, 'Restore');

  await expect(getText(ben, 'Appeal accepted. The decision was undone.')).toBeVisible();
  await expect(getText(mia, 'His number is 555-0100.')).toBeVisible();
});

test('the only organizer names a successor and deletes the account', async () => {
  await getTab(olga, 'Settings').click();
  await pressButton(olga, 'Request data deletion');
  await pressButton(olga, /^New organizer of Elm St Tenants/);
  await getRadio(olga, /^Ben Baker/).click();
  await pressButton(olga, 'Delete my account');
  await pressSheetButton(olga, 'Delete my account');

  await expect(getField(olga, 'E-mail address')).toBeEmpty();
  await openCommunityTab(ben, 'Members');
  await expect(getButton(ben, /^Ben Baker \(you\).+Organizer$/)).toBeVisible();
  await openItem(cora, 'May meeting.pdf');
  await expect(getText(cora, 'Deleted member')).toBeVisible();
});
