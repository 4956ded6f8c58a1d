import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildAllDayEvent, buildEvent } from '../../builders/events';
import { listRequestBodies, server } from '../../support/fakeServer';
import {
  pickDateTime,
  pressControl,
  renderScreen,
  setSwitch,
  typeText,
} from '../../support/renderApp';

const CREATE_URL = '/communities/elm/events';

describe('a new event', () => {
  beforeEach(async () => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onPost(CREATE_URL).reply(201, buildEvent());
    await renderScreen('EventEditor', { communityId: 'elm' });
    await typeText('Title', 'General meeting');
  });

  it.each([
    ['2027-03-13T19:00', '2027-03-14T00:00:00.000Z', '2027-03-14T01:30:00.000Z'],
    ['2027-03-14T19:00', '2027-03-14T23:00:00.000Z', '2027-03-15T00:30:00.000Z'],
  ])('sends %s in New York as %s and moves the end with it', async (start, startsAt, endsAt) => {
    await pickDateTime(/^Starts: /, start);

    await pressControl('Publish');

    expect(listRequestBodies('post', CREATE_URL)).toMatchObject([
      { allDay: false, startsAt, endsAt },
    ]);
  });

  it("sends the phone's time zone", async () => {
    jest
      .mocked(getCalendars)
      .mockReturnValue([{ ...getCalendars()[0], timeZone: 'America/New_York' }]);

    await pressControl('Publish');

    expect(listRequestBodies('post', CREATE_URL)).toMatchObject([{ timeZone: 'America/New_York' }]);
  });

  it('keeps the chosen day when All day is switched on', async () => {
    await pickDateTime(/^Starts: /, '2027-03-10T21:00');
    await setSwitch('All day', true);

    await pressControl('Publish');

    expect(listRequestBodies('post', CREATE_URL)).toMatchObject([
      { allDay: true, startDate: '2027-03-10', endDate: '2027-03-10' },
    ]);
  });

  it('keeps the chosen day when All day is switched off', async () => {
    await setSwitch('All day', true);
    await pickDateTime(/^Starts: /, '2027-03-20T00:00');

    await setSwitch('All day', false);

    expect(screen.getByText('Mar 20, 7:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('Mar 20, 8:30 PM')).toBeOnTheScreen();
  });

  it('makes one day of an evening that ends at midnight', async () => {
    await pickDateTime(/^Ends: /, '2027-01-16T00:00');
    await setSwitch('All day', true);

    await pressControl('Publish');

    expect(listRequestBodies('post', CREATE_URL)).toMatchObject([
      { startDate: '2027-01-15', endDate: '2027-01-15' },
    ]);
  });

  it('restores an end at midnight when All day is switched off again', async () => {
    await pickDateTime(/^Ends: /, '2027-01-16T00:00');
    await setSwitch('All day', true);

    await setSwitch('All day', false);

    expect(screen.getByText('Jan 16, 12:00 AM')).toBeOnTheScreen();
  });

  it('rejects an end before the start', async () => {
    await pickDateTime(/^Ends: /, '2027-01-15T18:00');

    await pressControl('Publish');

    expect(screen.getByText('The end must come after the start')).toBeOnTheScreen();
    expect(listRequestBodies('post', CREATE_URL)).toEqual([]);
  });

  it('clears the error of the end when an earlier start resolves it', async () => {
    await pickDateTime(/^Ends: /, '2027-01-15T18:00');
    await pressControl('Publish');

    await pickDateTime(/^Starts: /, '2027-01-15T17:00');

    expect(screen.queryByText('The end must come after the start')).not.toBeOnTheScreen();
  });

  it.each([
    ['', null],
    [' 25 ', 25],
    ['٢٥', 25],
  ])('sends the RSVP limit "%s" as %s', async (text, capacity) => {
    await typeText('RSVP limit (optional)', text);

    await pressControl('Publish');

    expect(listRequestBodies('post', CREATE_URL)).toMatchObject([{ capacity }]);
  });

  it('rejects an RSVP limit of 0', async () => {
    await typeText('RSVP limit (optional)', '0');

    await pressControl('Publish');

    expect(screen.getByText('Enter a whole number from 1 to 100,000')).toBeOnTheScreen();
  });
});

it('keeps the dates of an all-day event through an edit', async () => {
  server.onPut('/events/meeting').reply(200, buildAllDayEvent());
  server.onGet('/events/meeting').reply(200, buildAllDayEvent());
  await renderScreen('EventEditor', { eventId: 'meeting' });
  await typeText('Place (optional)', 'Courtyard');

  await pressControl('Save');

  expect(listRequestBodies('put', '/events/meeting')).toMatchObject([
    { location: 'Courtyard', allDay: true, startDate: '2027-03-10', endDate: '2027-03-10' },
  ]);
});
