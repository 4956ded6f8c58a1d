import { getCalendars, Weekday } from 'expo-localization';
import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { deviceFilePicker } from './filePicker';
import { deviceFileSharing } from './fileSharing';
import { IosDateTimePicker } from './IosDateTimePicker';
import { deviceLayoutDirection } from './layoutDirection';
import { subscribeToDeviceLinks } from './links';
import { devicePrinter } from './printer';
import { devicePushRegistration, enableForegroundPushes } from './pushRegistration';
import { openWebSocket } from './socket';
import { createSecureTokenStorage } from './tokenStorage';
import type { Adapters } from './types';

export function createDeviceAdapters(apiUrl: string): Adapters {
  enableForegroundPushes();
  return {
    apiUrl,
    tokenStorage: createSecureTokenStorage('convoca.sessionToken'),
    endedSessionStorage: createSecureTokenStorage('convoca.endedSessionToken'),
    fileSharing: deviceFileSharing,
    filePicker: deviceFilePicker,
    printer: devicePrinter,
    push: devicePushRegistration,
    layoutDirection: deviceLayoutDirection,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    openSocket: openWebSocket,
    subscribeToLinks: subscribeToDeviceLinks,
  };
}
