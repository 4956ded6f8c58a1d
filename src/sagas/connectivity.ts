import type { SagaIterator } from 'redux-saga';
import { call, put, select, takeEvery, takeLeading } from 'redux-saga/effects';
import { accountApi } from '../api/account';
import { baseApi, TAG_TYPES } from '../api/baseApi';
import {
  appForegrounded,
  networkChanged,
  selectIsOnline,
  selectIsServerReachable,
  serverLost,
  serverReached,
} from '../reducers/connectivity';
import { runThunk, waitBeforeRetry } from './effects';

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
  yield takeEvery(
    [serverReached.type, networkChanged.type, appForegrounded.type],
    refetchOpenScreens,
  );
}
