import type { SagaIterator } from 'redux-saga';
import { call, fork, put, race, select, take, takeLatest } from 'redux-saga/effects';
import type { Adapters } from '../adapters/types';
import { baseApi } from '../api/baseApi';
import { languageChosen } from '../reducers/preferences';
import {
  selectToken,
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
} from '../reducers/session';
import { maintainCache } from './cache';
import { watchConnectivity } from './connectivity';
import { dispatchDeviceEvents } from './deviceEvents';
import { applyLanguage, syncProfile } from './language';
import { deliverOutbox } from './outbox';
import { loadStorage, persistChanges } from './persistence';
import { registerForPush } from './push';
import { maintainSocket } from './socket';

function* runSignedInTasks(adapters: Adapters): SagaIterator {
  yield fork(syncProfile);
  yield fork(maintainCache);
  yield fork(maintainSocket, adapters);
  yield fork(registerForPush, adapters);
  yield fork(deliverOutbox);
}

function* clearSessionData({ tokenStorage, fileSharing, push }: Adapters): SagaIterator {
  yield put(baseApi.util.resetApiState());
  yield fork(push.unregisterDevice);
  yield call(tokenStorage.deleteToken);
  yield call(fileSharing.deleteLocalFiles);
}

export function* runRootSaga(adapters: Adapters): SagaIterator {
  yield call(loadStorage);
  yield call(applyLanguage, adapters);
  yield fork(persistChanges);
  yield fork(watchConnectivity);
  yield fork(dispatchDeviceEvents, adapters);
  yield takeLatest(languageChosen.type, applyLanguage, adapters);
  yield put(sessionRestored(yield call(adapters.tokenStorage.readToken)));

  while (true) {
    if (!(yield select(selectToken))) yield take(signedIn.type);
    yield race([call(runSignedInTasks, adapters), take([signedOut.type, sessionExpired.type])]);
    yield call(clearSessionData, adapters);
  }
}
