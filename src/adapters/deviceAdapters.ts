import { getCalendars, Weekday } from 'expo-localization';
import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createDeviceFilePicker } from './filePicker';
import { createDeviceFileSharing } from './fileSharing';
import { IosDateTimePicker } from './IosDateTimePicker';
import { deviceLayoutDirection } from './layoutDirection';
import { subscribeToDeviceLinks } from './links';
import { createDevicePhotoStore } from './photoStore';
import { createDevicePrinter } from './printer';
import { devicePushRegistration, enableForegroundPushes } from './pushRegistration';
import { openWebSocket } from './socket';
import { createTokenStorages } from './tokenStorage';
import type { DeviceAdapters, ServerSettings } from './types';

export function createDeviceAdapters(settings: ServerSettings): DeviceAdapters {
  enableForegroundPushes();
  return {
    ...settings,
    createServerAdapters: ({ storageSuffix }) => ({
      ...createTokenStorages(storageSuffix),
      fileSharing: createDeviceFileSharing(storageSuffix),
      filePicker: createDeviceFilePicker(storageSuffix),
      photoStore: createDevicePhotoStore(storageSuffix),
      printer: createDevicePrinter(storageSuffix),
    }),
    push: devicePushRegistration,
    layoutDirection: deviceLayoutDirection,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    openSocket: openWebSocket,
    subscribeToLinks: subscribeToDeviceLinks,
  };
}
