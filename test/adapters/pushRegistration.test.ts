import { DeviceEventEmitter, Platform } from 'react-native';
import {
  devicePushRegistration,
  enableForegroundPushes,
} from '../../src/adapters/pushRegistration';
import { createFakeAdapters } from '../support/fakeAdapters';
import { nativeModules } from '../support/nativeModules';
import { renderScreen } from '../support/renderApp';

const ALERT = { id: 'alert', refType: 'poll', refId: 'repairs' };
const CONTENT = Platform.select<object>({
  ios: { data: ALERT },
  android: { dataString: JSON.stringify(ALERT) },
});
const NOTIFICATION = { request: { content: CONTENT } };

describe('registration', () => {
  const { getDevicePushTokenAsync, unregisterForNotificationsAsync } =
    nativeModules.ExpoPushTokenManager;

  it('returns the token with its platform', async () => {
    getDevicePushTokenAsync.mockResolvedValue('device-1');

    const device = await devicePushRegistration.getDeviceToken();

    expect(device).toEqual({ token: 'device-1', platform: Platform.OS });
  });

  it('returns null when the device has no token', async () => {
    getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await devicePushRegistration.getDeviceToken()).toBeNull();
  });

  it('dismisses delivered pushes even when unregistering fails', async () => {
    unregisterForNotificationsAsync.mockRejectedValue(new Error('No token'));

    await devicePushRegistration.unregisterDevice();

    expect(nativeModules.ExpoNotificationPresenter.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('creates a high-importance channel only on Android', async () => {
    const { ExpoNotificationChannelManager, ExpoNotificationPermissionsModule } = nativeModules;
    ExpoNotificationPermissionsModule.requestPermissionsAsync.mockResolvedValue({ granted: true });

    await devicePushRegistration.requestPermission();

    expect(ExpoNotificationChannelManager.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [['alerts', { name: 'Community activity', importance: 6 }]],
      }),
    );
  });
});

it('shows a banner for a push in the foreground, which needs a sound on Android', async () => {
  enableForegroundPushes();

  DeviceEventEmitter.emit('onHandleNotification', { id: 'push-1', notification: NOTIFICATION });
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeModules.ExpoNotificationsHandlerModule.handleNotificationAsync).toHaveBeenCalledWith(
    'push-1',
    expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: Platform.OS === 'android' }),
  );
});

describe('a tap', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } =
    nativeModules.ExpoNotificationsEmitter;

  it('opens its item on a cold start', async () => {
    getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
    const adapters = createFakeAdapters({ token: 'token-1' });
    Object.assign(adapters.push, { subscribeToTaps: devicePushRegistration.subscribeToTaps });

    const { navigation } = await renderScreen('Tabs', undefined, { adapters });

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Poll',
      params: { pollId: 'repairs' },
    });
  });

  it('is not reported again after a reload', () => {
    getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
    clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReset());
    const onTap = jest.fn();

    devicePushRegistration.subscribeToTaps(onTap);
    devicePushRegistration.subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([[ALERT]]);
  });

  it('is reported while the app runs', () => {
    const onTap = jest.fn();
    devicePushRegistration.subscribeToTaps(onTap);

    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', { notification: NOTIFICATION });

    expect(onTap.mock.calls).toEqual([[ALERT]]);
  });
});
