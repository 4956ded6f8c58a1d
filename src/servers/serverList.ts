import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SavedServer, ServerSettings } from '../adapters/types';
import { i18n } from '../i18n';
import { STORED_STATE_KEY } from '../sagas/persistence';
import { showErrorToast } from '../utils/feedback';

const SERVER_LIST_KEY = 'convoca.servers';
export const LEGACY_STORAGE_SUFFIX = '';

/** A removed server that may not have received its sign-out. */
export type PendingRevocation = { server: SavedServer; deadlineMs: number };

type ServerList = {
  servers: SavedServer[];
  activeApiUrl: string | null;
  pendingRevocations?: PendingRevocation[];
};

/** SecureStore accepts only letters, digits, ".", "-" and "_" in a key. */
function escapeStorageKey(text: string): string {
  return text.replace(/[^a-z\d.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);
}

export function buildSavedServer(apiUrl: string): SavedServer {
  return { apiUrl, storageSuffix: `.${escapeStorageKey(apiUrl)}` };
}

function buildDefaultList({ defaultApiUrl }: ServerSettings): ServerList {
  const servers = defaultApiUrl ? [buildSavedServer(defaultApiUrl)] : [];
  return { servers, activeApiUrl: defaultApiUrl };
}

/**
 * Version 0.1.0 stored one server's data under keys without a suffix. That server keeps those keys,
 * so the upgrade copies nothing, and its only write is the list.
 */
async function createServerList(settings: ServerSettings): Promise<ServerList> {
  const { legacyApiUrl: apiUrl } = settings;
  const hasLegacyState = (await AsyncStorage.getAllKeys()).includes(STORED_STATE_KEY);
  const list =
    apiUrl && hasLegacyState
      ? { servers: [{ apiUrl, storageSuffix: LEGACY_STORAGE_SUFFIX }], activeApiUrl: apiUrl }
      : buildDefaultList(settings);
  await writeServerList(list);
  return list;
}

export async function loadServerList(settings: ServerSettings): Promise<ServerList> {
  try {
    const json = await AsyncStorage.getItem(SERVER_LIST_KEY);
    const list: ServerList = json === null ? await createServerList(settings) : JSON.parse(json);
    if (list.servers.length > 0) return list;
  } catch (error) {
    console.error(error);
  }
  return buildDefaultList(settings);
}

export async function writeServerList(list: ServerList): Promise<void> {
  try {
    await AsyncStorage.setItem(SERVER_LIST_KEY, JSON.stringify(list));
  } catch {
    showErrorToast(i18n.t('errors.phoneStorageFull'));
  }
}
