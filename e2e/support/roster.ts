import type { Page } from '@playwright/test';
import { getText, pressButton, selectMenuAction } from './controls';
import { pickFiles } from './files';

export function buildCsvFile(lines: string[]) {
  return { name: 'residents.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

/** Starts in an organizer's root community, and ends on its member list. */
export async function importRoster(page: Page, lines: string[]) {
  await selectMenuAction(page, 'Member list');
  await pickFiles(page, 'Import', buildCsvFile(lines));
  await pressButton(page, /^Import \d+ p/);
  await getText(page, /^\d+ \w+ added$/).waitFor();
}
