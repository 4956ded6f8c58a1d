import { expect, type Page } from '@playwright/test';
import { getButton, getField, getText, pressButton } from '../support/controls';
import { pickFiles } from '../support/files';
import { test } from '../support/fixtures';
import { openCommunityTab, openItem, signIn } from '../support/navigation';
import { type User } from '../support/users';

async function writeAnnouncement(page: Page, author: User) {
  await signIn(page, author);
  await openCommunityTab(page, 'Announcements');
  await pressButton(page, 'New announcement');
  await getField(page, 'Title').fill('Leak in the basement');
  await getField(page, 'Message').fill('Please move your bicycles.');
}

test('acceptance 3: the organizer sees 1/2 after a member acknowledges', async ({
  page,
  secondPage,
  organizer,
  member,
}) => {
  await writeAnnouncement(page, organizer);
  await page.getByRole('switch', { name: 'Ask readers to confirm' }).check();
  await pressButton(page, 'Publish');
  await expect(getText(page, '0/2 acknowledged')).toBeVisible();

  await signIn(secondPage, member);
  await openItem(secondPage, 'Leak in the basement');
  await pressButton(secondPage, 'I have read this');

  await expect(getText(page, '1/2 acknowledged')).toBeVisible();
});

test('a member sees the photo attached to an announcement', async ({
  page,
  secondPage,
  organizer,
  member,
}) => {
  await writeAnnouncement(page, organizer);

  await pressButton(page, 'Add photos');
  await pickFiles(page, 'Choose from library', 'assets/icon.png');
  await expect(getButton(page, /^Describe/)).toBeVisible();
  await pressButton(page, 'Publish');

  await signIn(secondPage, member);
  await openItem(secondPage, 'Leak in the basement');
  await expect(getButton(secondPage, 'Photo').locator('img')).toHaveJSProperty('naturalWidth', 720);
});
