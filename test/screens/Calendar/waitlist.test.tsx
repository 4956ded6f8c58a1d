import { act, screen } from '@testing-library/react-native';
import type { EventDetail } from '../../../src/api/schema';
import { buildPage, DANA } from '../../builders/common';
import { buildEvent } from '../../builders/events';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { advanceTime, pressControl, renderScreen, setOnline } from '../../support/renderApp';

const EVENT_URL = '/events/meeting';
const TASK = { id: 'snacks', title: 'Snacks', slotCount: 1, volunteers: [], isSignedUp: false };

function renderEvent(overrides: Partial<EventDetail>) {
  server.onGet(EVENT_URL).reply(200, buildEvent(overrides));
  return renderScreen('Event', { eventId: 'meeting' });
}

it('sends a party that joined the waitlist offline after reconnecting', async () => {
  server.onPut(`${EVENT_URL}/waitlist-entry`).reply(200, buildEvent());
  await renderEvent({ capacity: 3, goingCount: 1, guestCount: 1, maxGuestsPerMember: 2 });
  await setOnline(false);
  await pressControl('Add a guest');
  await pressControl('Join waitlist');
  expect(screen.getByText('Joining the waitlist')).toBeOnTheScreen();

  await setOnline(true);

  expect(listRequestBodies('put', `${EVENT_URL}/waitlist-entry`)).toEqual([
    { guestCount: 1, utcOffsetMinutes: -300 },
  ]);
});

it('shows the position on the waitlist', async () => {
  await renderEvent({ capacity: 1, goingCount: 1, myAnswer: 'waitlisted', waitlistPosition: 2 });

  expect(screen.getByText("You're number 2 on the waitlist")).toBeOnTheScreen();
});

describe('Maybe from the waitlist', () => {
  beforeEach(async () => {
    server.onPut(`${EVENT_URL}/rsvp`).reply(200, buildEvent());
    await renderEvent({ capacity: 1, goingCount: 1, myAnswer: 'waitlisted', waitlistPosition: 2 });
    await pressControl(/^Maybe/, 'radio');
  });

  it('keeps the position until the member confirms', () => {
    expect(listRequestBodies('put', `${EVENT_URL}/rsvp`)).toEqual([]);
  });

  it('is sent once the member confirms', async () => {
    await pressSheetButton('Leave');

    expect(listRequestBodies('put', `${EVENT_URL}/rsvp`)).toMatchObject([{ answer: 'maybe' }]);
  });
});

it.each([
  ['Give up my spot', [{ answer: 'maybe' }]],
  ['Not now', []],
])('asks before a spot goes to the waitlist: "%s"', async (answer, expectedBodies) => {
  server.onPut(`${EVENT_URL}/rsvp`).reply(200, buildEvent());
  await renderEvent({ capacity: 1, goingCount: 1, myAnswer: 'going', waitlistCount: 1 });
  await pressControl(/^Maybe/, 'radio');

  await pressSheetButton(answer);

  expect(listRequestBodies('put', `${EVENT_URL}/rsvp`)).toMatchObject(expectedBodies);
});

it('keeps the earlier party when another guest is refused', async () => {
  server.onPut(`${EVENT_URL}/rsvp`).reply(409, { code: 'event_full' });
  await renderEvent({ capacity: 1, goingCount: 1, myAnswer: 'going', maxGuestsPerMember: 2 });

  await pressControl('Add a guest');

  expect(screen.getByText('Not sent: Event is full')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove a guest' })).toBeDisabled();
});

it('shows who took the last slot after a refused sign-up', async () => {
  await renderEvent({ tasks: [TASK] });
  server.onPut(`${EVENT_URL}/tasks/snacks/signup`).reply(409, { code: 'task_full' });
  server.onGet(EVENT_URL).reply(200, buildEvent({ tasks: [{ ...TASK, volunteers: [DANA] }] }));

  await pressControl('Sign up');

  expect(screen.getByText('1 of 1 · Dana Reyes')).toBeOnTheScreen();
});

it('reminds the other members who have not answered', async () => {
  const event = buildEvent({ canManage: true, canRemind: true, unansweredCount: 3 });
  server.onGet(EVENT_URL).reply(200, event);
  server.onGet(/attendees|unanswered-members/).reply(200, buildPage([DANA]));
  server.onPost(`${EVENT_URL}/reminder`).reply(204, '');
  await renderScreen('Attendees', { eventId: 'meeting' });
  await pressControl('No answer', 'radio');
  server.onGet(EVENT_URL).reply(200, { ...event, canRemind: false });

  await pressControl('Remind 2 people');

  expect(screen.getByText('Reminder sent')).toBeOnTheScreen();
});

it('adds a new member to the open list of those who have not answered', async () => {
  const event = buildEvent({ canManage: true, canRemind: true, unansweredCount: 3 });
  server.onGet(EVENT_URL).reply(200, event);
  server.onGet(`${EVENT_URL}/unanswered-members`).reply(200, buildPage([]));
  const { socket } = (await renderScreen('Attendees', { eventId: 'meeting' })).adapters;
  await pressControl('No answer', 'radio');
  server.onGet(EVENT_URL).reply(200, { ...event, unansweredCount: 4 });
  server.onGet(`${EVENT_URL}/unanswered-members`).reply(200, buildPage([DANA]));

  const counts = { memberCount: 4 };
  act(() =>
    socket.emitMessage({ type: 'members.changed', communityId: 'elm', refId: 'elm', counts }),
  );
  await advanceTime(1000);

  expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
  expect(screen.getByText('Remind 3 people')).toBeOnTheScreen();
});

it('says how many of the reminded members have alerts off', async () => {
  const event = buildEvent({ canManage: true, canRemind: false, unansweredCount: 3 });
  server.onGet(EVENT_URL).reply(200, event);
  server.onGet(/attendees|unanswered-members/).reply(200, buildPage([DANA]));
  server.onGet(`${EVENT_URL}/reminder-reach`).reply(200, { optedOutCount: 2 });
  await renderScreen('Attendees', { eventId: 'meeting' });

  await pressControl('No answer', 'radio');

  expect(await screen.findByText("2 people have alerts off and didn't get it.")).toBeOnTheScreen();
});

it.each([
  ['Remove task', []],
  ['Not now', [{ id: 'snacks' }]],
])('asks before removing a task that has a volunteer: "%s"', async (answer, tasks) => {
  const event = buildEvent({ tasks: [{ ...TASK, volunteers: [DANA] }] });
  server.onAny(EVENT_URL).reply(200, event);
  await renderScreen('EventEditor', { eventId: 'meeting' });
  await pressControl('Remove task');

  await pressSheetButton(answer);
  await pressControl('Save');

  expect(listRequestBodies('put', EVENT_URL)).toMatchObject([{ tasks }]);
});
