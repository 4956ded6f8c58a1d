import { buffers, type Channel, channel, type SagaIterator } from 'redux-saga';
import { all, call, delay, flush, fork, put, take } from 'redux-saga/effects';
import { baseApi } from '../api/baseApi';
import { meetingsApi } from '../api/meetings';
import type { AgendaEvent, ReadyMessage } from '../api/schema';
import { receivedPollsOutdated } from '../reducers/socket';
import { runThunk } from './effects';
import { applyMeetingStatus, applyNewAnnouncement, applyPollChange } from './liveContent';
import { applyCounterEvent } from './liveCounts';
import { buildMeetingUpdate } from './meetings';
import { getStaleTags, type SocketEvent, type SocketMessage } from './staleTags';

const MIN_REFETCH_WINDOW_MS = 300;
const POLL_CHANGING_TYPES: SocketEvent['type'][] = [
  'access.changed',
  'ballot.changed',
  'community.updated',
  'poll.status_changed',
];

const getRefetchWindow = (events: SocketEvent[]) =>
  events.at(-1)?.refetchWindowMs ?? MIN_REFETCH_WINDOW_MS;

/** Refetches at a random time within the events' window, and at most once per window. */
function* refetchForEvents(events: Channel<SocketEvent>): SagaIterator {
  while (true) {
    const firstEvent: SocketEvent = yield take(events);
    yield delay(Math.random() * getRefetchWindow([firstEvent]));

    let batch: SocketEvent[] = [firstEvent, ...(yield flush(events))];
    while (batch.length > 0) {
      yield put(baseApi.util.invalidateTags(batch.flatMap(getStaleTags)));
      yield delay(getRefetchWindow(batch));
      batch = yield flush(events);
    }
  }
}

function* refetchAfterReady(message: ReadyMessage): SagaIterator {
  yield delay(message.refetchDelayMs);
  yield put(baseApi.util.invalidateTags([...getStaleTags(message)]));
}

function outdatesReceivedPolls(message: SocketMessage): boolean {
  if (message.type === 'ready') return !message.isCurrent;
  if ('poll' in message) return message.poll === null;
  return POLL_CHANGING_TYPES.includes(message.type);
}

function* applyMessage(message: SocketMessage): SagaIterator {
  if (outdatesReceivedPolls(message)) yield put(receivedPollsOutdated());
  if ('poll' in message) yield call(applyPollChange, message);
  if ('announcement' in message) yield call(applyNewAnnouncement, message);
  if ('agenda' in message) yield call(applyMeetingStatus, message);
  if ('counts' in message || 'unreadCount' in message) yield call(applyCounterEvent, message);
}

function* scheduleRefetches(messages: Channel<SocketMessage>): SagaIterator {
  const refetchQueues = new Map<string | null, Channel<SocketEvent>>();
  while (true) {
    const message: SocketMessage = yield take(messages);
    if (message.type === 'ready') {
      yield fork(refetchAfterReady, message);
      continue;
    }

    // The long window of a large audience must not delay other events.
    const queueKey = message.refetchWindowMs ? message.type : null;
    let queue = refetchQueues.get(queueKey);
    if (!queue) {
      queue = channel<SocketEvent>(buffers.expanding());
      refetchQueues.set(queueKey, queue);
      yield fork(refetchForEvents, queue);
    }
    yield put(queue, message);
  }
}

/** Writes carried data into the cache before any refetch for a later message can start. */
function* applyMessages(messages: Channel<SocketMessage>): SagaIterator {
  const appliedMessages = channel<SocketMessage>(buffers.expanding());
  yield fork(scheduleRefetches, appliedMessages);

  while (true) {
    const batch: SocketMessage[] = [yield take(messages), ...(yield flush(messages))];
    // A running query may have read older data, and would overwrite this.
    yield all(yield call(runThunk, baseApi.util.getRunningQueriesThunk()));
    for (const message of batch) {
      yield call(applyMessage, message);
      yield put(appliedMessages, message);
    }
  }
}

/** Waits only for the meeting's own query, so that no other slow request delays the agenda. */
function* applyAgendaEvents(events: Channel<AgendaEvent>): SagaIterator {
  while (true) {
    const { refId, agenda }: AgendaEvent = yield take(events);
    yield call(runThunk, meetingsApi.util.getRunningQueryThunk('getMeeting', refId));
    yield call(runThunk, buildMeetingUpdate(refId, agenda));
  }
}

export function* processMessages(messages: Channel<SocketMessage>): SagaIterator {
  const unappliedMessages = channel<SocketMessage>(buffers.expanding());
  const agendaEvents = channel<AgendaEvent>(buffers.expanding());
  yield fork(applyMessages, unappliedMessages);
  yield fork(applyAgendaEvents, agendaEvents);

  while (true) {
    const message: SocketMessage = yield take(messages);
    yield put(unappliedMessages, message);
    if ('agenda' in message) yield put(agendaEvents, message);
  }
}
