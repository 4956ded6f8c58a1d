import { type APIRequestContext, expect, type Page } from '@playwright/test';
import { createApiClient } from './api';
import {
  getButton,
  getField,
  getRadio,
  getText,
  pressButton,
  pressSheetButton,
  selectMenuAction,
} from './controls';
import { generateEmail } from './users';

async function readEmailedCode(request: APIRequestContext, email: string): Promise<string> {
  const path = `/dev/sign-in-code?email=${encodeURIComponent(email)}`;
  const { code } = await createApiClient(request).get<{ code: string | null }>(path);
  return code ?? '';
}

/** Registers a new address through the e-mail, code and name screens. */
export async function signUp(page: Page, displayName: string, request = page.request) {
  const email = generateEmail();
  await getField(page, 'E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await expect.poll(() => readEmailedCode(request, email)).toMatch(/^\d{8}$/);
  await getField(page, 'Sign-in code').fill(await readEmailedCode(request, email));
  await getField(page, 'Your name').fill(displayName);
  await pressButton(page, 'Continue');
}

/** Navigates from the Polls tab to the question step of the editor. */
export async function startPoll(page: Page, kindName: string) {
  await pressButton(page, 'New poll');
  await page
    .getByRole('radio')
    .filter({ has: page.getByText(kindName, { exact: true }) })
    .click();
}

export async function submitVote(page: Page) {
  await pressButton(page, 'Submit vote');
  await expect(getButton(page, 'Change my vote')).toBeVisible();
}

export async function closePoll(page: Page) {
  await selectMenuAction(page, 'Close poll');
  await expect(getText(page, 'Close this poll now?')).toBeVisible();
  await pressSheetButton(page, 'Close poll');
  await expect(getText(page, /^Closed early by/)).toBeVisible();
}

export async function sendReply(page: Page, body: string) {
  await getField(page, 'Write a reply').fill(body);
  await pressButton(page, 'Send');
}

/** Reports the only post of the open thread. */
export async function reportPost(page: Page, reason: string) {
  await pressButton(page, 'Message options');
  await pressSheetButton(page, 'Report');
  await getRadio(page, reason).click();
  await pressButton(page, 'Send report');
  await expect(getButton(page, 'Send report')).toBeHidden();
}

export async function setDateTime(page: Page, fieldName: RegExp, localDateTime: string) {
  await pressButton(page, fieldName);
  await page.getByLabel('Date or time').fill(localDateTime);
  await pressButton(page, 'Done');
}

/** The handle has no role, and follows the last arrow of its row. */
function getDragHandle(page: Page, optionLabel: string) {
  return getButton(page, `Move ${optionLabel} down`).locator('xpath=../following-sibling::*');
}

export async function startDrag(page: Page, optionLabel: string) {
  const arrow = getButton(page, `Move ${optionLabel} down`);
  const getWidth = () => arrow.evaluate((element) => element.getBoundingClientRect().width);
  await getDragHandle(page, optionLabel).hover();
  const initialWidth = await getWidth();
  await page.mouse.down();
  // A long press starts the drag, which enlarges the row.
  await expect.poll(getWidth).toBeGreaterThan(initialWidth);
}
