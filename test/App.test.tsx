import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { App } from '../App';
import { captureNextError } from './support/device';
import { createFakeAdapters } from './support/fakeAdapters';
import { advanceTime } from './support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

it('replaces the splash screen with sign-in when the token cannot be read', async () => {
  const logError = captureNextError();
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.tokenStorage, 'readToken').mockRejectedValue(new Error('Keystore failed'));

  render(<App adapters={adapters} />);
  await advanceTime();

  expect(screen.getByText('Sign in with your e-mail')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  expect(logError).toHaveBeenCalledTimes(1);
});
