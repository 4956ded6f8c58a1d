import type { SagaIterator } from 'redux-saga';
import { all, call, delay, race } from 'redux-saga/effects';
import type { Adapters, TokenStorage } from '../adapters/types';
import { accountApi } from '../api/account';
import { runIsolated, runThunk, waitBeforeRetry } from './effects';

/** A session token never contains it. */
const TOKEN_SEPARATOR = ' ';

function* sendRevocation(token: string): SagaIterator<boolean> {
  const request = accountApi.endpoints.revokeSession.initiate(token, { track: false });
  const { error } = yield call(runThunk, request);
  return !error;
}

/** Keeps the token of each ended session in `storage` until the server has revoked it. */
export function createSessionRevoker(storage: TokenStorage) {
  const pendingTokens = new Set<string>();

  function storePendingTokens() {
    if (pendingTokens.size === 0) return storage.deleteToken();
    return storage.writeToken([...pendingTokens].join(TOKEN_SEPARATOR));
  }

  function* revokeSession(token: string): SagaIterator {
    pendingTokens.add(token);
    yield call(runIsolated, storePendingTokens);
    for (let attemptIndex = 0; !(yield call(sendRevocation, token)); attemptIndex += 1) {
      yield call(waitBeforeRetry, attemptIndex);
    }
    pendingTokens.delete(token);
    yield call(runIsolated, storePendingTokens);
  }

  function* resumeRevocations(): SagaIterator {
    const tokens: string | null = yield call(storage.readToken);
    if (tokens) yield all(tokens.split(TOKEN_SEPARATOR).map((token) => call(revokeSession, token)));
  }

  return { revokeSession, resumeRevocations };
}

export function* resumeRevocationUntil(adapters: Adapters, deadlineMs: number): SagaIterator {
  const { resumeRevocations } = createSessionRevoker(adapters.endedSessionStorage);
  const timeoutMs = deadlineMs - Date.now();
  if (timeoutMs > 0) yield race([call(resumeRevocations), delay(timeoutMs)]);
  yield call(adapters.endedSessionStorage.deleteToken);
}
