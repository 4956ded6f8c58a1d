import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { STORED_STATE_KEY } from '../../../src/sagas/persistence';
import { buildPage, buildStoredState, MARIA } from '../../builders/common';
import { foregroundApp } from '../../support/device';
import { createFakeAdapters } from '../../support/fakeAdapters';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen, startApp, typeText } from '../../support/renderApp';

describe('a new user', () => {
  beforeEach(async () => {
    const storedState = buildStoredState({ profile: { ...MARIA, displayName: null } });
    await AsyncStorage.setItem(STORED_STATE_KEY, JSON.stringify(storedState));
    server.onGet('/communities').reply(200, buildPage([]));
    server.onPatch('/me').reply(200, MARIA);
    await startApp(createFakeAdapters({ token: 'token-1' }));
  });

  it('gives a name before Join', async () => {
    await typeText('Your name', ' María Ortiz ');
    await pressControl('Continue');

    expect(listRequestBodies('patch', '/me')).toEqual([{ displayName: 'María Ortiz' }]);
    expect(await screen.findByText('Find your people')).toBeOnTheScreen();
  });

  it('is told that a name is too short', async () => {
    await typeText('Your name', 'M ');
    await pressControl('Continue');

    expect(screen.getByText('Use at least 2 characters')).toBeOnTheScreen();
  });

  it('is told that a name is reserved', async () => {
    server.onPatch('/me').reply(422, { code: 'reserved_name' });

    await typeText('Your name', 'Deleted member');
    await pressControl('Continue');

    expect(screen.getByText(/mistake this name for someone else/)).toBeOnTheScreen();
  });

  it('can go back to sign in with another address', async () => {
    await pressControl('Back');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
  });
});

it('shows a changed name in Settings', async () => {
  server.onPatch('/me').reply(200, { ...MARIA, displayName: 'María O.' });
  await renderScreen('Tabs', { screen: 'Settings' });

  await pressControl(/María Ortiz/);
  await typeText('Your name', 'María O.');
  await pressControl('Save');

  expect(screen.getByText('María O.')).toBeOnTheScreen();
});

it('keeps no draft of a name whose response was lost', async () => {
  server.onPatch('/me').networkError();
  const { store } = await renderScreen('DisplayName');
  await typeText('Your name', 'María O. ');
  await pressControl('Save');
  server.onGet('/me').reply(200, { ...MARIA, displayName: 'María O.' });

  await foregroundApp();

  expect(store.getState().drafts).toEqual({});
});

it("does not overwrite another phone's name with an untouched one", async () => {
  await renderScreen('DisplayName');
  server.onGet('/me').reply(200, { ...MARIA, displayName: 'María O.' });
  await foregroundApp();

  await pressControl('Save');

  expect(listRequestBodies('patch', '/me')).toEqual([]);
});
