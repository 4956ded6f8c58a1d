import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  devicePushRegistration,
  enableForegroundPushes,
} from '../../src/adapters/pushRegistration';

let mockLastResponse: object | null = null;
const mockSetHandler = jest.fn();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: (handler: object) => mockSetHandler(handler),
  requestPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-1' })),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: () => Promise.reject(new Error('No token')),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['android', [['default', { name: 'Community activity', importance: 5 }]]],
  ['ios', []],
] as const)('creates the channels of %s when it asks for permission', async (platform, calls) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await devicePushRegistration.requestPermission();

  expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls).toEqual(calls);
});

it.each(['android', 'ios'] as const)('returns the token with platform %s', async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await devicePushRegistration.getDeviceToken()).toEqual({ token: 'device-1', platform });
});

it('returns null when the device has no token', async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValueOnce(new Error('Expo Go'));

  expect(await devicePushRegistration.getDeviceToken()).toBeNull();
});

it('dismisses delivered pushes even when unregistering fails', async () => {
  await devicePushRegistration.unregisterDevice();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('shows a banner for a push that arrives in the foreground', async () => {
  enableForegroundPushes();

  const behavior = await mockSetHandler.mock.lastCall[0].handleNotification();

  expect(behavior.shouldShowBanner).toBe(true);
});

it('reports the tap that launched the app once', () => {
  mockLastResponse = { notification: { request: { content: { data: { id: 'alert' } } } } };
  const onTap = jest.fn();

  devicePushRegistration.subscribeToTaps(onTap);
  devicePushRegistration.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([[{ id: 'alert' }]]);
});
