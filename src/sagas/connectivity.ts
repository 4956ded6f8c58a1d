import type { SagaIterator } from 'redux-saga';
import { call, delay, put, select, takeEvery, takeLeading, throttle } from 'redux-saga/effects';
import { accountApi } from '../api/account';
import { type ApiState, baseApi, TAG_TYPES } from '../api/baseApi';
import {
  appForegrounded,
  connectionRestored,
  networkChanged,
  readRefusedAsBusy,
  selectHasNetwork,
  selectIsServerReachable,
  serverLost,
  serverReached,
} from '../reducers/connectivity';
import { socketReady } from '../reducers/socket';
import { runThunk, waitBeforeRetry } from './effects';

/** When one route fails while others succeed, every refetch loses and reaches the server again. */
const MIN_RECOVERY_INTERVAL_MS = 10_000;
const MIN_OVERLOAD_DELAY_MS = 30_000;

export const FULL_REFETCH_ACTION_TYPES = [networkChanged.type, appForegrounded.type];

function* probeUntilReachable(): SagaIterator {
  for (let attemptIndex = 0; !(yield select(selectIsServerReachable)); attemptIndex += 1) {
    yield call(waitBeforeRetry, attemptIndex);
    yield call(runThunk, accountApi.endpoints.checkHealth.initiate(undefined, { track: false }));
  }
}

/** The replay does not cover a stored response, whose failed query must not wait for a probe. */
function* markServerReached(): SagaIterator {
  if (!(yield select(selectIsServerReachable))) yield put(serverReached());
}

function* refetchOpenScreens(): SagaIterator {
  if (yield select(selectHasNetwork)) yield put(baseApi.util.invalidateTags([...TAG_TYPES]));
}

function selectFailedTagTypes(state: ApiState) {
  return TAG_TYPES.filter((type) =>
    baseApi.util
      .selectInvalidatedBy(state, [type])
      .some(({ queryCacheKey }) => state.api.queries[queryCacheKey]?.error),
  );
}

/** The other queries need no refetch, because the socket replays what changed in the meantime. */
function* refetchFailedQueries(): SagaIterator {
  yield put(baseApi.util.invalidateTags(yield select(selectFailedTagTypes)));
}

function* refetchAfterOverload(): SagaIterator {
  yield delay(MIN_OVERLOAD_DELAY_MS * (1 + Math.random()));
  yield call(refetchFailedQueries);
}

export function* watchConnectivity(): SagaIterator {
  yield takeLeading(serverLost.type, probeUntilReachable);
  yield takeEvery(socketReady.type, markServerReached);
  yield throttle(MIN_RECOVERY_INTERVAL_MS, serverReached.type, function* () {
    yield put(connectionRestored());
  });
  yield takeEvery(connectionRestored.type, refetchFailedQueries);
  yield takeEvery(FULL_REFETCH_ACTION_TYPES, refetchOpenScreens);
  yield takeLeading(readRefusedAsBusy.type, refetchAfterOverload);
}
