import { buffers, type Channel, channel, type SagaIterator } from 'redux-saga';
import { call, delay, fork, put, race, select, take, takeEvery } from 'redux-saga/effects';
import type { Adapters, SocketConnection } from '../adapters/types';
import { accountApi } from '../api/account';
import { LIMITS } from '../api/limits';
import type { AuthenticationMessage, SubscriptionMessage, Watch } from '../api/schema';
import { appForegrounded, networkChanged, connectionRestored } from '../reducers/connectivity';
import { languageChosen, selectLanguage } from '../reducers/preferences';
import { selectToken, sessionExpired } from '../reducers/session';
import {
  selectWatches,
  socketClosed,
  socketReady,
  watchAdded,
  watchRemoved,
} from '../reducers/socket';
import { getFailureCode, isServerUnavailable } from '../utils/errors';
import { FULL_REFETCH_ACTION_TYPES } from './connectivity';
import { runThunk, waitBeforeRetry, waitForMutations } from './effects';
import { processMessages } from './socketEvents';
import type { SocketMessage } from './staleTags';

const OPEN_TIMEOUT_MS = 15_000;
const ABNORMAL_CLOSE_CODE = 1006;
const SESSION_REVOKED_CLOSE_CODE = 1008;
const SERVER_RESTART_CLOSE_CODE = 1012;

type SocketSignal =
  { kind: 'open' } | { kind: 'message'; message: SocketMessage } | { kind: 'close'; code: number };

/** The state that outlasts a connection. */
type SocketSession = {
  messages: Channel<SocketMessage>;
  attemptIndex: number;
  /** Every event before this time has been received, or is covered by a refetch. */
  syncTime: number;
};

function* buildSubscription(): SagaIterator<SubscriptionMessage> {
  const watches: Watch[] = yield select(selectWatches);
  return {
    language: yield select(selectLanguage),
    watches: watches.slice(-LIMITS.SubscriptionMessage.watches.maxItems),
  };
}

function* sendMessages(connection: SocketConnection, { syncTime }: SocketSession): SagaIterator {
  const authentication: AuthenticationMessage = {
    token: yield select(selectToken),
    dataAgeSeconds: (Date.now() - syncTime) / 1000,
    ...(yield call(buildSubscription)),
  };
  connection.send(JSON.stringify(authentication));
  while (true) {
    // After an outage, the write makes a dead socket report its close, and keeps a healthy one.
    yield take([watchAdded.type, watchRemoved.type, languageChosen.type, connectionRestored.type]);
    connection.send(JSON.stringify(yield call(buildSubscription)));
  }
}

/** Forwards the messages, and returns the close code. */
function* receiveMessages(
  signals: Channel<SocketSignal>,
  session: SocketSession,
): SagaIterator<number> {
  let isReady = false;
  while (true) {
    const signal: Exclude<SocketSignal, { kind: 'open' }> = yield take(signals);
    if (signal.kind === 'close') {
      // With any other code, the socket may have been dead since its last message.
      if (isReady && signal.code === SERVER_RESTART_CLOSE_CODE) session.syncTime = Date.now();
      return signal.code;
    }

    if (signal.message.type === 'ready') {
      isReady = true;
      session.attemptIndex = 0;
      yield put(socketReady());
    }
    if (isReady) session.syncTime = Date.now();
    yield put(session.messages, signal.message);
  }
}

/** Keeps one socket open, and returns its close code. */
function* waitForSocketClose(
  { apiUrl, openSocket }: Adapters,
  session: SocketSession,
): SagaIterator<number> {
  const signals = channel<SocketSignal>(buffers.expanding());
  const connection = openSocket(`${apiUrl.replace(/^http/, 'ws')}/socket`, {
    onOpen: () => signals.put({ kind: 'open' }),
    onMessage: (data) => signals.put({ kind: 'message', message: JSON.parse(data) }),
    onClose: (code) => signals.put({ kind: 'close', code }),
  });
  try {
    // Android has no timeout for a handshake, which can hang while the network returns.
    const [firstSignal]: [SocketSignal?] = yield race([take(signals), delay(OPEN_TIMEOUT_MS)]);
    if (!firstSignal) return ABNORMAL_CLOSE_CODE;
    if (firstSignal.kind === 'close') return firstSignal.code;
    const [closeCode] = yield race([
      call(receiveMessages, signals, session),
      call(sendMessages, connection, session),
    ]);
    return closeCode;
  } finally {
    connection.close();
    yield put(socketClosed());
  }
}

function* endRevokedSession(): SagaIterator {
  // The revocation can come from this device's own request to sign out or delete the account.
  yield call(waitForMutations);
  // Only a response tells whether the account is deleted, in which case sendRequest signs out.
  const request = accountApi.endpoints.getProfile.initiate(undefined, { forceRefetch: true });
  const { error } = yield call(runThunk, request);
  if (!isServerUnavailable(getFailureCode(error))) yield put(sessionExpired());
}

export function* maintainSocket(adapters: Adapters): SagaIterator {
  const session: SocketSession = {
    messages: channel(buffers.expanding()),
    attemptIndex: 0,
    syncTime: Date.now(),
  };
  yield fork(processMessages, session.messages);
  yield takeEvery(FULL_REFETCH_ACTION_TYPES, () => {
    session.syncTime = Date.now();
    // The failures without a network must not delay the retries on the new one.
    session.attemptIndex = 0;
  });

  while (true) {
    const { closeCode, reconnectAction } = yield race({
      closeCode: call(waitForSocketClose, adapters, session),
      // After these, a socket can be dead without ever reporting it.
      reconnectAction: take([appForegrounded.type, networkChanged.type]),
    });
    if (closeCode === SESSION_REVOKED_CLOSE_CODE) yield call(endRevokedSession);
    if (!reconnectAction) {
      yield call(waitBeforeRetry, session.attemptIndex);
      session.attemptIndex += 1;
    }
  }
}
