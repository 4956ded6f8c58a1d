import type { Adapters, DeviceAdapters, SavedServer } from '../adapters/types';
import { languageChosen, selectLanguage } from '../reducers/preferences';
import { selectIsRestored, selectToken } from '../reducers/session';
import { deleteStorage } from '../sagas/persistence';
import { type AppStore, createStore } from '../store';

/** The `apiUrl` until the user has chosen a server. That connection only holds the language. */
export const NO_SERVER_URL = '';

/** One server's store. Its URL never changes, so no request or response can reach another's. */
export type Connection = {
  server: SavedServer;
  adapters: Adapters;
  store: AppStore;
  stopSagas(): void;
};

export function openConnection(device: DeviceAdapters, server: SavedServer): Connection {
  const adapters = { ...device, ...server, ...device.createServerAdapters(server) };
  const store = createStore(adapters);
  return { server, adapters, store, stopSagas: store.startSagas() };
}

export function waitUntilRestored({ store }: Connection): Promise<void> {
  return new Promise((resolve) => {
    function resolveIfRestored() {
      if (!selectIsRestored(store.getState())) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = store.subscribe(resolveIfRestored);
    resolveIfRestored();
  });
}

export function isSignedIn({ store }: Connection): boolean {
  return selectToken(store.getState()) !== null;
}

export function copyLanguage(source: Connection, destination: Connection): void {
  const language = selectLanguage(source.store.getState());
  if (language !== selectLanguage(destination.store.getState())) {
    destination.store.dispatch(languageChosen(language));
  }
}

/** For a signed-out connection, whose token and files are already deleted. */
export async function deleteConnection({ adapters, stopSagas }: Connection): Promise<void> {
  stopSagas();
  await deleteStorage(adapters.storageSuffix);
  await adapters.endedSessionStorage.deleteToken();
}
