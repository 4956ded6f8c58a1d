import { type Action, isPending, isRejectedWithValue } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { put, select, takeEvery } from 'redux-saga/effects';
import { setQueryData } from '../api/cacheUpdates';
import { isAccessDenied, type OfflineResponse, selectOfflineResponse } from '../api/offlineCache';

/** The app's only asynchronous thunks are the requests of RTK Query. */
type RequestAction = Action & {
  payload: unknown;
  meta: { arg: { type: 'query' | 'mutation'; endpointName: string; originalArgs: unknown } };
};

function* restoreQueryData({ meta: { arg } }: RequestAction): SagaIterator {
  const { endpointName, originalArgs } = arg;
  const response: OfflineResponse | undefined = yield select(
    selectOfflineResponse,
    endpointName,
    originalArgs,
  );
  if (response) yield put(setQueryData(endpointName, originalArgs, response.data));
}

function* clearDeniedQueryData({ payload: error, meta: { arg } }: RequestAction): SagaIterator {
  if (arg.type === 'query' && isAccessDenied(error)) {
    yield put(setQueryData(arg.endpointName, arg.originalArgs, undefined));
  }
}

/** A query shows its stored response until the server sends a new one, or denies access. */
export function* serveOfflineResponses(): SagaIterator {
  yield takeEvery<RequestAction>(isPending(), restoreQueryData);
  yield takeEvery<RequestAction>(isRejectedWithValue(), clearDeniedQueryData);
}
