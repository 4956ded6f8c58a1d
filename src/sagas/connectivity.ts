import type { SagaIterator } from 'redux-saga';
import { call, put, select, takeEvery, takeLeading, throttle } from 'redux-saga/effects';
import { accountApi } from '../api/account';
import { baseApi, TAG_TYPES } from '../api/baseApi';
import {
  appForegrounded,
  connectionRestored,
  networkChanged,
  selectIsOnline,
  selectIsServerReachable,
  serverLost,
  serverReached,
} from '../reducers/connectivity';
import { runThunk, waitBeforeRetry } from './effects';

/** When one route fails while others succeed, every refetch loses and reaches the server again. */
const MIN_RECOVERY_INTERVAL_MS = 10_000;

function* probeUntilReachable(): SagaIterator {
  for (let attemptIndex = 0; !(yield select(selectIsServerReachable)); attemptIndex += 1) {
    yield call(waitBeforeRetry, attemptIndex);
    yield call(runThunk, accountApi.endpoints.checkHealth.initiate(undefined, { track: false }));
  }
}

function* refetchOpenScreens(): SagaIterator {
  if (yield select(selectIsOnline)) yield put(baseApi.util.invalidateTags([...TAG_TYPES]));
}

export function* watchConnectivity(): SagaIterator {
  yield takeLeading(serverLost.type, probeUntilReachable);
  yield throttle(MIN_RECOVERY_INTERVAL_MS, serverReached.type, function* () {
    yield put(connectionRestored());
  });
  yield takeEvery(
    [connectionRestored.type, networkChanged.type, appForegrounded.type],
    refetchOpenScreens,
  );
}
