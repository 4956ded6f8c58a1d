import { expect, type Page, test } from '@playwright/test';
import type {
  AgendaItemDetail,
  EventDetail,
  MeetingDetail,
  RosterEntryResponse,
} from '../../src/api/schema';
import {
  getButton,
  getField,
  getHeading,
  getRadio,
  getText,
  pressButton,
  pressSheetButton,
  selectMenuAction,
} from '../support/controls';
import { acceptInvite, createCommunity, createEvent } from '../support/factories';
import { openCommunityTab, openItem, openLink, signIn } from '../support/navigation';
import { submitVote } from '../support/steps';
import { createUser, type User } from '../support/users';

// The tests build on each other.
test.describe.configure({ mode: 'serial' });

const COOPERATIVE = 'Alder Court Co-op';
const MOTION = 'Replace the roof';
const AMENDED_MOTION = 'Replace the roof after a third quote';
const CANDIDATES = ['Lena', 'Kofi', 'Sara', 'Ivan'];
// Seven households. Eva is the voter of 5A, but Jorge comes in her place.
const HOUSEHOLDS = {
  Olga: '1A',
  Ana: '4B',
  Ruth: '4C',
  Eva: '5A',
  Jorge: '5A',
  Yusuf: '10A',
  Mei: '10B',
  Tom: '11A',
};

let olga: Page;
let ana: Page;
let jorge: Page;
let users: Record<'Olga' | 'Ana' | 'Ruth' | 'Jorge', User>;
let meeting: MeetingDetail;
const entryIds: Record<string, string> = {};

async function confirmStep(label: string) {
  await pressButton(olga, label);
  await pressSheetButton(olga, label);
}

async function searchAttendance(name: string) {
  await olga.getByLabel('Search names or units').fill(name);
  await expect(getButton(olga, `Options for ${name}`)).toBeVisible();
  await expect(getButton(olga, /^Options for/)).toHaveCount(1);
}

async function selectCandidates(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}

async function fillFields(page: Page, values: Record<string, number>) {
  for (const [label, value] of Object.entries(values)) {
    await getField(page, label).fill(String(value));
  }
}

test.beforeAll(async ({ browser }) => {
  olga = await browser.newPage();
  ana = await browser.newPage();
  jorge = await browser.newPage();
  users = {
    Olga: await createUser(olga.request, 'Olga'),
    Ana: await createUser(olga.request, 'Ana'),
    Ruth: await createUser(olga.request, 'Ruth'),
    Jorge: await createUser(olga.request, 'Jorge'),
  };
});

test.afterEach(async () => {
  for (const page of [olga, ana, jorge]) expect(await page.pageErrors()).toEqual([]);
});

test.afterAll(() => Promise.all([olga, ana, jorge].map((page) => page.close())));

