import { TextInput } from 'react-native';
import type { Adapters, DateTimePickerProps, PickedFile } from '../../src/adapters/types';
import type { DeviceTokenUpdate } from '../../src/api/schema';
import { createFakeSocket } from './fakeSocket';

/** Confirms the local date and time that a test types into it, such as 2027-01-20T19:00. */
function FakeDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label="Date or time" onChangeText={(text) => onConfirm(new Date(text))} />;
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createTokenStorage(token: string | null) {
  return {
    readToken: async () => token,
    writeToken: async (newToken: string) => void (token = newToken),
    deleteToken: async () => void (token = null),
  };
}

export function createFakeAdapters({ token = null as string | null, isRtl = false } = {}) {
  const socket = createFakeSocket();
  const links = createEmitter<string>();
  const pushTaps = createEmitter<unknown>();

  const adapters = {
    apiUrl: 'https://convoca.example',
    tokenStorage: createTokenStorage(token),
    endedSessionStorage: createTokenStorage(null),
    fileSharing: {
      shareText: jest.fn(),
      shareBytes: jest.fn(),
      shareDownload: jest.fn(),
      canOpenInViewer: true,
      openBytes: jest.fn(),
      openDownload: jest.fn(),
      deleteLocalFiles: jest.fn(),
    },
    filePicker: {
      pickDocuments: jest.fn(async (): Promise<PickedFile[]> => []),
      pickPhotos: jest.fn(async (): Promise<PickedFile[]> => []),
      buildFormData: async () => new FormData(),
    },
    printer: { printHtml: jest.fn(), sharePdf: jest.fn() },
    push: {
      hasPermission: jest.fn(async (): Promise<boolean> => true),
      requestPermission: jest.fn(async (): Promise<boolean> => true),
      getDeviceToken: jest.fn(async (): Promise<DeviceTokenUpdate | null> => null),
      unregisterDevice: jest.fn(),
      openSystemSettings: jest.fn(),
      subscribeToTaps: pushTaps.subscribe,
    },
    layoutDirection: { isRtl, applyDirection: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    getFirstWeekday: jest.fn(() => 0),
    openSocket: socket.open,
    subscribeToLinks: links.subscribe,
  } satisfies Adapters;

  return { ...adapters, socket, openLink: links.emit, tapPush: pushTaps.emit };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
