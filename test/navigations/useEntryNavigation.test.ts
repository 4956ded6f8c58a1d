import { act, screen } from '@testing-library/react-native';
import { buildPage, MARIA } from '../builders/common';
import { restartApp } from '../support/device';
import { createFakeAdapters } from '../support/fakeAdapters';
import { listRequestBodies, server } from '../support/fakeServer';
import { advanceTime, renderScreen, startApp } from '../support/renderApp';

const INVITE_LINK = 'convoca://join?code=K7MQ4XPD';
const SIGN_IN_LINK = 'convoca://sign-in?email=maria%2Belm%40example.org&code=04561298';

type App = Awaited<ReturnType<typeof startApp>>;

async function openLink({ adapters }: App, url: string) {
  act(() => adapters.openLink(url));
  await advanceTime();
  await advanceTime();
}

async function tapPush({ adapters }: App, data: unknown) {
  act(() => adapters.tapPush(data));
  await advanceTime();
}

const getTopRoute = ({ navigation }: App) => navigation.getRootState()?.routes.at(-1);

beforeEach(() => {
  server.onPost('/auth/verify').reply(200, { token: 'token-1', user: MARIA });
});

it('opens Join or Create for a user without a community', async () => {
  server.onGet('/communities').reply(200, buildPage([]));

  const app = await renderScreen('Tabs');

  expect(getTopRoute(app)?.name).toBe('JoinOrCreate');
});

describe('links', () => {
  it('fills in the code of an invite link', async () => {
    const app = await renderScreen('Tabs');

    await openLink(app, INVITE_LINK);

    expect(screen.getByDisplayValue('K7MQ4XPD')).toBeOnTheScreen();
  });

  it('keeps an invite link through a restart until the user has signed in', async () => {
    await openLink(await startApp(), INVITE_LINK);
    const app = await restartApp();

    await openLink(app, SIGN_IN_LINK);

    expect(screen.getByDisplayValue('K7MQ4XPD')).toBeOnTheScreen();
  });

  it('keeps a content link through a restart until the user has signed in', async () => {
    await openLink(await startApp(), 'convoca://open?type=poll&id=repairs');
    const app = await restartApp();

    await openLink(app, SIGN_IN_LINK);

    expect(getTopRoute(app)).toMatchObject({ name: 'Poll', params: { pollId: 'repairs' } });
  });

  it('verifies the address and code of a sign-in link', async () => {
    const app = await startApp();

    await openLink(app, SIGN_IN_LINK);

    expect(listRequestBodies('post', '/auth/verify')).toEqual([
      { email: 'maria+elm@example.org', code: '04561298' },
    ]);
  });

  it('ignores a sign-in link that was opened during a session, also after its end', async () => {
    const app = await renderScreen('Tabs');
    await openLink(app, SIGN_IN_LINK);

    act(() => app.adapters.socket.dropConnection(1008));
    await advanceTime();

    expect(getTopRoute(app)?.name).toBe('SignIn');
  });

  it.each(['convoca://join', 'convoca://other?code=K7MQ4XPD'])('ignores %s', async (url) => {
    const app = await renderScreen('Tabs');

    await openLink(app, url);

    expect(getTopRoute(app)?.name).toBe('Tabs');
  });
});

describe('tapped pushes', () => {
  it.each([
    ['announcement', 'Announcement', { announcementId: 'target' }],
    ['poll', 'Poll', { pollId: 'target' }],
    ['event', 'Event', { eventId: 'target' }],
    ['thread', 'Thread', { threadId: 'target' }],
    ['file', 'File', { fileId: 'target' }],
    ['join_requests', 'JoinRequests', { communityId: 'target' }],
    ['community', 'Community', { communityId: 'target' }],
    ['reports', 'Moderation', { communityId: 'target' }],
    ['appeals', 'Moderation', { communityId: 'target', initialSection: 'appeals' }],
    ['moderation_action', 'Decisions', { refId: 'target' }],
  ])('%s opens %s', async (refType, name, params) => {
    const app = await renderScreen('Tabs');

    await tapPush(app, { id: 'alert', refType, refId: 'target' });

    expect(getTopRoute(app)).toMatchObject({ name, params });
  });

  it('opens the item of a push that launched the app', async () => {
    const adapters = createFakeAdapters({ token: 'token-1' });
    adapters.push.subscribeToTaps = (onTap) => {
      onTap({ id: 'alert', refType: 'poll', refId: 'repairs' });
      return jest.fn();
    };

    const app = await renderScreen('Tabs', undefined, { adapters });

    expect(getTopRoute(app)).toMatchObject({ name: 'Poll', params: { pollId: 'repairs' } });
  });

  it('marks the alert read', async () => {
    const app = await renderScreen('Tabs');

    await tapPush(app, { id: 'alert', refType: 'poll', refId: 'repairs' });

    expect(listRequestBodies('put', '/notifications/alert/read')).toHaveLength(1);
  });

  it.each([
    ['repairs', 2],
    ['budget', 3],
  ])('for poll %s above poll repairs leaves %d routes', async (refId, routeCount) => {
    const app = await renderScreen('Poll', { pollId: 'repairs' });

    await tapPush(app, { id: 'alert', refType: 'poll', refId });

    expect(app.navigation.getRootState()?.routes).toHaveLength(routeCount);
  });

  it.each([null, { id: 'alert', refType: 'unknown', refId: 'target' }])(
    'opens the inbox for the payload %j',
    async (data) => {
      const app = await renderScreen('Tabs');

      await tapPush(app, data);

      expect(app.navigation.getCurrentRoute()?.name).toBe('Inbox');
    },
  );
});

it('explains why the sign-in link of another address is ignored', async () => {
  const app = await renderScreen('Tabs');

  await openLink(app, 'convoca://sign-in?email=sam%40example.org&code=12345678');

  expect(screen.getByText(/^You're already signed in/)).toBeOnTheScreen();
});

it('tells a signed-out user that their invitation is waiting', async () => {
  const app = await startApp();

  await openLink(app, INVITE_LINK);

  expect(screen.getByText('Sign in to accept your invitation.')).toBeOnTheScreen();
});
