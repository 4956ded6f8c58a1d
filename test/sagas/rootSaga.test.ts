import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { accountApi } from '../../src/api/account';
import type { Profile } from '../../src/api/schema';
import { TAB_ROLE } from '../../src/navigations/TabBar';
import { draftSaved } from '../../src/reducers/drafts';
import { CACHE_KEY, STORED_STATE_KEY } from '../../src/sagas/persistence';
import { buildAnnouncement } from '../builders/announcements';
import { buildDashboard, buildStoredState, MARIA } from '../builders/common';
import { buildQueuedPost } from '../builders/discussions';
import { captureNextError, dumpStorage, foregroundApp, restartApp } from '../support/device';
import { createFakeAdapters } from '../support/fakeAdapters';
import { listRequestBodies, replyAfter, server } from '../support/fakeServer';
import { pressSheetButton } from '../support/openSheet';
import { advanceTime, pressControl, renderScreen, setOnline, startApp } from '../support/renderApp';

const SIGN_IN_TITLE = 'Sign in with your e-mail';
const POSTS_URL = '/threads/boiler/posts';
const LUC: Profile = { id: 'luc', email: 'luc@example.org', displayName: 'Luc', locale: 'en' };
const DRAFTS = { 'reply:boiler': { body: 'Rent strike' } };

let adapters = createFakeAdapters();

async function signInAs(user: Profile) {
  server.onPost('/auth/verify').reply(200, { token: 'token-2', user });
  act(() => adapters.openLink(`convoca://sign-in?email=${user.email}&code=04561298`));
  await advanceTime();
  await advanceTime();
}

async function signOut() {
  await pressControl('Settings', TAB_ROLE);
  await pressControl('Sign out');
  await pressSheetButton('Sign out');
}

beforeEach(() => {
  adapters = createFakeAdapters({ token: 'token-1' });
  server.onGet('/dashboard').reply(200, buildDashboard({ announcements: [buildAnnouncement()] }));
});

