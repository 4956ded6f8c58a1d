import { readFile } from 'node:fs/promises';
import type { FileChooser, Page } from '@playwright/test';
import { pressButton } from './controls';

/** The body holds every byte value, so that a text conversion on the way would change it. */
export function buildPdf(name: string) {
  const allBytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  const buffer = Buffer.concat([Buffer.from(`%PDF-1.7\n% ${name}\n`), allBytes]);
  return { name, mimeType: 'application/pdf', buffer };
}

export async function pickFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

/** The preview downloads the file that a phone passes to its share sheet. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
