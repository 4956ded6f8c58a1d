import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../src/navigations/TabBar';
import { buildAnnouncement } from '../builders/announcements';
import { buildDashboard, MARIA } from '../builders/common';
import { buildQueuedPost } from '../builders/discussions';
import { dumpStorage, restartApp } from '../support/device';
import { createFakeAdapters } from '../support/fakeAdapters';
import { replyAfter, server } from '../support/fakeServer';
import { pressSheetButton } from '../support/openSheet';
import { advanceTime, pressControl, renderScreen } from '../support/renderApp';
import {
  listRequestsTo,
  listTokensSentTo,
  openSecondServerLink,
  SECOND_API_URL,
  signInToSecondServer,
} from '../support/secondServer';

const FIRST_API_URL = 'https://convoca.example';
const POSTS_URL = '/threads/boiler/posts';

let adapters = createFakeAdapters();

function listServersAskedFor(path: string) {
  const requests = server.history.filter(({ url }) => url === path);
  return [...new Set(requests.map(({ baseURL }) => baseURL))];
}

async function signInToBothServers(storedState: Parameters<typeof renderScreen>[2] = {}) {
  const app = await renderScreen('Tabs', undefined, { adapters, ...storedState });
  await signInToSecondServer(adapters);
  return app;
}

async function openFirstServer() {
  act(() => adapters.openLink(`convoca://open?server=${FIRST_API_URL}`));
  await advanceTime();
}

async function signOut() {
  await pressControl('Settings', TAB_ROLE);
  await pressControl('Sign out');
  await pressSheetButton('Sign out');
}

async function signOutAndRemoveSecondServer() {
  await signInToBothServers();
  await signOut();
  await openFirstServer();
  await pressControl('Settings', TAB_ROLE);
  await pressControl(/Change server/);
  await pressControl('Remove garden.example');
  await pressSheetButton('Remove');
}

beforeEach(() => {
  adapters = createFakeAdapters({ token: 'token-1' });
  server.onPost('/auth/sign-out').reply(204, '');
});

it('sends each server only its own token', async () => {
  await signInToBothServers();

  await restartApp(adapters);

  expect(listTokensSentTo(FIRST_API_URL)).toEqual(['Bearer token-1']);
  expect(listTokensSentTo(SECOND_API_URL)).toEqual(['Bearer garden-token']);
});

it("restarts on the last server, without the other's drafts", async () => {
  await signInToBothServers({ drafts: { 'reply:boiler': { body: 'Rent strike' } } });

  const { store } = await restartApp(adapters);

  expect(store.getState().session.token).toBe('garden-token');
  expect(store.getState().drafts).toEqual({});
});

it('switches to a saved server from Settings', async () => {
  await signInToBothServers();
  await pressControl('Settings', TAB_ROLE);
  await pressControl(/Change server/);

  await pressControl(/convoca\.\u200bexample/);
  await pressControl('Settings', TAB_ROLE);

  expect(screen.getByText('maria@example.org')).toBeOnTheScreen();
});

it('keeps the language across a switch', async () => {
  await signInToBothServers();
  await pressControl('Settings', TAB_ROLE);
  await pressControl(/Language/);
  await pressControl(/Español/, 'radio');

  await openFirstServer();
  const { store } = await restartApp(adapters);

  expect(store.getState().preferences.language).toBe('es');
});

it('delivers an outbox to its own server while another is on screen', async () => {
  server.onPost(POSTS_URL).reply(500);
  const { store } = await signInToBothServers({ outbox: [buildQueuedPost()] });
  server.onPost(POSTS_URL).reply(201, {});

  await advanceTime(10_000);

  expect(store.getState().outbox).toEqual([]);
  expect(listServersAskedFor(POSTS_URL)).toEqual([FIRST_API_URL]);
});

describe('a response that arrives after a switch', () => {
  async function switchDuringRequest(response: [number, object]) {
    server.onGet('/dashboard').reply(replyAfter(5000, response));
    await renderScreen('Tabs', undefined, { adapters });
    server.onGet('/dashboard').reply(200, buildDashboard());
    await signInToSecondServer(adapters);
    await advanceTime(5000);
  }

  it('is not shown on the other server', async () => {
    await switchDuringRequest([200, buildDashboard({ announcements: [buildAnnouncement()] })]);

    expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
  });

  it('ends only its own session with a 401', async () => {
    await switchDuringRequest([401, { code: 'unauthenticated' }]);

    expect(await adapters.tokenStorage.readToken()).toBeNull();
    expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
  });
});

describe('a tapped push', () => {
  async function tapPollPush(recipientId: string) {
    await signInToBothServers();
    act(() => adapters.tapPush({ id: 'alert', refType: 'poll', refId: 'repairs', recipientId }));
    await advanceTime();
  }

  it('opens its item on its own server', async () => {
    await tapPollPush('maria');

    expect(listServersAskedFor('/polls/repairs')).toEqual([FIRST_API_URL]);
  });

  it('reaches no server when its account has signed out', async () => {
    await tapPollPush('luc');

    expect(listServersAskedFor('/polls/repairs')).toEqual([]);
  });
});

it.each(['announcement', 'poll', 'event'])('opens the %s of a link after sign-in', async (type) => {
  await renderScreen('Tabs', undefined, { adapters });
  server.onPost('/auth/verify').reply(200, { token: 'garden-token', user: MARIA });
  await openSecondServerLink(adapters, 'open', `type=${type}&id=target`);
  await pressControl('Continue');

  await openSecondServerLink(adapters, 'sign-in', 'email=maria@example.org&code=04561298');
  await advanceTime();

  expect(listServersAskedFor(`/${type}s/target`)).toEqual([SECOND_API_URL]);
});

describe('sign-out from one server', () => {
  it('keeps the push token that the other server uses', async () => {
    await signInToBothServers();

    await signOut();
    await restartApp(adapters);

    expect(adapters.push.unregisterDevice).not.toHaveBeenCalled();
  });

  it('resumes its revocation after a restart on the other server', async () => {
    server.onPost('/auth/sign-out').reply(500);
    await signInToBothServers();
    await signOut();
    await openFirstServer();

    await restartApp(adapters);
    server.resetHistory();
    await advanceTime(5000);

    expect(listRequestsTo(SECOND_API_URL)[0]).toMatchObject({
      url: '/auth/sign-out',
      headers: { Authorization: 'Bearer garden-token' },
    });
  });

  it('lets the user remove every trace of that server', async () => {
    await signOutAndRemoveSecondServer();

    expect(`${await AsyncStorage.getAllKeys()} ${await dumpStorage()}`).not.toContain('garden');
  });
});

describe('a sign-out that has not reached a removed server', () => {
  async function restartAfterRemoval(restartTime: string) {
    server.onPost('/auth/sign-out').reply(500);
    await signOutAndRemoveSecondServer();
    jest.setSystemTime(new Date(restartTime));
    await restartApp(adapters);
    server.resetHistory();
    await advanceTime(5000);
  }

  it('is retried after a restart', async () => {
    await restartAfterRemoval('2027-01-09T15:00:00Z');

    expect(listTokensSentTo(SECOND_API_URL)).toEqual(['Bearer garden-token']);
  });

  it('is abandoned after 14 days', async () => {
    await restartAfterRemoval('2027-01-23T15:00:00Z');

    expect(listRequestsTo(SECOND_API_URL)).toEqual([]);
  });
});
