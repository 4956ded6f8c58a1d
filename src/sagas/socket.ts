import { buffers, channel, eventChannel, type SagaIterator } from 'redux-saga';
import { call, fork, race, select, take } from 'redux-saga/effects';
import type { Adapters } from '../adapters/types';
import type { AuthenticationMessage } from '../api/schema';
import { appForegrounded, networkChanged, serverReached } from '../reducers/connectivity';
import { selectToken } from '../reducers/session';
import { waitBeforeRetry } from './effects';
import { refetchForMessages, type SocketMessage } from './socketEvents';

/** Keeps one socket open, and returns when it closes. */
function* holdConnection(
  { apiUrl, openSocket }: Adapters,
  onMessage: (message: SocketMessage) => void,
): SagaIterator {
  const authentication: AuthenticationMessage = { token: yield select(selectToken) };
  const closures = eventChannel<true>((emit) =>
    openSocket(`${apiUrl.replace(/^http/, 'ws')}/socket`, JSON.stringify(authentication), {
      onMessage: (data) => onMessage(JSON.parse(data)),
      onClose: () => emit(true),
    }),
  );
  try {
    yield take(closures);
  } finally {
    closures.close();
  }
}

export function* maintainSocket(adapters: Adapters): SagaIterator {
  const messages = channel<SocketMessage>(buffers.expanding());
  yield fork(refetchForMessages, messages);

  let attemptIndex = 0;
  function handleMessage(message: SocketMessage) {
    attemptIndex = 0;
    messages.put(message);
  }

  while (true) {
    const { isPossiblyDead } = yield race({
      isClosed: call(holdConnection, adapters, handleMessage),
      // After these, a socket can be dead without ever reporting it.
      isPossiblyDead: take([appForegrounded.type, networkChanged.type, serverReached.type]),
    });
    if (!isPossiblyDead) {
      yield call(waitBeforeRetry, attemptIndex);
      attemptIndex += 1;
    }
  }
}
