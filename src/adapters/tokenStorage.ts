import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './types';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function createSecureTokenStorage(key: string): TokenStorage {
  return {
    readToken: () => SecureStore.getItemAsync(key, OPTIONS),
    writeToken: (token) => SecureStore.setItemAsync(key, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}

export function createTokenStorages(storageSuffix: string) {
  return {
    tokenStorage: createSecureTokenStorage(`convoca.sessionToken${storageSuffix}`),
    endedSessionStorage: createSecureTokenStorage(`convoca.endedSessionToken${storageSuffix}`),
  };
}
