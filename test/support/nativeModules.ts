import { NativeModules } from 'react-native';

/** Fakes of native functions, by module. The JavaScript of their libraries runs unchanged. */
export const nativeModules = {
  ExponentImagePicker: { launchImageLibraryAsync: jest.fn() },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoImage: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoIntentLauncher: { startActivity: jest.fn() },
  ExpoLinking: { getLinkingURL: jest.fn(), clearInitialURL: jest.fn() },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: jest.fn(),
    deleteNotificationChannelAsync: jest.fn(),
  },
  ExpoNotificationPermissionsModule: { requestPermissionsAsync: jest.fn() },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: jest.fn() },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  },
  ExpoNotificationsHandlerModule: { handleNotificationAsync: jest.fn() },
  ExpoPrint: { print: jest.fn(), printToFileAsync: jest.fn() },
  ExpoPushTokenManager: {
    getDevicePushTokenAsync: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
  },
  ExpoSecureStore: { getValueWithKeyAsync: jest.fn(), setValueWithKeyAsync: jest.fn() },
  ExpoSharing: { shareAsync: jest.fn() },
  FileSystem: { downloadFileAsync: jest.fn() },
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: { open: jest.fn() },
};

Object.assign(NativeModules, {
  Linking: { addListener: jest.fn(), removeListeners: jest.fn() },
  RNCDatePicker: nativeModules.RNCDatePicker,
  RNCTimePicker: nativeModules.RNCTimePicker,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

const fakesByName = new Map<string, Record<string, jest.Mock>>(Object.entries(nativeModules));
const modulesCore = jest.requireMock('expo-modules-core');

modulesCore.requireNativeModule = (name: string) => {
  // With this module, expo-notifications would refuse push tokens on Android.
  if (name === 'ExpoGo') return null;
  const presetModule = modulesCore.requireOptionalNativeModule(name);
  return Object.assign(presetModule ?? new modulesCore.NativeModule(), fakesByName.get(name));
};

beforeEach(() => {
  for (const fakes of fakesByName.values()) {
    for (const fake of Object.values(fakes)) fake.mockReset();
  }
});
