import { TextInput } from 'react-native';
import type {
  Adapters,
  DateTimePickerProps,
  PickedFile,
  SavedServer,
  ServerAdapters,
} from '../../src/adapters/types';
import type { DeviceTokenUpdate } from '../../src/api/schema';
import type { DraftPhoto } from '../../src/utils/photos';
import { createFakeSocket } from './fakeSocket';

export const DEFAULT_SERVER: SavedServer = { apiUrl: 'https://convoca.example', storageSuffix: '' };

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

function createFakeServerAdapters(token: string | null) {
  return {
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
      deleteTemporaryFiles: jest.fn(),
    },
    filePicker: {
      pickDocuments: jest.fn(async (): Promise<PickedFile[]> => []),
      pickPhotos: jest.fn(async (): Promise<PickedFile[]> => []),
      buildFormData: async () => new FormData(),
    },
    photoStore: {
      requestCameraPermission: jest.fn(async (): Promise<boolean> => true),
      pickPhotos: jest.fn(async (): Promise<DraftPhoto[]> => []),
      recoverPhotos: jest.fn(async (): Promise<DraftPhoto[]> => []),
      getPhotoUri: (id: string) => `file:///photos/${id}`,
      listPhotoIds: jest.fn((): string[] => []),
      deletePhoto: jest.fn(),
    },
    printer: { printHtml: jest.fn(), sharePdf: jest.fn() },
  } satisfies ServerAdapters;
}

/** Returns the device's adapters together with those of `DEFAULT_SERVER`, which holds `token`. */
export function createFakeAdapters({
  token = null as string | null,
  isRtl = false,
  defaultApiUrl = DEFAULT_SERVER.apiUrl as string | null,
} = {}) {
  const defaultServerAdapters = createFakeServerAdapters(token);
  const serverAdaptersByUrl: Record<string, ServerAdapters> = {
    [DEFAULT_SERVER.apiUrl]: defaultServerAdapters,
  };
  const socket = createFakeSocket();
  const links = createEmitter<string>();
  const pushTaps = createEmitter<unknown>();

  const adapters = {
    ...DEFAULT_SERVER,
    ...defaultServerAdapters,
    defaultApiUrl,
    legacyApiUrl: defaultApiUrl,
    allowsHttp: false,
    createServerAdapters: ({ apiUrl }: SavedServer): ServerAdapters =>
      (serverAdaptersByUrl[apiUrl] ??= createFakeServerAdapters(null)),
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
