import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call, delay, getContext, race, take } from 'redux-saga/effects';
import { appForegrounded, networkChanged, serverReached } from '../reducers/connectivity';
import { getBackoffDelay } from '../utils/backoff';

/** Dispatches a thunk and waits for its result. `put` is typed for plain actions only. */
export function* runThunk(thunk: ThunkAction<unknown, never, never, UnknownAction>): SagaIterator {
  const dispatch = yield getContext('dispatch');
  return yield call(dispatch, thunk);
}

/** Waits for the back-off delay, or for an earlier sign that the connection may be back. */
export function* waitBeforeRetry(attemptIndex: number): SagaIterator {
  yield race([
    delay(getBackoffDelay(attemptIndex)),
    take([networkChanged.type, serverReached.type, appForegrounded.type]),
  ]);
}
