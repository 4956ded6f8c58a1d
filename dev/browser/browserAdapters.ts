import { createFilePicker } from '../../src/adapters/filePicker';
import { openWebSocket } from '../../src/adapters/socket';
import type {
  DeviceAdapters,
  FileSharing,
  PushRegistration,
  TokenStorage,
} from '../../src/adapters/types';
import { copyText } from '../../src/utils/clipboard';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserPhotoStore } from './browserPhotoStore';
import { browserPrinter } from './browserPrinter';

declare global {
  namespace Intl {
    interface Locale {
      getWeekInfo(): { firstDay: number };
    }
  }
}

const DIRECTION_KEY = 'dev.direction';

function createTokenStorage(key: string): TokenStorage {
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async (token) => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}

function saveBlob(name: string, blob: Blob): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = name;
  anchor.click();
}

const saveBytes: FileSharing['shareBytes'] = async ({ name, mimeType }, bytes) =>
  saveBlob(name, new Blob([bytes.slice()], { type: mimeType }));

const saveDownload: FileSharing['shareDownload'] = async ({ name }, url, headers) =>
  saveBlob(name, await (await fetch(url, { headers })).blob());

/** Downloads files and copies text, where a phone opens its share sheet or another app. */
const browserFileSharing: FileSharing = {
  shareText: copyText,
  shareBytes: saveBytes,
  shareDownload: saveDownload,
  canOpenInViewer: true,
  openBytes: saveBytes,
  openDownload: saveDownload,
  deleteLocalFiles: () => {},
  deleteTemporaryFiles: () => {},
};

const readBlob = async (uri: string) => (await fetch(uri)).blob();

const browserFilePicker = createFilePicker({
  retainFile: async (uri) => ({ uri, sizeBytes: (await readBlob(uri)).size }),
  async buildFormData({ uri, name }) {
    const formData = new FormData();
    // React Native percent-encodes the file name in the same way.
    formData.append('file', await readBlob(uri), encodeURIComponent(name));
    return formData;
  },
});

/** Opening the preview with `?push=denied` stands in for a denied permission. */
const hasPushPermission = async () => new URLSearchParams(location.search).get('push') !== 'denied';

const browserPushRegistration: PushRegistration = {
  hasPermission: hasPushPermission,
  requestPermission: hasPushPermission,
  getDeviceToken: async () => ({ token: `preview-${location.host}`, platform: 'android' }),
  unregisterDevice: async () => {},
  openSystemSettings: async () => {},
  subscribeToTaps: () => () => {},
};

/** Opening the preview with `?link=convoca://…` stands in for opening that link on a phone. */
function subscribeToQueryLink(onLink: (url: string) => void): () => void {
  const link = new URLSearchParams(location.search).get('link');
  if (link) {
    history.replaceState(null, '', location.pathname);
    onLink(link);
  }
  return () => {};
}

export function getPreviewDirection(): 'rtl' | 'ltr' {
  return localStorage.getItem(DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr';
}

export function createBrowserAdapters(apiUrl: string): DeviceAdapters {
  // Opening the preview with `?server=none` stands in for a build without a default server.
  const hasDefaultServer = new URLSearchParams(location.search).get('server') !== 'none';
  return {
    defaultApiUrl: hasDefaultServer ? apiUrl : null,
    legacyApiUrl: apiUrl,
    allowsHttp: true,
    createServerAdapters: ({ storageSuffix }) => ({
      tokenStorage: createTokenStorage(`dev.token${storageSuffix}`),
      endedSessionStorage: createTokenStorage(`dev.endedSessionToken${storageSuffix}`),
      fileSharing: browserFileSharing,
      filePicker: browserFilePicker,
      photoStore: createBrowserPhotoStore(storageSuffix),
      printer: browserPrinter,
    }),
    push: browserPushRegistration,
    layoutDirection: {
      isRtl: getPreviewDirection() === 'rtl',
      async applyDirection(isRtl) {
        localStorage.setItem(DIRECTION_KEY, isRtl ? 'rtl' : 'ltr');
        location.reload();
      },
    },
    DateTimePicker: BrowserDateTimePicker,
    // Intl counts from 1 for Monday.
    getFirstWeekday: () => new Intl.Locale(navigator.language).getWeekInfo().firstDay % 7,
    openSocket: openWebSocket,
    subscribeToLinks: subscribeToQueryLink,
  };
}
