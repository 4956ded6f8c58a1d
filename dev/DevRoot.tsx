import { Fragment, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { createDeviceAdapters } from '../src/adapters/deviceAdapters';
import type { DeviceAdapters, TokenStorage } from '../src/adapters/types';
import { getDevApiUrl } from './apiUrl';
import { createBrowserAdapters } from './browser/browserAdapters';
import { PreviewFrame } from './browser/PreviewFrame';
import { TestLogins } from './TestLogins';

const isBrowser = Platform.OS === 'web';
// The exported preview is served by the development API itself.
const apiUrl = isBrowser && !__DEV__ ? location.origin : getDevApiUrl();
const platformAdapters = isBrowser
  ? createBrowserAdapters(apiUrl)
  : createDeviceAdapters({ defaultApiUrl: apiUrl, legacyApiUrl: apiUrl, allowsHttp: true });
const Frame = isBrowser ? PreviewFrame : Fragment;

const linkListeners = new Set<(url: string) => void>();

function openLinkInApp(url: string): void {
  linkListeners.forEach((listener) => listener(url));
}

function observeTokenStorage(
  { readToken, writeToken, deleteToken }: TokenStorage,
  onTokenChange: (hasToken: boolean) => void,
): TokenStorage {
  return {
    async readToken() {
      const token = await readToken();
      onTokenChange(token !== null);
      return token;
    },
    writeToken: (token) => writeToken(token).then(() => onTokenChange(true)),
    deleteToken: () => deleteToken().then(() => onTokenChange(false)),
  };
}

/** Wraps the adapters, so that the test logins can open links and see whether a token exists. */
function connectTestLogins(
  adapters: DeviceAdapters,
  onTokenChange: (hasToken: boolean) => void,
): DeviceAdapters {
  const hasTokenByUrl: Record<string, boolean> = {};
  return {
    ...adapters,
    createServerAdapters(server) {
      const serverAdapters = adapters.createServerAdapters(server);
      const tokenStorage = observeTokenStorage(serverAdapters.tokenStorage, (hasToken) => {
        hasTokenByUrl[server.apiUrl] = hasToken;
        onTokenChange(Object.values(hasTokenByUrl).includes(true));
      });
      return { ...serverAdapters, tokenStorage };
    },
    subscribeToLinks(onLink) {
      linkListeners.add(onLink);
      const unsubscribe = adapters.subscribeToLinks(onLink);
      return () => {
        linkListeners.delete(onLink);
        unsubscribe();
      };
    },
  };
}

export function DevRoot() {
  const [hasToken, setHasToken] = useState(true);
  const [adapters] = useState(() => connectTestLogins(platformAdapters, setHasToken));
  return (
    <Frame>
      <App adapters={adapters} />
      {!hasToken && <TestLogins apiUrl={apiUrl} onLink={openLinkInApp} />}
    </Frame>
  );
}
