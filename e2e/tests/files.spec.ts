import { expect } from '@playwright/test';
import { pressButton } from '../support/controls';
import { buildPdf, downloadFile, pickFiles } from '../support/files';
import { test } from '../support/fixtures';
import { openCommunityTab, openItem, signIn } from '../support/navigation';

for (const name of ['Устав 2027.pdf', 'محضر.pdf', 'Réunion 100%.pdf']) {
  test(`the file ${name} is downloaded as it was uploaded`, async ({
    page,
    organizer,
    community,
  }) => {
    const file = buildPdf(name);
    await signIn(page, organizer);
    await openCommunityTab(page, 'Files', community.name);

    await pressButton(page, 'Upload');
    await pickFiles(page, 'Choose files', file);
    await openItem(page, name);
    const download = await downloadFile(page, 'Download or share');

    expect(download).toEqual({ name, buffer: file.buffer });
  });
}

test('a transparent PNG chosen as a photo stays transparent', async ({
  page,
  organizer,
  community,
}) => {
  await signIn(page, organizer);
  await openCommunityTab(page, 'Files', community.name);

  await pressButton(page, 'Upload');
  await pickFiles(page, 'Choose photos', 'assets/notification-icon.png');
  await openItem(page, 'notification-icon.png');
  const { buffer } = await downloadFile(page, 'Download or share');

  const cornerAlpha = await page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context?.drawImage(await createImageBitmap(new Blob([Uint8Array.from(bytes)])), 0, 0);
      return context?.getImageData(0, 0, 1, 1).data[3];
    },
    [...buffer],
  );
  expect(cornerAlpha).toBe(0);
});
