import { screen } from '@testing-library/react-native';
import { buildDashboard, buildPage } from '../builders/common';
import { buildEvent } from '../builders/events';
import { buildPoll } from '../builders/polls';
import { server } from '../support/fakeServer';
import { advanceTime, renderScreen, setOnline } from '../support/renderApp';
import { renderCommunityTab } from '../support/renderCommunityTab';

const POLL = buildPoll({ closesAt: '2027-01-08T15:30:30Z' });

async function setPhoneTime(instant: string) {
  jest.setSystemTime(new Date(instant));
  await advanceTime(15_000);
}

beforeEach(() => {
  server.onGet('/dashboard').reply(200, buildDashboard({ polls: [POLL], events: [buildEvent()] }));
});

it('counts down on an open Home', async () => {
  await renderScreen('Tabs');

  await setPhoneTime('2027-01-08T15:20:00Z');

  expect(screen.getByText('10 min left')).toBeOnTheScreen();
});

it('drops a closed poll and an ended event from Home while offline', async () => {
  await renderScreen('Tabs');
  await setOnline(false);

  await setPhoneTime('2027-01-14T15:00:00Z');

  expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
});

it("keeps an open poll without a countdown when the phone's clock is ahead", async () => {
  await renderScreen('Tabs');

  await setPhoneTime('2027-01-14T15:00:00Z');

  expect(screen.getByRole('button', { name: /What should we repair/ })).not.toHaveTextContent(
    /left/,
  );
});

it('lists a poll as closed while offline, once its closing time has passed', async () => {
  server.onGet('/communities/elm/polls').reply(200, buildPage([POLL]));
  await renderCommunityTab('Polls');
  await setOnline(false);

  await setPhoneTime('2027-01-14T15:00:00Z');

  expect(screen.getByText(/^Closed .*Jan 8/)).toBeOnTheScreen();
});