test('the organizer adds an agenda and sends the notice', async () => {
  const { api } = users.Olga;
  const community = await createCommunity(users.Olga, { name: COOPERATIVE });
  const path = `/communities/${community.id}`;
  for (const [displayName, household] of Object.entries(HOUSEHOLDS)) {
    const entry = await api.post<RosterEntryResponse>(`${path}/roster`, { displayName, household });
    entryIds[displayName] = entry.id;
  }
  for (const [name, user] of Object.entries(users)) {
    await acceptInvite(user, community);
    await api.put(`/roster-entries/${entryIds[name]}/user`, { userId: user.id });
  }
  await api.patch(`${path}/members/${users.Ana.id}`, { role: 'moderator' });
  const { id: eventId } = await createEvent(users.Olga, community);

  await signIn(olga, users.Olga);
  await openItem(olga, 'General meeting');
  await selectMenuAction(olga, 'Add an agenda');
  await pressButton(olga, /^Who votes/);
  await getRadio(olga, /^One vote per household/).click();
  await pressButton(olga, 'More options');
  await fillFields(olga, { 'Quorum (optional)': 5, 'Proxies per person (optional)': 1 });
  await pressButton(olga, 'Continue');
  await pressButton(olga, 'Add an item');
  await getField(olga, 'Title').fill('Roof');
  await pressButton(olga, 'Save');
  await pressButton(olga, 'Add a motion or vote');
  await pressButton(olga, 'Next');
  await getField(olga, 'Question').fill(MOTION);
  await pressButton(olga, 'Next');
  await pressButton(olga, 'Publish');
  await expect(getButton(olga, 'Add an amendment')).toBeVisible();
  await pressButton(olga, 'Back');

  const event = await api.get<EventDetail>(`/events/${eventId}`);
  meeting = await api.get<MeetingDetail>(`/meetings/${event.meeting?.id}`);
  const item = await api.post<AgendaItemDetail>(`/meetings/${meeting.id}/items`, {
    title: 'Board',
  });
  await api.post(`/agenda-items/${item.id}/polls`, {
    kind: 'approval',
    question: 'Elect the board',
    options: CANDIDATES.map((label) => ({ label })),
    config: { seatCount: 3 },
    paperBallots: true,
  });
  await pressButton(olga, 'Send the notice');
  await pressSheetButton(olga, 'Send');
  await expect(getButton(olga, 'Notice of the meeting')).toBeVisible();
});

test('check-ins and a proxy make the quorum', async () => {
  await users.Ruth.api.put(`/meetings/${meeting.id}/proxies/${entryIds.Ruth}`, {
    holderUserId: users.Ana.id,
  });
  await signIn(ana, users.Ana);
  await pressButton(olga, 'Run the meeting');
  for (const name of ['Olga', 'Yusuf', 'Mei']) {
    await searchAttendance(name);
    await pressButton(olga, 'Check in');
  }
  await expect(getText(olga, '3 of 7 households')).toBeVisible();
  await confirmStep('Start the meeting');

  await openItem(ana, 'Go to the meeting');
  await pressButton(ana, 'Accept');
  await expect(getText(ana, 'You hold the proxy of Ruth (4C)')).toBeVisible();
  await pressButton(ana, 'Check in');
  await ana.getByLabel('Check-in code for the room').fill(meeting.checkIn?.code ?? '');

  await expect(getText(ana, 'You are checked in. You also vote for Ruth (4C).')).toBeVisible();
  await expect(getText(ana, '4 present · 1 by proxy · Quorum: 5')).toBeVisible();
});

test('an amendment passes without a late arrival, who then votes on the motion', async () => {
  await pressButton(olga, 'Add an amendment');
  await getField(olga, 'New wording').fill(AMENDED_MOTION);
  await pressButton(olga, 'Save');
  await pressButton(olga, 'Open the vote on the amendment');
  await pressButton(ana, 'Vote now · 2 ballots');

  await signIn(jorge, users.Jorge);
  const server = new URL(jorge.url()).origin;
  await openLink(
    jorge,
    `convoca://open?type=meeting&id=${meeting.id}&code=${meeting.checkIn?.code}&server=${server}`,
  );
  await expect(getText(jorge, /without a vote of your own/)).toBeVisible();
  await getRadio(olga, /^Attendance/).click();
  await searchAttendance('Jorge');
  await pressButton(olga, 'Options for Jorge');
  await pressSheetButton(olga, 'Let them vote for their household today');
  await expect(getText(jorge, '6 of 7 households')).toBeVisible();
  await expect(getButton(jorge, 'View the vote')).toBeVisible();

  await expect(getText(ana, 'Your own vote')).toBeVisible();
  await getRadio(ana, 'Yes').click();
  await pressButton(ana, 'Submit vote');
  await expect(getText(ana, 'For Ruth (4C), by proxy')).toBeVisible();
  await getRadio(ana, 'No').click();
  await submitVote(ana);
  await pressButton(ana, 'Go to the meeting');
  await getRadio(olga, 'Agenda').click();
  await pressButton(olga, 'Vote now');
  await getRadio(olga, 'Yes').click();
  await submitVote(olga);
  await pressButton(olga, 'Back');
  await confirmStep('Close the vote');

  await expect(getText(olga, 'Motion, as amended')).toBeVisible();
  await pressButton(olga, 'Count a show of hands');
  await fillFields(olga, { Yes: 4, No: 1 });
  await pressButton(olga, 'Record the result');
  await getField(olga, 'Notes for the minutes').fill('The treasurer presented two quotes.');
  await getButton(olga, 'Next item').dblclick();
  for (const page of [ana, jorge]) await expect(getHeading(page, 'Board')).toBeVisible();
});

