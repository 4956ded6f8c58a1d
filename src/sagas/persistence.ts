import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SagaIterator } from 'redux-saga';
import { call, delay, fork, put, race, select, take } from 'redux-saga/effects';
import { baseApi } from '../api/baseApi';
import {
  cacheLoaded,
  listStorableResponses,
  type OfflineResponse,
  selectOfflineResponses,
} from '../api/offlineCache';
import type { Profile } from '../api/schema';
import { i18n } from '../i18n';
import { selectStoredState, type StoredState, storedStateLoaded } from '../reducers/clientState';
import { selectProfile } from '../reducers/session';
import { migrateStoredState, type VersionedStoredState } from '../reducers/storedStateMigrations';
import { showErrorToast } from '../utils/feedback';
import { runIsolated } from './effects';

// Each server appends its `storageSuffix` to these keys.
export const STORED_STATE_KEY = 'convoca.state';
export const CACHE_KEY = 'convoca.cache';

/** Raise this when a response changes shape. A cache of another version is discarded. */
const CACHE_VERSION = 4;
const CACHE_WRITE_INTERVAL_MS = 1000;

type StoredCache = { version: number; userId: string | null; responses: OfflineResponse[] };

async function readJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

export function* loadStorage(storageSuffix: string): SagaIterator {
  const storedState: VersionedStoredState | null = yield call(
    readJson,
    STORED_STATE_KEY + storageSuffix,
  );
  if (storedState) yield put(storedStateLoaded(migrateStoredState(storedState)));

  const cache: StoredCache | null = yield call(readJson, CACHE_KEY + storageSuffix);
  if (cache?.version === CACHE_VERSION && cache.userId === storedState?.profile?.id) {
    yield put(cacheLoaded(cache.responses));
  }
}

/** Returns whether the write succeeded. */
export function* writeStoredState(storageSuffix: string): SagaIterator<boolean> {
  const storedState: StoredState = yield select(selectStoredState);
  try {
    yield call(AsyncStorage.setItem, STORED_STATE_KEY + storageSuffix, JSON.stringify(storedState));
    return true;
  } catch {
    showErrorToast(i18n.t('errors.phoneStorageFull'));
    return false;
  }
}

function* writeCache(storageSuffix: string): SagaIterator {
  const profile: Profile | null = yield select(selectProfile);
  const cache: StoredCache = {
    version: CACHE_VERSION,
    userId: profile?.id ?? null,
    responses: listStorableResponses(yield select(selectOfflineResponses)),
  };
  const key = CACHE_KEY + storageSuffix;
  const json = JSON.stringify(cache);
  // When the disk is full, the cache makes room for the drafts and the outbox.
  yield call(runIsolated, () =>
    AsyncStorage.setItem(key, json).catch(() => AsyncStorage.removeItem(key)),
  );
  yield race([delay(CACHE_WRITE_INTERVAL_MS), take(baseApi.util.resetApiState.type)]);
}

/** Runs `write` whenever the selected value has changed, one write at a time. */
function* writeOnChange<State>(
  selectValue: (state: State) => unknown,
  write: () => SagaIterator,
): SagaIterator {
  let writtenValue: unknown = yield select(selectValue);
  while (true) {
    const value: unknown = yield select(selectValue);
    if (value === writtenValue) {
      yield take('*');
    } else {
      writtenValue = value;
      yield call(write);
    }
  }
}

export function* persistChanges(storageSuffix: string): SagaIterator {
  yield fork(() => writeOnChange(selectStoredState, () => writeStoredState(storageSuffix)));
  yield fork(() => writeOnChange(selectOfflineResponses, () => writeCache(storageSuffix)));
}

export function deleteStorage(storageSuffix: string): Promise<void> {
  return AsyncStorage.multiRemove([STORED_STATE_KEY + storageSuffix, CACHE_KEY + storageSuffix]);
}
