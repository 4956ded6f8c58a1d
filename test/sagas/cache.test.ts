import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { CACHE_KEY } from '../../src/sagas/persistence';
import { buildAnnouncement } from '../builders/announcements';
import { buildCommunity, buildDashboard, buildPage } from '../builders/common';
import { buildQueuedPost } from '../builders/discussions';
import { buildEvent } from '../builders/events';
import { buildPoll } from '../builders/polls';
import { dumpStorage, foregroundApp, restartApp } from '../support/device';
import { replyAfter, server } from '../support/fakeServer';
import { advanceTime, pressControl, renderScreen, setOnline } from '../support/renderApp';

const PARAMS = { announcementId: 'water' };
const ROUTES = [{ name: 'Tabs' as const }, { name: 'Announcement' as const, params: PARAMS }];
const OTHER_COMMUNITIES = buildPage([buildCommunity({ id: 'oak', rootId: 'oak' })]);

beforeEach(() => {
  server.onGet('/announcements/water').reply(200, buildAnnouncement());
});

it('shows a loaded detail after a cold start without a network', async () => {
  const { adapters } = await renderScreen('Announcement', PARAMS);
  await setOnline(false);

  await restartApp(adapters, ROUTES);

  expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
});

it('shows a loaded detail after a cold start with the server down', async () => {
  const { adapters } = await renderScreen('Announcement', PARAMS);
  server.reset();
  server.onAny().reply(502);

  await restartApp(adapters, ROUTES);

  expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
});

it('refetches a restored entry when the network returns', async () => {
  const { adapters } = await renderScreen('Announcement', PARAMS);
  await setOnline(false);
  await restartApp(adapters, ROUTES);
  server.onGet('/announcements/water').reply(200, buildAnnouncement({ title: 'Water is back' }));

  await setOnline(true);

  expect(screen.getByText('Water is back')).toBeOnTheScreen();
});

it('keeps an invalidated entry after its screen has closed', async () => {
  const { navigation } = await renderScreen('Announcement', PARAMS);
  await pressControl('Back');
  await foregroundApp();
  await advanceTime(120_000);
  await setOnline(false);

  act(() => navigation.navigate('Announcement', PARAMS));
  await advanceTime();

  expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
});

it('opens a dashboard poll offline that was never visited', async () => {
  server.onGet('/dashboard').reply(200, buildDashboard({ polls: [buildPoll()] }));
  const { adapters } = await renderScreen('Tabs');
  await setOnline(false);

  await restartApp(adapters, [{ name: 'Tabs' }, { name: 'Poll', params: { pollId: 'repairs' } }]);

  expect(screen.getByRole('radio', { name: 'Boiler' })).toBeOnTheScreen();
});

it.each([
  [404, 'not_found'],
  [403, 'forbidden'],
])('removes an entry from the screen and the disk on status %d', async (status, code) => {
  await renderScreen('Announcement', PARAMS);
  await advanceTime(2000);
  server.onGet('/announcements/water').reply(status, { code });

  await foregroundApp();
  await advanceTime(2000);

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(await dumpStorage()).not.toContain('Water off Tuesday');
});

it.each([
  ['of another version', '"version":4', '"version":3'],
  ['of another user', '"userId":"maria"', '"userId":"dana"'],
])('ignores a cache %s', async (_description, property, replacement) => {
  const { adapters } = await renderScreen('Announcement', PARAMS);
  await setOnline(false);
  await advanceTime(2000);
  const json = (await AsyncStorage.getItem(CACHE_KEY)) ?? '';
  await AsyncStorage.setItem(CACHE_KEY, json.replace(property, replacement));

  await restartApp(adapters, ROUTES);

  expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
});