test('three seats are filled from app and paper ballots', async () => {
  await pressButton(olga, 'Open the vote');
  await pressButton(ana, 'Vote now · 2 ballots');
  await selectCandidates(ana, 'Lena', 'Kofi');
  await pressButton(ana, 'Submit vote');
  await expect(getText(ana, 'Ballot 2 of 2')).toBeVisible();
  await selectCandidates(ana, 'Lena', 'Sara');
  await submitVote(ana);
  await pressButton(jorge, 'Vote now');
  await selectCandidates(jorge, 'Lena', 'Ivan');
  await submitVote(jorge);

  await pressButton(olga, /^Paper ballots/);
  await expect(getText(olga, 'Voted in the app')).toHaveCount(3);
  for (const issuedCount of [1, 2, 3]) {
    await getButton(olga, 'Hand out').first().click();
    await expect(getText(olga, 'On paper')).toHaveCount(issuedCount);
  }
  await pressButton(olga, 'Back');
  await confirmStep('Close the vote');
  await pressButton(olga, 'Count the papers');
  await fillFields(olga, { Lena: 2, Kofi: 3, Sara: 2, Ivan: 1, 'Valid papers': 3 });
  await pressButton(olga, 'Finish the count');
  await expect(getText(olga, /has to confirm your count/)).toBeVisible();
  await pressButton(olga, 'Back');
  await pressButton(ana, 'Count the papers');
  await pressButton(ana, 'Confirm the count');
  await pressSheetButton(ana, 'Publish the result');

  await expect(getText(olga, 'Counted')).toBeVisible();
});

test('the printed minutes equal a count by hand', async () => {
  await confirmStep('End the meeting');
  await confirmStep('Make the minutes final');
  await expect(getText(olga, 'Final')).toBeVisible();

  await jorge.goto('/');
  await openCommunityTab(jorge, 'Files', COOPERATIVE);
  await pressButton(jorge, 'Meeting minutes');
  await openItem(jorge, 'General meeting');
  await pressButton(jorge, 'Print or save as PDF');
  const [minutes] = await Promise.all([
    jorge.waitForEvent('popup'),
    pressSheetButton(jorge, 'Print'),
  ]);

  // Present: Olga, Ana, Yusuf, Mei and, after the amendment opened, Jorge. By proxy: Ruth.
  const main = minutes.getByRole('main');
  await expect(main).toContainText(
    /Eligible voters\s*7\s*Present\s*5\s*By proxy\s*1\s*Quorum\s*5, reached/,
  );
  await expect(main).toContainText('The treasurer presented two quotes.');
  await expect(main).not.toContainText('Yusuf');
  await expect(minutes.locator('.vote')).toContainText([
    /Passed[^]*Yes\s*2\s*No\s*1\s*Abstain\s*0\s*Present\s*4\s*By proxy\s*1/,
    /third quote[^]*first wording was: Replace the roof\s*Passed[^]*Yes\s*4\s*No\s*1\s*Present\s*5[^]*By show of hands/,
    // App and paper: Lena 3 + 2, Kofi 1 + 3, Sara 1 + 2, Ivan 1 + 1.
    /Elected:\W*Lena\W+Kofi\W+(and\W+)?Sara[^]*Lena\s*5\s*Kofi\s*4\s*Sara\s*3\s*Ivan\s*2[^]*Ballots cast\s*6\s*In the app\s*3\s*Valid papers\s*3/,
  ]);
});
