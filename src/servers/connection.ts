import type { Task } from 'redux-saga';
import type { Adapters, DeviceAdapters, SavedServer } from '../adapters/types';
import { languageChosen, selectLanguage } from '../reducers/preferences';
import { selectIsRestored, selectToken } from '../reducers/session';
import { deleteStorage } from '../sagas/persistence';
import { type AppStore, createStore } from '../store';
import type { PendingRevocation } from './serverList';

/** The `apiUrl` until the user has chosen a server. That connection only holds the language. */
export const NO_SERVER_URL = '';

/** One server's store. Its URL never changes, so no request or response can reach another's. */
export type Connection = {
  server: SavedServer;
  adapters: Adapters;
  store: AppStore;
  stopSagas(): void;
};

function createAdapters(device: DeviceAdapters, server: SavedServer): Adapters {
  return { ...device, ...server, ...device.createServerAdapters(server) };
}

export function openConnection(device: DeviceAdapters, server: SavedServer): Connection {
  const adapters = createAdapters(device, server);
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
}

/** Its store runs no other saga, so it writes nothing to storage. */
export function startRevocation(device: DeviceAdapters, revocation: PendingRevocation): Task {
  const store = createStore(createAdapters(device, revocation.server));
  return store.startRevocation(revocation.deadlineMs);
}
