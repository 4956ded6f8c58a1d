import { Fragment, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { createDeviceAdapters } from '../src/adapters/deviceAdapters';
import type { Adapters } from '../src/adapters/types';
import { getDevApiUrl } from './apiUrl';
import { createBrowserAdapters } from './browser/browserAdapters';
import { PreviewFrame } from './browser/PreviewFrame';
import { TestLogins } from './TestLogins';

const isBrowser = Platform.OS === 'web';
const platformAdapters = isBrowser ? createBrowserAdapters() : createDeviceAdapters(getDevApiUrl());
const Frame = isBrowser ? PreviewFrame : Fragment;

const linkListeners = new Set<(url: string) => void>();

function openLinkInApp(url: string): void {
  linkListeners.forEach((listener) => listener(url));
}

/** Wraps the adapters, so that the test logins can open links and see whether a token exists. */
function connectTestLogins(
  adapters: Adapters,
  onTokenChange: (hasToken: boolean) => void,
): Adapters {
  const { readToken, writeToken, deleteToken } = adapters.tokenStorage;
  return {
    ...adapters,
    tokenStorage: {
      async readToken() {
        const token = await readToken();
        onTokenChange(token !== null);
        return token;
      },
      writeToken: (token) => writeToken(token).then(() => onTokenChange(true)),
      deleteToken: () => deleteToken().then(() => onTokenChange(false)),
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
      {!hasToken && <TestLogins apiUrl={adapters.apiUrl} onLink={openLinkInApp} />}
    </Frame>
  );
}
