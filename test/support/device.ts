import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTime, startApp } from './renderApp';

/** Waits for the cache to be written, closes the app and starts it again. */
export async function restartApp(...args: Parameters<typeof startApp>) {
  await advanceTime(2000);
  screen.unmount();
  return startApp(...args);
}

export async function foregroundApp() {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener('active')));
  await advanceTime();
}

/** Returns all values in AsyncStorage as one string. */
export async function dumpStorage(): Promise<string> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value).join('\n');
}

/** Returns a spy that receives the next console.error call, which then does not fail the test. */
export function captureNextError() {
  const logError = jest.fn();
  jest.mocked(console.error).mockImplementationOnce(logError);
  return logError;
}