describe('after a lost membership', () => {
  async function loseMembership() {
    server.onGet('/communities').reply(200, OTHER_COMMUNITIES);
    await foregroundApp();
    await advanceTime(3000);
  }

  it('purges the community from the disk', async () => {
    await renderScreen('Announcement', PARAMS);
    await pressControl('Back');
    await advanceTime(2000);

    await loseMembership();

    expect(await dumpStorage()).not.toContain('Water off Tuesday');
  });

  it('loads the open screen again', async () => {
    await renderScreen('Tabs');

    await loseMembership();

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  it('still delivers the posts that were being sent', async () => {
    server.onPost('/threads/boiler/posts').reply(replyAfter(500, [201, {}]));
    const outbox = [buildQueuedPost({ id: 'first' }), buildQueuedPost({ id: 'second' })];
    const { store } = await renderScreen('Tabs', undefined, { outbox });

    await loseMembership();

    expect(store.getState().outbox).toEqual([]);
  });
});

describe('after a lost sub-community', () => {
  async function loseSubCommunity() {
    const floor = buildCommunity({ id: 'floor', parentId: 'elm', name: 'Floor 2' });
    const floorAnnouncement = buildAnnouncement({
      id: 'keys',
      communityId: 'floor',
      title: 'Spare keys',
    });
    server.onGet('/communities').reply(200, buildPage([buildCommunity(), floor]));
    server.onGet('/dashboard').reply(200, buildDashboard({ announcements: [floorAnnouncement] }));
    server.onGet('/announcements/keys').reply(200, floorAnnouncement);
    const { adapters } = await renderScreen('Announcement', PARAMS);
    await pressControl('Back');
    await advanceTime(2000);

    server
      .onGet('/communities')
      .reply(200, buildPage([buildCommunity(), { ...floor, role: null }]));
    server.onGet('/dashboard').reply(500);
    await foregroundApp();
    await advanceTime(2000);
    return adapters;
  }

  it('purges the sub-community from the disk', async () => {
    await loseSubCommunity();

    expect(await dumpStorage()).not.toContain('Spare keys');
  });

  it("still opens the parent's content offline", async () => {
    const adapters = await loseSubCommunity();
    await setOnline(false);

    await restartApp(adapters, ROUTES);

    expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
  });
});

it('opens a dashboard event offline without an earlier visit', async () => {
  server.onGet('/dashboard').reply(200, buildDashboard({ events: [buildEvent()] }));
  server.onGet('/events/meeting').reply(200, buildEvent());
  await renderScreen('Tabs');
  await setOnline(false);

  await pressControl(/General meeting/);

  expect(screen.getByRole('radio', { name: /^Going/ })).toBeOnTheScreen();
});

it('opens a pinned announcement offline without an earlier visit', async () => {
  const announcement = buildAnnouncement({ body: 'Fill some bottles tonight.' });
  server.onGet('/dashboard').reply(200, buildDashboard({ announcements: [announcement] }));
  server.onGet('/announcements/water').reply(200, announcement);
  await renderScreen('Tabs');
  await setOnline(false);

  await pressControl(/Water off Tuesday/);

  expect(screen.getByText('Fill some bottles tonight.')).toBeOnTheScreen();
});

describe('after a vote', () => {
  async function voteFromDashboard(unlistedTaskCount = 0) {
    const polls = [buildPoll(), buildPoll({ id: 'other', question: 'Question 0' })];
    server.onGet('/dashboard').reply(200, buildDashboard({ polls, unlistedTaskCount }));
    server.onGet('/polls/repairs').reply(200, buildPoll());
    server.onPut('/polls/repairs/ballot').reply(200, { answer: null, readAlertCount: 0 });
    await renderScreen('Poll', { pollId: 'repairs' });
    server.resetHistory();
    await pressControl('Roof', 'radio');
    await pressControl('Submit vote');
    await pressControl('Back');
  }

  it('removes the poll from the dashboard', async () => {
    await voteFromDashboard();

    expect(screen.getByText('Question 0')).toBeOnTheScreen();
    expect(screen.queryByText('What should we repair first?')).not.toBeOnTheScreen();
  });

  it.each([
    [0, 0],
    [3, 1],
  ])('with %d unlisted tasks refetches the dashboard %d times', async (taskCount, requestCount) => {
    await voteFromDashboard(taskCount);

    expect(server.history.get.filter(({ url }) => url === '/dashboard')).toHaveLength(requestCount);
  });
});
