import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTime, pressControl, renderScreen } from '../support/renderApp';

async function openSignOutConfirmation() {
  const app = await renderScreen('Tabs', { screen: 'Settings' });
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  return app;
}

it('closes only the sheet on hardware Back', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSignOutConfirmation();
  const [, handleBack] = addListener.mock.lastCall ?? [];

  const isHandled = await act(async () =>
    handleBack?.({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Sign out?')).toBeNull();
});

it('cancels a confirmation on a tap outside the sheet', async () => {
  const { store } = await openSignOutConfirmation();

  await pressControl('Close');

  expect(screen.queryByText('Sign out?')).toBeNull();
  expect(store.getState().session.token).toBe('token-1');
});

it('closes a confirmation when a tapped push opens another screen', async () => {
  const { adapters } = await openSignOutConfirmation();

  act(() => adapters.tapPush({ id: 'alert', refType: 'poll', refId: 'repairs' }));
  await advanceTime();

  expect(screen.queryByText('Sign out?')).toBeNull();
});

it('closes a sheet when a link opens another screen', async () => {
  const { adapters } = await renderScreen('Tabs', { screen: 'Settings' });
  await pressControl(/^Language/);

  act(() => adapters.openLink('convoca://join?code=K7MQ4XPD'));
  await advanceTime();

  expect(screen.queryByText('Español')).toBeNull();
});

it('closes a confirmation when the session ends', async () => {
  const { adapters } = await openSignOutConfirmation();

  act(() => adapters.socket.dropConnection(1008));
  await advanceTime();

  expect(screen.queryByText('Sign out?')).toBeNull();
});
