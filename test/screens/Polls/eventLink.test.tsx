import { screen } from '@testing-library/react-native';
import type { PollDetail } from '../../../src/api/schema';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildEvent } from '../../builders/events';
import { buildClosedPoll, buildResults } from '../../builders/polls';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen, typeText } from '../../support/renderApp';
import { renderPoll, servePoll } from './renderPoll';
import { ONE_BALLOT_TALLIES } from './results/tallies';

const EVENT = buildEvent({ id: 'potluck', title: 'Potluck', pollId: 'repairs' });

function buildDatePoll(overrides: Partial<PollDetail> = {}) {
  return buildClosedPoll(buildResults(ONE_BALLOT_TALLIES.date, 1), {
    canManage: true,
    ...overrides,
  });
}

function buildPollWithBestDate(date: string) {
  return buildDatePoll({ options: [{ id: 'wednesday', label: '', date }] });
}

beforeEach(() => {
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
  server.onGet(/^\/events\//).reply(200, EVENT);
});

it('names the poll when it creates the event', async () => {
  server
    .onPost('/communities/elm/events')
    .reply(({ data }) => [201, { ...EVENT, ...JSON.parse(data) }]);
  await renderPoll(buildDatePoll());
  await pressControl('Create event');
  await typeText('Title', 'Potluck');

  await pressControl('Publish');

  expect(listRequestBodies('post', '/communities/elm/events')).toMatchObject([
    { pollId: 'repairs' },
  ]);
});

it('offers no second event', async () => {
  await renderPoll(buildDatePoll({ eventId: 'potluck' }));

  expect(screen.queryByText('Create event')).not.toBeOnTheScreen();
});

it('opens the event from its poll', async () => {
  await renderPoll(buildDatePoll({ eventId: 'potluck' }));

  await pressControl('See the event');

  expect(screen.getByText('Potluck')).toBeOnTheScreen();
});

it('opens the poll from its event', async () => {
  servePoll(buildDatePoll({ eventId: 'potluck' }));
  await renderScreen('Event', { eventId: 'potluck' });

  await pressControl('Planned with a poll');

  expect(screen.getByText('What should we repair first?')).toBeOnTheScreen();
});

it.each([
  ['2027-01-07', 1],
  ['2027-01-08', 0],
])('gives an event on %s %d warnings about the past', async (date, expectedCount) => {
  await renderPoll(buildPollWithBestDate(date));

  await pressControl('Create event');

  expect(screen.queryAllByText('This is in the past.')).toHaveLength(expectedCount);
});

it.each([
  ['2027', 0],
  ['2028', 1],
])('shows the year %s of a slot %d times', async (year, expectedCount) => {
  await renderPoll(buildPollWithBestDate(`${year}-03-10`));

  expect(screen.queryAllByText(year)).toHaveLength(expectedCount);
});
