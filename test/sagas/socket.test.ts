import { act, screen } from '@testing-library/react-native';
import { buildPage } from '../builders/common';
import { buildRootPost, buildThread } from '../builders/discussions';
import { buildMeeting } from '../builders/meetings';
import { emitAgenda, serveMeeting } from '../screens/Meetings/serveMeeting';
import { foregroundApp } from '../support/device';
import { listRequestBodies, replyAfter, server } from '../support/fakeServer';
import { advanceTime, renderScreen, setOnline } from '../support/renderApp';

const countRequests = (url: string) => listRequestBodies('get', url).length;
const IN_ELM = { communityId: 'elm' };
const POST_CREATED = { type: 'post.created', communityId: 'elm', refId: 'boiler' } as const;

beforeEach(() => {
  server.onGet('/threads/boiler').reply(200, buildThread());
  server.onGet('/threads/boiler/posts').reply(200, buildPage([buildRootPost()]));
});

describe('connection', () => {
  it('sends the token in the first message and not in the URL', async () => {
    const { adapters } = await renderScreen('Tabs');

    expect(adapters.socket.connections).toMatchObject([
      { url: 'wss://convoca.example/socket', sentMessages: [{ token: 'token-1', language: 'en' }] },
    ]);
  });

  it.each([
    { failureCount: 0, minimumDelay: 500 },
    { failureCount: 2, minimumDelay: 2000 },
    { failureCount: 7, minimumDelay: 15_000 },
  ])(
    'reconnects after one to two times $minimumDelay ms following $failureCount failures',
    async ({ failureCount, minimumDelay }) => {
      const { socket } = (await renderScreen('Tabs')).adapters;
      for (let index = 0; index < failureCount; index += 1) {
        socket.dropConnection();
        await advanceTime(30_000);
      }

      socket.dropConnection();
      await advanceTime(minimumDelay - 1);
      const isOpenEarly = socket.connections.at(-1)?.isOpen;
      await advanceTime(minimumDelay + 1);

      expect([isOpenEarly, socket.connections.at(-1)?.isOpen]).toEqual([false, true]);
    },
  );

  it('resets the back-off once the server is ready', async () => {
    const { socket } = (await renderScreen('Tabs')).adapters;
    socket.dropConnection();
    await advanceTime(1000);

    socket.emitMessage({ type: 'ready', isCurrent: false, refetchDelayMs: 0 });
    socket.dropConnection();
    await advanceTime(1000);

    expect(socket.connections).toHaveLength(3);
  });

  it('resets the back-off when the network returns', async () => {
    const { socket } = (await renderScreen('Tabs')).adapters;
    await setOnline(false);
    for (let index = 0; index < 5; index += 1) {
      socket.dropConnection();
      await advanceTime(30_000);
    }
    await setOnline(true);

    socket.dropConnection();
    await advanceTime(1000);

    expect(socket.connections.at(-1)?.isOpen).toBe(true);
  });

  it('replaces a connection whose handshake takes 15 seconds', async () => {
    const { socket } = (await renderScreen('Tabs')).adapters;
    socket.stallHandshakes();
    await foregroundApp();

    await advanceTime(16_000);

    expect(socket.connections.map(({ isOpen }) => isOpen)).toEqual([false, false, true]);
  });

  it('replaces the connection on foreground', async () => {
    const { adapters } = await renderScreen('Tabs');

    await foregroundApp();

    expect(adapters.socket.connections).toMatchObject([{ isOpen: false }, { isOpen: true }]);
  });

  it('keeps a healthy connection after the server is reachable again', async () => {
    server.onGet('/dashboard').timeout();
    server.onGet('/health').reply(200, {});
    const { adapters } = await renderScreen('Tabs');

    await advanceTime(2000);

    expect(adapters.socket.connections).toMatchObject([{ isOpen: true }]);
  });

  it.each([
    { closeCode: 1012, expectedMinutes: 0 },
    { closeCode: 1006, expectedMinutes: 2 },
  ])(
    'reports a data age of $expectedMinutes minutes after 2 idle minutes and close code $closeCode',
    async ({ closeCode, expectedMinutes }) => {
      const { socket } = (await renderScreen('Tabs')).adapters;
      socket.emitMessage({ type: 'ready', isCurrent: true, refetchDelayMs: 0 });
      await advanceTime(120_000);

      socket.dropConnection(closeCode);
      await advanceTime(1000);

      expect(socket.connections[1]?.sentMessages).toMatchObject([
        { dataAgeSeconds: expect.closeTo(expectedMinutes * 60, -1) },
      ]);
    },
  );

  it('signs the user out on close code 1008, without reconnecting', async () => {
    const { adapters } = await renderScreen('Tabs');

    act(() => adapters.socket.dropConnection(1008));
    await advanceTime(2000);

    expect(screen.getByText('Sign in with your e-mail')).toBeOnTheScreen();
    expect(adapters.socket.connections).toMatchObject([{ isOpen: false }]);
  });
});

