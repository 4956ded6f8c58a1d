// The benchmark's client (server/benchmarks/audience/) sends the requests that these tests expect.
import { expect, type Page } from '@playwright/test';
import HOME_PATHS from '../../server/benchmarks/audience/home_paths.json';
import type { AgendaItemDetail, MeetingDetail, PollDetail } from '../../src/api/schema';
import { getButton, getRadio, getText, pressButton } from '../support/controls';
import { castBallot, createAnnouncement, createEvent, createPoll } from '../support/factories';
import { test } from '../support/fixtures';
import { openItem, signIn } from '../support/navigation';
import { submitVote } from '../support/steps';
import type { User } from '../support/users';

/** Longer than any refetch delay of a small audience. */
const MAX_REFETCH_DELAY_MS = 2000;

/** Starts the app on Home, and returns the growing list of its requests. */
async function startApp(page: Page, member: User): Promise<string[]> {
  await page.clock.install();
  await signIn(page, member);
  await page.goto('about:blank');

  const requests: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.resourceType() === 'xhr') requests.push(`${request.method()} ${pathname}`);
  });
  let isReady = false;
  await page.routeWebSocket('**/socket', (socket) =>
    socket.connectToServer().onMessage((data) => {
      // The member joined seconds ago, which the server replays as a possibly missed event.
      isReady ||= JSON.parse(String(data)).type === 'ready';
      if (isReady) socket.send(data);
    }),
  );
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect.poll(() => isReady).toBe(true);
  await expect.poll(() => requests).toContain('PUT /me/device-token');
  await expect(page.getByRole('tablist')).toBeVisible();
  await page.clock.runFor(MAX_REFETCH_DELAY_MS);
  return requests;
}

test('a start of the app fetches Home and registers for pushes', async ({ page, member }) => {
  const requests = await startApp(page, member);

  expect(requests.sort()).toEqual(
    [...HOME_PATHS.map((path) => `GET ${path}`), 'PUT /me/device-token'].sort(),
  );
});

test('the ballot is the only request from the opening to the result', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const requests = await startApp(page, member);
  const startIndex = requests.length;

  const announcement = await createAnnouncement(organizer, community);
  await expect(getText(page, announcement.title)).toBeVisible();
  const poll = await createPoll(organizer, community, { anonymous: true, liveResults: false });
  await openItem(page, poll.question);
  await getRadio(page, 'Yes').click();
  await submitVote(page);
  await castBallot(organizer, poll, { kind: 'yes_no', choice: 'yes' });
  await expect(getText(page, '2 of 2 voted')).toBeVisible();
  await organizer.api.post(`/polls/${poll.id}/close`);
  await expect(getText(page, 'Results')).toBeVisible();
  await page.clock.runFor(MAX_REFETCH_DELAY_MS);

  expect(requests.slice(startIndex)).toEqual([`PUT /polls/${poll.id}/ballot`]);
});

test('a meeting needs one read, the check-in and the ballot', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const { api } = organizer;
  const event = await createEvent(organizer, community);
  const meeting = await api.put<MeetingDetail>(`/events/${event.id}/meeting`, {});
  const path = `/meetings/${meeting.id}`;
  const item = await api.post<AgendaItemDetail>(`${path}/items`, { title: 'Repairs' });
  const poll = await api.post<PollDetail>(`/agenda-items/${item.id}/polls`, {
    kind: 'yes_no',
    question: 'Replace the roof?',
    anonymous: true,
  });
  const requests = await startApp(page, member);
  const startIndex = requests.length;

  await api.post(`${path}/start`);
  await getText(page, 'Go to the meeting').click();
  await pressButton(page, 'Check in');
  await page.getByLabel('Check-in code for the room').fill(meeting.checkIn?.code ?? '');
  await expect(getText(page, 'You are checked in.')).toBeVisible();
  await api.post(`/polls/${poll.id}/open`, {});
  await getButton(page, 'Vote now').first().click();
  await getRadio(page, 'Yes').click();
  await submitVote(page);
  await api.post(`/polls/${poll.id}/close`);
  await expect(getText(page, 'Results')).toBeVisible();
  await pressButton(page, 'Back');
  await api.post(`${path}/end`);
  await expect(getText(page, /^The meeting has ended/)).toBeVisible();
  await page.clock.runFor(MAX_REFETCH_DELAY_MS);

  expect(requests.slice(startIndex)).toEqual([
    `GET ${path}`,
    `POST ${path}/check-in`,
    `PUT /polls/${poll.id}/ballot`,
  ]);
});
