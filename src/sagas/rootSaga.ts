import type { PayloadAction } from '@reduxjs/toolkit';
import type { SagaIterator, Task } from 'redux-saga';
import {
  call,
  cancel,
  delay,
  fork,
  put,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import type { Adapters } from '../adapters/types';
import { baseApi } from '../api/baseApi';
import { i18n } from '../i18n';
import { linkOpened } from '../reducers/links';
import { languageChosen } from '../reducers/preferences';
import {
  selectProfile,
  selectToken,
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
} from '../reducers/session';
import { showErrorToast } from '../utils/feedback';
import type { LinkTarget } from '../utils/serverLinks';
import { maintainCache } from './cache';
import { watchConnectivity } from './connectivity';
import { dispatchDeviceEvents } from './deviceEvents';
import { runIsolated } from './effects';
import { clearImageCacheOnLostAccess } from './imageCache';
import { applyLanguage } from './language';
import { deliverOutbox } from './outbox';
import { loadStorage, persistChanges } from './persistence';
import { deleteUnusedPhotos } from './photos';
import { syncProfile } from './profile';
import { registerForPush } from './push';
import { createSessionRevoker } from './revocation';
import { maintainSocket } from './socket';
import { deliverUploads } from './uploads';

function* explainIgnoredSignInLink({ payload: link }: PayloadAction<LinkTarget>): SagaIterator {
  const profile: ReturnType<typeof selectProfile> = yield select(selectProfile);
  if (link.type === 'signIn' && link.email !== profile?.email) {
    showErrorToast(i18n.t('auth.alreadySignedIn'));
  }
}

function* runSignedInTasks(adapters: Adapters): SagaIterator {
  yield fork(runIsolated, syncProfile);
  yield fork(runIsolated, maintainCache);
  yield fork(runIsolated, () => maintainSocket(adapters));
  yield fork(runIsolated, () => registerForPush(adapters));
  yield fork(runIsolated, deliverOutbox);
  yield fork(runIsolated, deliverUploads);
  yield takeEvery(linkOpened.match, explainIgnoredSignInLink);
}

function* runUntilSessionEnds(adapters: Adapters): SagaIterator {
  const tasks: Task = yield fork(runSignedInTasks, adapters);
  yield take([signedOut.type, sessionExpired.type]);
  yield cancel(tasks);
  // Lets the request that received the 401 report it, before the cache reset aborts that request.
  yield delay(0);
  // Not on a start, when these can hold a photo that was taken for another server.
  yield call(runIsolated, adapters.fileSharing.deleteTemporaryFiles);
}

function* clearSessionData({
  tokenStorage,
  fileSharing,
  photoStore,
  push,
}: Adapters): SagaIterator {
  yield put(baseApi.util.resetApiState());
  yield fork(runIsolated, tokenStorage.deleteToken);
  yield fork(runIsolated, fileSharing.deleteLocalFiles);
  yield fork(runIsolated, () => deleteUnusedPhotos(photoStore));
  yield fork(runIsolated, push.unregisterDevice);
}

export function* runRootSaga(adapters: Adapters): SagaIterator {
  const { revokeSession, resumeRevocations } = createSessionRevoker(adapters.endedSessionStorage);
  yield call(runIsolated, () => loadStorage(adapters.storageSuffix));
  yield fork(runIsolated, () => persistChanges(adapters.storageSuffix));
  yield fork(runIsolated, () => deleteUnusedPhotos(adapters.photoStore));
  yield fork(runIsolated, clearImageCacheOnLostAccess);
  yield fork(runIsolated, watchConnectivity);
  yield fork(runIsolated, dispatchDeviceEvents);
  yield fork(runIsolated, resumeRevocations);
  yield takeLatest(languageChosen.type, () => runIsolated(() => applyLanguage(adapters)));
  yield put(sessionRestored((yield call(runIsolated, adapters.tokenStorage.readToken)) ?? null));

  while (true) {
    const token: string | null = yield select(selectToken);
    if (token) yield call(runUntilSessionEnds, adapters);
    // This also runs on a start without a token, when the previous user's data can still be stored.
    yield fork(clearSessionData, adapters);
    if (token) yield fork(runIsolated, () => revokeSession(token));
    yield take(signedIn.type);
  }
}