describe('an expired session', () => {
  async function expireSession() {
    server.onPost(POSTS_URL).reply(401, { code: 'unauthenticated' });
    const outbox = [buildQueuedPost()];
    await renderScreen('Tabs', undefined, { adapters, drafts: DRAFTS, outbox });
    server.onPost(POSTS_URL).reply(201, {});
    server.resetHistory();
    return restartApp(adapters);
  }

  it('keeps the drafts and the outbox for the same user', async () => {
    const { store } = await expireSession();

    await signInAs(MARIA);

    expect(store.getState().drafts).toEqual({ 'reply:boiler': { body: 'Rent strike' } });
    expect(listRequestBodies('post', POSTS_URL)).toHaveLength(1);
  });

  it('deletes the drafts and the outbox when another user signs in', async () => {
    await expireSession();

    await signInAs(LUC);

    expect(await dumpStorage()).not.toMatch(/Rent strike|landlord|María/);
    expect(listRequestBodies('post', POSTS_URL)).toEqual([]);
  });

  it('asks the user to sign in again when an action receives the 401', async () => {
    server.onGet('/announcements/water').reply(200, buildAnnouncement());
    server.onPut('/announcements/water/acknowledgement').reply(401, { code: 'unauthenticated' });
    await renderScreen('Announcement', { announcementId: 'water' });

    await pressControl('I have read this');

    expect(screen.getByText('Please sign in again.')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  const listRevocations = () =>
    server.history.post
      .filter(({ url }) => url === '/auth/sign-out')
      .map(({ headers }) => headers?.Authorization);

  async function signOutOffline() {
    await renderScreen('Tabs', undefined, { adapters });
    await setOnline(false);
    await signOut();
  }

  beforeEach(() => {
    server.onPost('/auth/sign-out').reply(204, '');
  });

  it('revokes the session on the server', async () => {
    await renderScreen('Tabs');

    await signOut();

    expect(listRevocations()).toEqual(['Bearer token-1']);
  });

  it('revokes it at the next connection, also after a restart', async () => {
    await signOutOffline();
    await restartApp(adapters);

    await setOnline(true);

    expect(listRevocations()).toEqual(['Bearer token-1']);
    expect(await adapters.endedSessionStorage.readToken()).toBeNull();
  });

  it('revokes two ended sessions after a restart', async () => {
    server.onPost('/auth/sign-out').reply(500);
    await renderScreen('Tabs', undefined, { adapters });
    await signOut();
    await signInAs(LUC);
    await setOnline(false);
    await signOut();
    await restartApp(adapters);
    server.onPost('/auth/sign-out').reply(204, '');
    server.resetHistory();

    await setOnline(true);

    expect(listRevocations()).toEqual(['Bearer token-1', 'Bearer token-2']);
  });

  it('keeps the unrevoked token only in the secure store', async () => {
    await signOutOffline();

    await advanceTime(2000);

    expect(await dumpStorage()).not.toContain('token-1');
  });

  it('keeps the next session when the earlier token has expired', async () => {
    server.onPost('/auth/sign-out').reply(500);
    const { store } = await renderScreen('Tabs', undefined, { adapters });
    await signOut();
    await signInAs(LUC);
    server.onPost('/auth/sign-out').reply(401, { code: 'unauthenticated' });
    server.resetHistory();

    await foregroundApp();

    expect(listRevocations()).toEqual(['Bearer token-1']);
    expect(store.getState().session.token).toBe('token-2');
  });

  it.each([true, false])('leaves nothing on the device when isOnline is %s', async (isOnline) => {
    const outbox = [buildQueuedPost({ failureCode: 'muted' })];
    await renderScreen('Tabs', undefined, { adapters, drafts: DRAFTS, outbox });
    await advanceTime(2000);
    await setOnline(isOnline);

    await signOut();

    expect(await dumpStorage()).not.toMatch(/Rent strike|landlord|maria|Water off|Elm St/);
    expect(await adapters.tokenStorage.readToken()).toBeNull();
    expect(adapters.fileSharing.deleteLocalFiles).toHaveBeenCalledTimes(1);
    expect(adapters.fileSharing.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
    expect(adapters.push.unregisterDevice).toHaveBeenCalledTimes(1);
  });
});

it("keeps the camera's output when a signed-out server starts", async () => {
  const app = await startApp();

  expect(app.adapters.fileSharing.deleteTemporaryFiles).not.toHaveBeenCalled();
});

it("does not show the previous user's cache when the token was lost", async () => {
  await renderScreen('Tabs', undefined, { adapters });
  await adapters.tokenStorage.deleteToken();
  await restartApp(adapters);
  server.onGet('/dashboard').reply(500);

  await signInAs(LUC);

  expect(screen.getByText("This didn't load")).toBeOnTheScreen();
});

it('completes a deletion request whose response arrives after the socket has closed', async () => {
  server.onPost('/me/deletion-request').reply(replyAfter(500, [200, {}]));
  const { store } = await renderScreen('Tabs', undefined, { adapters });
  const request = store.dispatch(accountApi.endpoints.requestDeletion.initiate({}));

  adapters.socket.dropConnection(1008);
  await advanceTime(1000);

  expect((await request).error).toBeUndefined();
});

describe('device failures', () => {
  const failure = new Error('Native module failed');

  it.each([STORED_STATE_KEY, CACHE_KEY])('starts when %s is not JSON', async (key) => {
    const logError = captureNextError();
    await AsyncStorage.setItem(STORED_STATE_KEY, JSON.stringify(buildStoredState()));
    await AsyncStorage.setItem(key, '{"version":');

    const { store } = await startApp();

    expect(store.getState().session.isRestored).toBe(true);
    expect(logError).toHaveBeenCalledTimes(1);
  });

  it('stays signed out after a restart when the token could not be deleted', async () => {
    const logError = captureNextError();
    jest.spyOn(adapters.tokenStorage, 'deleteToken').mockRejectedValueOnce(failure);
    await renderScreen('Tabs', undefined, { adapters });

    await signOut();
    await restartApp(adapters);

    expect(screen.getByText(SIGN_IN_TITLE)).toBeOnTheScreen();
    expect(logError).toHaveBeenCalledWith(failure);
  });

  it('keeps writing drafts after another saga has thrown', async () => {
    const logError = captureNextError();
    const { store } = await renderScreen('Tabs', undefined, { adapters });
    adapters.push.hasPermission.mockRejectedValueOnce(failure);
    await foregroundApp();

    store.dispatch(draftSaved({ key: 'reply:boiler', values: { body: 'Rent strike' } }));
    await advanceTime();

    expect(await dumpStorage()).toContain('Rent strike');
    expect(logError).toHaveBeenCalledWith(failure);
  });
});
