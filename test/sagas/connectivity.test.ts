import { act, screen } from '@testing-library/react-native';
import { pollsApi } from '../../src/api/polls';
import { buildAnnouncement } from '../builders/announcements';
import { foregroundApp } from '../support/device';
import { listRequestBodies, replyAfter, server } from '../support/fakeServer';
import { advanceTime, renderScreen, setOnline } from '../support/renderApp';

const OFFLINE_BANNER = "You're offline. Last connected 10:00 AM.";

it('shows the offline banner without a network', async () => {
  await renderScreen('Tabs');

  await setOnline(false);

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

it('refetches open screens on foreground', async () => {
  await renderScreen('Tabs');

  await foregroundApp();

  expect(listRequestBodies('get', '/dashboard')).toHaveLength(2);
});

describe('with the server down', () => {
  beforeEach(async () => {
    server.reset();
    server.onAny().networkError();
    await renderScreen('Announcement', { announcementId: 'water' });
  });

  it('shows the offline banner, without a time when nothing was saved', () => {
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('probes the server with back-off', async () => {
    await advanceTime(60_000);

    const probeCount = listRequestBodies('get', '/health').length;
    expect(probeCount).toBeGreaterThanOrEqual(3);
    expect(probeCount).toBeLessThanOrEqual(7);
  });

  it('loads the open screen once a probe succeeds', async () => {
    server.reset();
    server.onGet('/health').reply(200, {});
    server.onGet('/announcements/water').reply(200, buildAnnouncement());

    await advanceTime(1100);

    expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
    expect(screen.queryByText(/^You're offline/)).toBeNull();
  });
});

it('refetches only the failed query once the server is reachable again', async () => {
  server.onGet('/announcements/water').networkError();
  await renderScreen('Announcement', { announcementId: 'water' });
  await advanceTime(100);
  server.onGet('/announcements/water').reply(200, buildAnnouncement());
  server.onGet('/health').reply(200, {});

  await advanceTime(15_000);

  expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
  expect(listRequestBodies('get', '/notifications/unread-count')).toHaveLength(1);
});

it('refetches a failed query without a probe once the socket is ready', async () => {
  server.onGet('/announcements/water').networkError();
  server.onGet('/health').networkError();
  const { adapters } = await renderScreen('Announcement', { announcementId: 'water' });
  await advanceTime(60_000);
  server.onGet('/announcements/water').reply(200, buildAnnouncement());

  act(() => adapters.socket.emitMessage({ type: 'ready', isCurrent: true, refetchDelayMs: 0 }));
  await advanceTime();

  expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
});

it('refetches at most once per 10 seconds when one route fails and another succeeds', async () => {
  server.onGet('/dashboard').reply(replyAfter(100, [503]));
  server.onGet('/notifications/unread-count').reply(replyAfter(200, [200, { count: 0 }]));
  server.onGet('/health').reply(200, {});
  await renderScreen('Tabs');

  await advanceTime(25_000);

  expect(listRequestBodies('get', '/dashboard')).toHaveLength(4);
});

describe('with a busy server', () => {
  const BUSY_REPLY = [503, { code: 'service_unavailable' }, { 'retry-after': '2' }] as const;

  it('loads the screen after Retry-After', async () => {
    server.onGet('/announcements/water').replyOnce(...BUSY_REPLY);
    server.onGet('/announcements/water').reply(200, buildAnnouncement());
    await renderScreen('Announcement', { announcementId: 'water' });

    await advanceTime(4100);

    expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
  });

  it.each([
    { choices: ['yes'], expectedChoices: ['yes', 'yes'] },
    { choices: ['yes', 'no'], expectedChoices: ['yes', 'no'] },
  ] as const)(
    'repeats a refused ballot only if it is the last of $choices',
    async ({ choices, expectedChoices }) => {
      server.onPut('/polls/repairs/ballot').replyOnce(...BUSY_REPLY);
      server.onPut('/polls/repairs/ballot').reply(200, { answer: null, readAlertCount: 0 });
      const { store } = await renderScreen('Tabs');

      for (const choice of choices) {
        const ballot = { id: 'repairs', answer: { kind: 'yes_no', choice } } as const;
        act(() => void store.dispatch(pollsApi.endpoints.castBallot.initiate(ballot)));
        await advanceTime();
      }
      await advanceTime(4100);

      const ballots = listRequestBodies('put', '/polls/repairs/ballot');
      expect(ballots.map(({ answer }) => answer.choice)).toEqual(expectedChoices);
    },
  );

  describe('after four refused attempts', () => {
    beforeEach(async () => {
      server.onGet('/announcements/water').reply(...BUSY_REPLY);
      await renderScreen('Announcement', { announcementId: 'water' });
      await advanceTime(13_000);
    });

    it('says that the server is busy, and not that the phone is offline', () => {
      expect(screen.getByText('The server is busy. Please try again.')).toBeOnTheScreen();
      expect(screen.queryByText(/^You're offline/)).toBeNull();
    });

    it('loads the screen within a minute', async () => {
      server.onGet('/announcements/water').reply(200, buildAnnouncement());

      await advanceTime(60_000);

      expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
    });
  });
});
