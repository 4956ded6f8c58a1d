import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildDuplicateValues as buildEventDuplicate } from '../../src/screens/Calendar/EventEditorScreen/buildDuplicateValues';
import { buildDuplicateValues as buildPollDuplicate } from '../../src/screens/Polls/PollEditorScreen/buildDuplicateValues';
import { buildManagedCommunity, buildPage } from '../builders/common';
import { buildAllDayEvent, buildEvent } from '../builders/events';
import { buildPoll, buildPollOfKind, buildPollOptions } from '../builders/polls';
import { listRequestBodies, server } from '../support/fakeServer';
import { pressControl, renderScreen } from '../support/renderApp';

const formatLocalTime = (instant: string) => dayjs(instant).format('YYYY-MM-DD HH:mm');

beforeEach(() => jest.setSystemTime(new Date('2027-06-01T12:00')));

it('moves a past event to the next same weekday and local time', () => {
  const values = buildEventDuplicate(
    buildEvent({ startsAt: '2027-01-07T19:00', endsAt: '2027-01-07T20:30' }),
  );

  expect([values.startsAt, values.endsAt].map(formatLocalTime)).toEqual([
    '2027-06-03 19:00',
    '2027-06-03 20:30',
  ]);
});

it('keeps the length of a past all-day event', () => {
  const event = buildAllDayEvent({ startDate: '2027-01-09', endDate: '2027-01-10' });

  expect(buildEventDuplicate(event)).toMatchObject({
    startDate: '2027-06-05',
    endDate: '2027-06-06',
  });
});

it('gives a poll a new deadline', () => {
  const values = buildPollDuplicate(buildPoll({ closesAt: '2027-01-07T19:00:00Z' }));

  expect(formatLocalTime(values.closesAt)).toBe('2027-06-04 13:00');
});

it('moves all slots of a date poll by the same number of weeks', () => {
  const options = buildPollOptions('2027-05-29', '2027-06-05').map((option) => ({
    ...option,
    date: option.label,
  }));

  const { slots } = buildPollDuplicate(buildPollOfKind('date', { options }));

  expect(slots.map(({ startsAt }) => dayjs(startsAt).format('MM-DD'))).toEqual(['06-05', '06-12']);
});

it('publishes a duplicate with its cover, and keeps the draft of another event', async () => {
  const event = buildEvent({ title: 'Potluck', cover: { scene: 'dinner' } });
  const drafts = { 'event:elm': { values: { title: 'Picnic' } } };
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
  server.onGet(`/events/${event.id}`).reply(200, event);
  server.onPost('/communities/elm/events').reply(201, event);
  const { store } = await renderScreen('Event', { eventId: event.id }, { drafts });

  await pressControl('Menu');
  await pressControl('Duplicate');
  await screen.findByDisplayValue('Potluck');
  await pressControl('Publish');

  expect(listRequestBodies('post', '/communities/elm/events')).toMatchObject([
    { title: 'Potluck', cover: { scene: 'dinner' } },
  ]);
  expect(store.getState().drafts).toEqual(drafts);
});
