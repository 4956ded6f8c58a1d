import { buffers, channel, eventChannel, type SagaIterator } from 'redux-saga';
import { call, fork, put, race, select, take } from 'redux-saga/effects';
import type { Adapters } from '../adapters/types';
import { accountApi } from '../api/account';
import type { AuthenticationMessage } from '../api/schema';
import { appForegrounded, networkChanged, connectionRestored } from '../reducers/connectivity';
import { selectToken, sessionExpired } from '../reducers/session';
import { getFailureCode } from '../utils/errors';
import { runThunk, waitBeforeRetry, waitForMutations } from './effects';
import { processMessages, type SocketMessage } from './socketEvents';

const SESSION_REVOKED_CLOSE_CODE = 1008;

/** Keeps one socket open, and returns its close code. */
function* waitForSocketClose(
  { apiUrl, openSocket }: Adapters,
  onMessage: (message: SocketMessage) => void,
): SagaIterator<number> {
  const authentication: AuthenticationMessage = { token: yield select(selectToken) };
  const closeCodeChannel = eventChannel<number>((emit) =>
    openSocket(`${apiUrl.replace(/^http/, 'ws')}/socket`, JSON.stringify(authentication), {
      onMessage: (data) => onMessage(JSON.parse(data)),
      onClose: emit,
    }),
  );
  try {
    return yield take(closeCodeChannel);
  } finally {
    closeCodeChannel.close();
  }
}

function* endRevokedSession(): SagaIterator {
  // The revocation can come from this device's own request to sign out or delete the account.
  yield call(waitForMutations);
  // Only a response tells whether the account is deleted, in which case sendRequest signs out.
  const request = accountApi.endpoints.getProfile.initiate(undefined, { forceRefetch: true });
  const { error } = yield call(runThunk, request);
  if (getFailureCode(error) !== 'offline') yield put(sessionExpired());
}

export function* maintainSocket(adapters: Adapters): SagaIterator {
  const messages = channel<SocketMessage>(buffers.expanding());
  yield fork(processMessages, messages);

  let attemptIndex = 0;
  function handleMessage(message: SocketMessage) {
    attemptIndex = 0;
    messages.put(message);
  }

  while (true) {
    const { closeCode, reconnectAction } = yield race({
      closeCode: call(waitForSocketClose, adapters, handleMessage),
      // After these, a socket can be dead without ever reporting it.
      reconnectAction: take([appForegrounded.type, networkChanged.type, connectionRestored.type]),
    });
    if (closeCode === SESSION_REVOKED_CLOSE_CODE) yield call(endRevokedSession);
    if (!reconnectAction) {
      yield call(waitBeforeRetry, attemptIndex);
      attemptIndex += 1;
    }
  }
}
