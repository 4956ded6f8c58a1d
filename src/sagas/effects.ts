import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { all, call, delay, getContext, race, take } from 'redux-saga/effects';
import { baseApi } from '../api/baseApi';
import { appForegrounded, networkChanged, connectionRestored } from '../reducers/connectivity';
import { getBackoffDelay } from '../utils/backoff';

/** Dispatches a thunk and waits for its result. `put` is typed for plain actions only. */
export function* runThunk(thunk: ThunkAction<unknown, never, never, UnknownAction>): SagaIterator {
  const dispatch = yield getContext('dispatch');
  return yield call(dispatch, thunk);
}

/** Logs an exception from `task`, which would otherwise cancel every other saga. */
export function* runIsolated(task: () => unknown): SagaIterator {
  try {
    return yield call(task);
  } catch (error) {
    console.error(error);
  }
}

/** `resetApiState` aborts running mutations, whose callers would report a success as a failure. */
export function* waitForMutations(): SagaIterator {
  yield all(yield call(runThunk, baseApi.util.getRunningMutationsThunk()));
}

/** Waits for the back-off delay, or for an earlier sign that the connection may be back. */
export function* waitBeforeRetry(attemptIndex: number): SagaIterator {
  yield race([
    delay(getBackoffDelay(attemptIndex)),
    take([networkChanged.type, connectionRestored.type, appForegrounded.type]),
  ]);
}
