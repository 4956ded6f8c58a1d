import { act, screen } from '@testing-library/react-native';
import { languageChosen } from '../../src/reducers/preferences';
import { MARIA } from '../builders/common';
import { dumpStorage, restartApp } from '../support/device';
import { listRequestBodies, replyAfter, server } from '../support/fakeServer';
import { advanceTime, renderScreen, setOnline, startApp } from '../support/renderApp';

const SPANISH_PROFILE = { ...MARIA, locale: 'es' };
const DRAFTS = { 'reply:boiler': { body: 'Rent strike' } };

it('stores a name that another phone changed while the app was closed', async () => {
  server.onGet('/me').reply(200, { ...MARIA, displayName: 'María O.' });

  const { store } = await renderScreen('Tabs');

  expect(store.getState().session.profile?.displayName).toBe('María O.');
});

it('stores a name that another phone changes while the app is open', async () => {
  server.onGet('/me').reply(200, MARIA);
  const { adapters, store } = await renderScreen('Tabs');
  server.onGet('/me').reply(200, { ...MARIA, displayName: 'María O.' });

  adapters.socket.emitMessage({ type: 'profile.updated', communityId: null, refId: 'maria' });
  await advanceTime(500);

  expect(store.getState().session.profile?.displayName).toBe('María O.');
});

it('keeps its own update when an earlier request answers later', async () => {
  server.onGet('/me').reply(replyAfter(1000, [200, MARIA]));
  server.onPatch('/me').reply(200, SPANISH_PROFILE);
  const { store } = await renderScreen('Tabs');

  await act(async () => store.dispatch(languageChosen('es')));
  await advanceTime(2000);

  expect(store.getState().session.profile?.locale).toBe('es');
});

it("keeps the account's language after a sign-in on a phone in another language", async () => {
  server.onGet('/me').reply(200, SPANISH_PROFILE);
  server.onPost('/auth/verify').reply(200, { token: 'token-2', user: SPANISH_PROFILE });
  const { adapters } = await startApp();

  act(() => adapters.openLink(`convoca://sign-in?email=${MARIA.email}&code=04561298`));
  await advanceTime();
  const { store } = await restartApp(adapters);

  expect(store.getState().session.profile?.locale).toBe('es');
  expect(listRequestBodies('patch', '/me')).toEqual([]);
});

it('sends a language that was chosen offline when the network returns', async () => {
  server.onPatch('/me').reply(200, SPANISH_PROFILE);
  const { store } = await renderScreen('Tabs');
  await setOnline(false);
  await act(async () => store.dispatch(languageChosen('es')));

  await setOnline(true);

  expect(listRequestBodies('patch', '/me')).toEqual([{ locale: 'es' }]);
});

describe('after another phone has deleted the account', () => {
  it('erases everything when the socket closes', async () => {
    const { adapters } = await renderScreen('Tabs', undefined, { drafts: DRAFTS });
    server.onGet('/me').reply(401, { code: 'account_deleted' });

    act(() => adapters.socket.dropConnection(1008));
    await advanceTime(2000);

    expect(await dumpStorage()).not.toMatch(/maria|María|Rent strike|Elm St/);
  });

  it('names the server of that account', async () => {
    const { adapters } = await renderScreen('Tabs');
    server.onGet('/me').reply(401, { code: 'account_deleted' });

    act(() => adapters.socket.dropConnection(1008));
    await advanceTime();

    expect(screen.getByText('Your account on convoca.example was deleted.')).toBeOnTheScreen();
  });

  it('erases the profile on the next start', async () => {
    server.onGet('/me').reply(401, { code: 'account_deleted' });

    await renderScreen('Tabs');

    expect(await dumpStorage()).not.toMatch(/maria|María/);
  });
});
