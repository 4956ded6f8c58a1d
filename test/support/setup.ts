import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import './nativeModules';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./fakeNetwork'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true] }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'US' }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
  useCalendars: () => [{ timeZone: 'America/New_York' }],
}));

// Reanimated needs the view tag of a scroll view, which the mock lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// React captures a stack trace for each element, and Jest raises their length to 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 3000 });

let consoleMessages: string[] = [];

beforeEach(async () => {
  // Friday, 10:00 in New York.
  jest.useFakeTimers({ now: new Date('2027-01-08T15:00:00Z') });
  await AsyncStorage.clear();
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
