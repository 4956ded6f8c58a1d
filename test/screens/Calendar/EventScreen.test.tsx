import { screen } from '@testing-library/react-native';
import { buildPage, DANA } from '../../builders/common';
import { buildAllDayEvent, buildEvent } from '../../builders/events';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen, setOnline, waitForTapGuard } from '../../support/renderApp';

const RSVP_URL = '/events/meeting/rsvp';

function renderEvent(event = buildEvent()) {
  server.onGet('/events/meeting').reply(200, event);
  return renderScreen('Event', { eventId: 'meeting' });
}

const getAnswer = (name: string) => screen.getByRole('radio', { name });

it.each([
  ['a timed event', buildEvent(), 'Tuesday, January 12', '7 PM – 8:30 PM'],
  ['an all-day event', buildAllDayEvent(), 'Wednesday, March 10', 'All day'],
  [
    'an all-day event of several days',
    buildAllDayEvent({ endDate: '2027-03-12' }),
    'Wednesday, March 10 – Friday, March 12',
    'All day',
  ],
  [
    'an event that ends at midnight',
    buildEvent({ endsAt: '2027-01-13T05:00:00Z' }),
    'Tuesday, January 12',
    '7 PM – 12 AM',
  ],
])('shows the date and time of %s in New York', async (_description, event, date, time) => {
  await renderEvent(event);

  expect(screen.getByText(date)).toBeOnTheScreen();
  expect(screen.getByText(time)).toBeOnTheScreen();
});

it('names each date of a timed event of several days once', async () => {
  await renderEvent(buildEvent({ endsAt: '2027-01-14T17:00:00Z' }));

  expect(screen.getAllByText(/Jan\w* \d|PM/).flatMap((line) => line.children)).toEqual([
    'Tuesday, January 12',
    'Starts · 7:00\u00a0PM',
    'Thursday, January 14',
    'Ends · 12:00\u00a0PM',
  ]);
});

it('shows a URL in the location as a link', async () => {
  await renderEvent(buildEvent({ location: 'Online: https://meet.example/elm' }));

  expect(screen.getByRole('link', { name: 'https://meet.example/elm' })).toBeOnTheScreen();
});

it('does not offer to add a cancelled event to the calendar', async () => {
  await renderEvent(buildEvent({ status: 'cancelled' }));

  expect(screen.queryByText('Add to my calendar')).not.toBeOnTheScreen();
});

it.each([
  ['This event has ended.', buildEvent({ hasEnded: true })],
  ['This event has ended.', buildAllDayEvent({ startDate: '2027-01-07', endDate: '2027-01-07' })],
  ['This event was cancelled.', buildEvent({ status: 'cancelled' })],
])('disables the answers and says "%s"', async (notice, event) => {
  await renderEvent(event);
  await waitForTapGuard();

  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(getAnswer('Going')).toBeDisabled();
});

it('offers no spots at an event that has ended', async () => {
  await renderEvent(buildEvent({ hasEnded: true, capacity: 10, goingCount: 7 }));

  expect(screen.getByText('7 going')).toBeOnTheScreen();
  expect(screen.queryByText('3 spots left')).not.toBeOnTheScreen();
});

it.each([
  [7, '3 spots left'],
  [10, 'Full'],
  [12, 'Full'],
])('describes %i going at a capacity of 10 as "%s"', async (goingCount, text) => {
  await renderEvent(buildEvent({ capacity: 10, goingCount }));

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('shows the new count after an answer', async () => {
  await renderEvent();
  const answeredEvent = buildEvent({ myAnswer: 'going', goingCount: 1 });
  server.onPut(RSVP_URL).reply(200, answeredEvent);
  server.onGet('/events/meeting').reply(200, answeredEvent);

  await pressControl('Going', 'radio');

  expect(listRequestBodies('put', RSVP_URL)).toEqual([{ answer: 'going', utcOffsetMinutes: -300 }]);
  expect(screen.getByText('1 going')).toBeOnTheScreen();
});

it('keeps the earlier answer when the event is full', async () => {
  server.onPut(RSVP_URL).reply(409, { code: 'event_full' });
  await renderEvent(buildEvent({ capacity: 1, goingCount: 1, myAnswer: 'maybe' }));

  await pressControl('Going', 'radio');

  expect(screen.getByText('Not sent: Event is full')).toBeOnTheScreen();
  expect(getAnswer('Maybe')).toBeChecked();
});

it('keeps a refused answer, with the name of its event, when the screen closes', async () => {
  server.onPut(RSVP_URL).reply(409, { code: 'event_full' });
  const { store } = await renderEvent(buildEvent({ capacity: 1, goingCount: 1 }));
  await pressControl('Going', 'radio');

  await pressControl('Back');

  expect(store.getState().outbox).toMatchObject([
    { subjectTitle: 'General meeting', failureCode: 'event_full' },
  ]);
});

it('lets a member who is going withdraw from a full event', async () => {
  server.onPut(RSVP_URL).reply(200, buildEvent());
  await renderEvent(buildEvent({ capacity: 1, goingCount: 1, myAnswer: 'going' }));

  await pressControl('Not going', 'radio');

  expect(listRequestBodies('put', RSVP_URL)).toMatchObject([{ answer: 'no' }]);
});

it('shows an answer given offline as pending and does not count it', async () => {
  await renderEvent();
  await setOnline(false);

  await pressControl('Going', 'radio');

  expect(screen.getByText("Sends when you're back online")).toBeOnTheScreen();
  expect(screen.getByText('0 going')).toBeOnTheScreen();
});

it('lists the attendees by answer', async () => {
  server
    .onGet('/events/meeting/attendees')
    .reply(({ params }) => [200, buildPage(params.answer === 'maybe' ? [DANA] : [])]);
  await renderEvent();
  await pressControl('0 going');

  await pressControl('Maybe', 'radio');

  expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
});

it.each([
  ['Add to my calendar', '/events/meeting/ics', 'General meeting.ics'],
  ['Export all', '/communities/elm/ics', 'Elm St Tenants.ics'],
])('opens the calendar file for "%s"', async (label, url, name) => {
  const bytes = new Uint8Array([66, 69, 71]);
  server.onGet(url).reply(200, bytes.buffer);
  const { adapters } = await renderEvent();

  await pressControl(label);

  expect(adapters.fileSharing.openBytes).toHaveBeenCalledWith(
    { name, mimeType: 'text/calendar' },
    bytes,
  );
});

it('lets an organizer cancel the event after confirming', async () => {
  server.onPost('/events/meeting/cancel').reply(200, buildEvent({ status: 'cancelled' }));
  await renderEvent(buildEvent({ canManage: true }));
  await pressControl('Menu');
  await pressControl('Cancel event');

  await pressControl('Cancel event');

  expect(listRequestBodies('post', '/events/meeting/cancel')).toHaveLength(1);
});
