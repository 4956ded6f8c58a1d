import { expect } from '@playwright/test';
import { getButton, getField, getText, pressButton } from '../support/controls';
import { createThread } from '../support/factories';
import { downloadFile, pickFiles } from '../support/files';
import { test } from '../support/fixtures';
import { openCommunityTab, openItem, openItemAs } from '../support/navigation';
import { disconnectNetwork, reconnectNetwork, waitUntilStored } from '../support/offline';

test('a photo posted offline survives a reload, arrives and can be shared', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const thread = await createThread(organizer, community);
  await openItemAs(page, member, 'Discussions', thread.title);
  await getField(page, 'Write a reply').fill('Third floor');
  await disconnectNetwork(page);
  await pressButton(page, 'Add photos');
  await pickFiles(page, 'Choose from library', 'assets/icon.png');
  await getButton(page, /^Describe/).waitFor();
  await pressButton(page, 'Send');
  await waitUntilStored(page, '"kind":"post"');

  await page.reload();
  await reconnectNetwork(page);

  await openCommunityTab(page, 'Discussions');
  await expect(getText(page, 'Third floor')).toBeVisible();
  await openItem(page, thread.title);
  await pressButton(page, 'Photo');
  const { name, buffer } = await downloadFile(page, 'Share photo');
  expect([name, buffer.toString('latin1', 6, 10)]).toEqual(['Photo.jpg', 'JFIF']);
});