describe('messages', () => {
  it('refetches open screens on ready', async () => {
    const { adapters } = await renderScreen('Tabs');

    adapters.socket.emitMessage({ type: 'ready', isCurrent: false, refetchDelayMs: 0 });
    await advanceTime(600);

    expect(countRequests('/dashboard')).toBe(2);
  });

  it('refetches nothing on ready when no event was missed', async () => {
    const { adapters } = await renderScreen('Tabs');
    server.resetHistory();

    adapters.socket.emitMessage({ type: 'ready', isCurrent: true, refetchDelayMs: 0 });
    await advanceTime(10_000);

    expect(server.history.get).toEqual([]);
  });

  it('waits for the refetch delay of ready', async () => {
    const { adapters } = await renderScreen('Tabs');

    adapters.socket.emitMessage({ type: 'ready', isCurrent: false, refetchDelayMs: 9000 });
    await advanceTime(8000);
    const earlyCount = countRequests('/dashboard');
    await advanceTime(2000);

    expect([earlyCount, countRequests('/dashboard')]).toEqual([1, 2]);
  });

  it.each([
    ['post.created', '/threads/boiler/posts', 'boiler', 'Thread', { threadId: 'boiler' }],
    ['join_requests.changed', '/communities/elm/join-requests', 'elm', 'JoinRequests', IN_ELM],
    ['moderation.changed', '/communities/elm/reports', 'elm', 'Moderation', IN_ELM],
    ['announcement.updated', '/dashboard', 'water', 'Tabs', undefined],
    ['access.changed', '/communities', 'elm', 'Tabs', undefined],
  ] as const)('on %s refetches %s', async (type, url, refId, screenName, params) => {
    const { adapters } = await renderScreen(screenName, params);
    server.resetHistory();

    adapters.socket.emitMessage({ type, refId, communityId: 'elm' });
    await advanceTime(500);

    expect(countRequests(url)).toBe(1);
  });

  it('refetches for a second post within half a second in a small community', async () => {
    const { adapters } = await renderScreen('Thread', { threadId: 'boiler' });
    adapters.socket.emitMessage(POST_CREATED);
    await advanceTime(300);
    server.resetHistory();

    adapters.socket.emitMessage(POST_CREATED);
    await advanceTime(500);

    expect(countRequests('/threads/boiler/posts')).toBe(1);
  });

  it("applies a meeting's agenda while another request is slow", async () => {
    server.onGet('/me').reply(replyAfter(10_000, [404]));
    serveMeeting(buildMeeting());
    const { adapters } = await renderScreen('Meeting', { meetingId: 'annual' });

    await emitAgenda(adapters, buildMeeting({ currentItemId: 'board' }));

    expect(screen.getByText('Now · Item 2 of 3')).toBeOnTheScreen();
  });

  describe('with a refetch window of 5 seconds', () => {
    const SPREAD_POST_CREATED = { ...POST_CREATED, refetchWindowMs: 5000 };

    it('refetches once per 5 seconds during 15 seconds of posts', async () => {
      const { adapters } = await renderScreen('Tabs');
      server.resetHistory();
      // Sets the jitter to 2.5 seconds, so the refetches are at 2.5, 7.5, 12.5 and 17.5 seconds.
      jest.spyOn(Math, 'random').mockReturnValueOnce(0.5);

      for (let index = 0; index < 15; index += 1) {
        adapters.socket.emitMessage(SPREAD_POST_CREATED);
        await advanceTime(1000);
      }
      await advanceTime(30_000);

      expect(countRequests('/dashboard')).toBe(4);
    });

    it('does not delay a change of access behind a post', async () => {
      const { adapters } = await renderScreen('Tabs');
      server.resetHistory();
      jest.spyOn(Math, 'random').mockReturnValueOnce(0.5);

      adapters.socket.emitMessage(SPREAD_POST_CREATED);
      adapters.socket.emitMessage({ type: 'access.changed', communityId: 'elm', refId: 'elm' });
      await advanceTime(500);

      expect(countRequests('/communities')).toBe(1);
    });
  });
});
