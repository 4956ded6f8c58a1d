import { expect, type Page, test } from '@playwright/test';
import type { CommunityResponse } from '../../src/api/schema';
import {
  getButton,
  getField,
  getRadio,
  getText,
  pressButton,
  pressSheetButton,
  selectMenuAction,
} from '../support/controls';
import { createCommunity } from '../support/factories';
import { openCommunityTab, openItem, openSignInLink, signIn } from '../support/navigation';
import { importRoster } from '../support/roster';
import { startPoll, submitVote } from '../support/steps';
import { createUser, type User } from '../support/users';

// The tests build on each other.
test.describe.configure({ mode: 'serial' });

const COOPERATIVE = 'Birch House Co-op';
const QUESTION = 'Elect the board';
const CANDIDATES = ['Lena Berg', 'Kofi Adler', 'Sara Kim'];

let olga: Page;
let ana: Page;
let jorge: Page;
let organizer: User;
let moderator: User;
let community: CommunityResponse;

async function openElection(page: Page) {
  await page.goto('/');
  await openCommunityTab(page, 'Polls', COOPERATIVE);
  await openItem(page, QUESTION);
}

async function approveCandidates(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await submitVote(page);
}

async function openPrintedPage(page: Page, buttonName: string) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressButton(page, buttonName)]);
  return popup;
}

test.beforeAll(async ({ browser }) => {
  olga = await browser.newPage();
  ana = await browser.newPage();
  jorge = await browser.newPage();
});

test.afterEach(async () => {
  for (const page of [olga, ana, jorge]) expect(await page.pageErrors()).toEqual([]);
});

test.afterAll(() => Promise.all([olga, ana, jorge].map((page) => page.close())));

test('residents join from the imported spreadsheet', async () => {
  organizer = await createUser(olga.request, 'Olga Ortiz');
  moderator = await createUser(ana.request, 'Ana García');
  const resident = await createUser(jorge.request, 'Jorge García');
  community = await createCommunity(organizer, { name: COOPERATIVE, requiresApproval: true });
  await signIn(olga, organizer);
  await openCommunityTab(olga, 'Polls', COOPERATIVE);

  await importRoster(olga, [
    'Name;Unit;E-mail',
    `Ana García;4B;${moderator.email}`,
    `Jorge García;4B;${resident.email}`,
    'Ruth Weiss;4C;',
    'Yusuf Mansour;10A;',
    'Mei Lin;10B;',
    'Tom Becker;11A;',
  ]);
  for (const [page, user] of [
    [ana, moderator],
    [jorge, resident],
  ] as const) {
    await openSignInLink(page, user);
    await getField(page, 'Invite code').fill(community.inviteCode ?? '');
    await pressButton(page, "Yes, that's me");
    await expect(page.getByRole('tablist')).toBeVisible();
  }
});

test('each household votes once, in the app or on paper', async () => {
  await organizer.api.patch(`/communities/${community.id}/members/${moderator.id}`, {
    role: 'moderator',
  });
  await olga.goto('/');
  await openCommunityTab(olga, 'Polls', COOPERATIVE);
  await startPoll(olga, 'Approval');
  await getField(olga, 'Question').fill(QUESTION);
  await pressButton(olga, 'Add an option');
  for (const [index, name] of CANDIDATES.entries()) {
    await getField(olga, `Option ${index + 1}`).fill(name);
  }
  await pressButton(olga, 'Next');
  await pressButton(olga, 'More options');
  await getField(olga, 'Seats to fill').fill('2');
  await pressButton(olga, /^Who votes/);
  await getRadio(olga, /^One vote per household/).click();
  await getField(olga, 'Quorum (optional)').fill('70');
  await expect(getText(olga, 'At least 4 of 5 must vote.')).toBeVisible();
  await olga.getByRole('switch', { name: 'Paper ballots' }).check();
  await pressButton(olga, 'Publish');
  await pressButton(olga, /^Paper ballots/);

  await openElection(jorge);
  await expect(getText(jorge, /someone else votes for yours/)).toBeVisible();
  await openElection(ana);
  await expect(getText(ana, /can see whether you voted, never how/)).toBeVisible();
  await approveCandidates(ana, 'Lena Berg', 'Kofi Adler');
  await expect(getText(olga, 'Voted in the app')).toBeVisible();

  const blankBallot = await openPrintedPage(olga, 'Print blank ballots');
  await expect(blankBallot.getByRole('row')).toHaveText(CANDIDATES);
  await blankBallot.close();
  for (const issuedCount of [1, 2, 3]) {
    await getButton(olga, 'Hand out').first().click();
    await expect(getText(olga, 'On paper')).toHaveCount(issuedCount);
  }
});

test('two tellers count the papers, and a resident prints the record', async () => {
  await pressButton(olga, 'Back');
  await selectMenuAction(olga, 'Close poll');
  await expect(getText(olga, 'Close this poll now?')).toBeVisible();
  await pressSheetButton(olga, 'Close poll');
  await pressButton(olga, 'Count the papers');
  const totals = { 'Lena Berg': '2', 'Sara Kim': '2', 'Valid papers': '2', 'Spoiled papers': '1' };
  for (const [label, total] of Object.entries(totals)) await getField(olga, label).fill(total);
  await pressButton(olga, 'Finish the count');
  await expect(getText(olga, /has to confirm your count/)).toBeVisible();
  await expect(getText(jorge, 'Being counted')).toBeVisible();

  await pressButton(ana, 'Count the papers');
  await pressButton(ana, 'Confirm the count');
  await pressSheetButton(ana, 'Publish the result');

  await expect(getText(ana, 'Lena Berg and Sara Kim')).toBeVisible();
  await expect(getText(jorge, '4 of 5 households voted')).toBeVisible();
  await expect(getText(jorge, '1 in the app, 2 on paper · 1 spoiled')).toBeVisible();
  await pressButton(jorge, /^Record of this vote/);
  const record = await openPrintedPage(jorge, 'Print');
  for (const expectedText of [
    /Elected:\W*Lena Berg · Sara Kim/,
    /Eligible voters\s*5/,
    /Ballots cast\s*4/,
    /In the app\s*1/,
    /Valid papers\s*2/,
    /Spoiled papers\s*1/,
    /Quorum\s*4\b.*, reached/,
    /Papers entered by\W*Olga Ortiz/,
    /Confirmed by\W*Ana García/,
  ]) {
    await expect(record.getByRole('main')).toContainText(expectedText);
  }
  await expect(record.getByRole('row')).toContainText([
    /Lena Berg\D*3/,
    /Sara Kim\D*2/,
    /Kofi Adler\D*1/,
  ]);
});
