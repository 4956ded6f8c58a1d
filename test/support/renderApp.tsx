import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ActiveServerProviders } from '../../src/components/ActiveServerProviders';
import { TAP_GUARD_MS } from '../../src/components/buttons/GuardedTouchable';
import type { RootStackParams } from '../../src/constants/routes';
import { RootStack } from '../../src/navigations/RootStack';
import type { StoredState } from '../../src/reducers/clientState';
import { STORED_STATE_KEY } from '../../src/sagas/persistence';
import { ServerRegistry } from '../../src/servers/registry';
import { writeServerList } from '../../src/servers/serverList';
import { buildStoredState } from '../builders/common';
import { createFakeAdapters, DEFAULT_SERVER, type FakeAdapters } from './fakeAdapters';
import { setNetworkConnected } from './fakeNetwork';
import './fakeServer';

type Route = { name: keyof RootStackParams; params?: object };

let stopSagas = () => {};

afterEach(() => {
  stopSagas();
  setNetworkConnected(true);
  jest.clearAllTimers();
});

/** Runs pending requests, renders and timers. */
export async function advanceTime(milliseconds = 100) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the app on what AsyncStorage and `adapters` hold. A second call acts as a restart. */
export async function startApp(adapters: FakeAdapters = createFakeAdapters(), routes?: Route[]) {
  stopSagas();
  const registry = new ServerRegistry(adapters);
  stopSagas = () => registry.stop();
  void registry.start();
  await advanceTime(0);
  const store = registry.getState().activeConnection?.store;
  if (!store) throw new Error('registry.start() did not set activeConnection');

  const navigation = createNavigationContainerRef<RootStackParams>();
  render(
    <ActiveServerProviders registry={registry}>
      <NavigationContainer ref={navigation} initialState={routes && { routes }}>
        <RootStack />
      </NavigationContainer>
    </ActiveServerProviders>,
  );
  await advanceTime();
  return { adapters, store, navigation };
}

/** Starts the app signed in as María Ortiz, with the named screen open above the root tabs. */
export async function renderScreen<Name extends keyof RootStackParams>(
  name: Name,
  params?: RootStackParams[Name],
  {
    adapters = createFakeAdapters({ token: 'token-1' }),
    ...storedState
  }: Partial<StoredState> & { adapters?: FakeAdapters } = {},
) {
  await writeServerList({ servers: [DEFAULT_SERVER], activeApiUrl: DEFAULT_SERVER.apiUrl });
  await AsyncStorage.setItem(STORED_STATE_KEY, JSON.stringify(buildStoredState(storedState)));
  return startApp(
    adapters,
    name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }],
  );
}

/** A new control is disabled at first. Call this before asserting that one is enabled or disabled. */
export async function waitForTapGuard() {
  await advanceTime(TAP_GUARD_MS);
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  if (element.props.accessibilityState?.disabled) await waitForTapGuard();
  fireEvent.press(element);
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await pressElement(await screen.findByRole(role, { name }));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function setSwitch(label: string, value: boolean) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await advanceTime();
}

export async function setOnline(isOnline: boolean) {
  act(() => setNetworkConnected(isOnline));
  await advanceTime();
}

export async function pickDateTime(fieldName: string | RegExp, localDateTime: string) {
  await pressControl(fieldName);
  await typeText('Date or time', localDateTime);
}
