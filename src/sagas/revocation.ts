import type { SagaIterator } from 'redux-saga';
import { call, delay, race } from 'redux-saga/effects';
import type { Adapters } from '../adapters/types';
import { accountApi } from '../api/account';
import { runIsolated, runThunk, waitBeforeRetry } from './effects';

function* sendRevocation(token: string): SagaIterator<boolean> {
  const request = accountApi.endpoints.revokeSession.initiate(token, { track: false });
  const { error } = yield call(runThunk, request);
  return !error;
}

/** Keeps `token` in the secure store until the server has revoked its session. */
export function* revokeSession({ endedSessionStorage }: Adapters, token: string): SagaIterator {
  yield call(runIsolated, () => endedSessionStorage.writeToken(token));
  for (let attemptIndex = 0; !(yield call(sendRevocation, token)); attemptIndex += 1) {
    yield call(waitBeforeRetry, attemptIndex);
  }
  yield call(endedSessionStorage.deleteToken);
}

export function* resumeRevocation(adapters: Adapters): SagaIterator {
  const token: string | null = yield call(adapters.endedSessionStorage.readToken);
  if (token) yield call(revokeSession, adapters, token);
}

export function* resumeRevocationUntil(adapters: Adapters, deadlineMs: number): SagaIterator {
  const timeoutMs = deadlineMs - Date.now();
  if (timeoutMs > 0) yield race([call(resumeRevocation, adapters), delay(timeoutMs)]);
  yield call(adapters.endedSessionStorage.deleteToken);
}
