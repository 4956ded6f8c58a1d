import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { PushRegistration } from './types';

const ANDROID_CHANNEL_ID = 'alerts';
/** The channel of version 0.1.0. It shows no banner, and an app cannot raise its importance. */
const LEGACY_ANDROID_CHANNEL_ID = 'default';

/** Creates the channel, or renames it in the current language. */
async function upsertAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.deleteNotificationChannelAsync(LEGACY_ANDROID_CHANNEL_ID);
}

/** Without a handler, a push that arrives while the app is open is discarded. */
export function enableForegroundPushes(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: Platform.OS === 'android',
      shouldSetBadge: false,
    }),
  });
}

export const devicePushRegistration: PushRegistration = {
  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async requestPermission() {
    // Android 13 shows no permission prompt until a channel exists.
    await upsertAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async getDeviceToken() {
    await upsertAndroidChannel();
    try {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    } catch {
      // Builds without push credentials, and phones without Google services, have no token.
      return null;
    }
  },

  async unregisterDevice() {
    // Unregistering fails where there is no token, which must not block signing out.
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  openSystemSettings: () => Linking.openSettings(),

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
