import type { SagaIterator } from 'redux-saga';
import { all, call, put, race, select, take } from 'redux-saga/effects';
import { baseApi } from '../api/baseApi';
import { discussionsApi, UNREAD_COUNT_TAGS } from '../api/discussions';
import { eventsApi } from '../api/events';
import { LIMITS } from '../api/limits';
import { networkChanged, selectIsOnline, serverReached } from '../reducers/connectivity';
import {
  getSubjectId,
  isOutboxItem,
  itemDiscarded,
  itemQueued,
  itemRefused,
  itemRemoved,
  itemRetried,
  type OutboxEntry,
  queuedPhotoUploaded,
  queuedPostEdited,
  readMarkerQueued,
  selectNextPendingEntry,
  selectOutboxEntry,
} from '../reducers/outbox';
import { describeFailure, type FailureCode, getFailureCode } from '../utils/errors';
import { showErrorToast } from '../utils/feedback';
import { runThunk, waitBeforeRetry } from './effects';

const TRANSIENT_FAILURE_CODES: FailureCode[] = [
  'offline',
  'internal_error',
  'rate_limited',
  'service_unavailable',
  'unauthenticated',
];
export const USER_ACTION_TYPES = [
  itemQueued.type,
  itemRetried.type,
  queuedPostEdited.type,
  itemDiscarded.type,
];
const ENTRY_CHANGE_TYPES = [...USER_ACTION_TYPES, queuedPhotoUploaded.type, readMarkerQueued.type];
const UNTRACKED = { track: false };

function splitIntoBatches(ids: string[], batchSize: number): string[][] {
  return Array.from({ length: Math.ceil(ids.length / batchSize) }, (_, index) =>
    ids.slice(index * batchSize, (index + 1) * batchSize),
  );
}

function listRequestThunks(entry: OutboxEntry) {
  const { createPost, editPost, deletePost, createThread, markPostsRead } =
    discussionsApi.endpoints;
  switch (entry.kind) {
    case 'post': {
      const creation = createPost.initiate(entry, UNTRACKED);
      return entry.isEdited ? [creation, editPost.initiate(entry, UNTRACKED)] : [creation];
    }
    case 'thread':
      return [createThread.initiate(entry, UNTRACKED)];
    case 'rsvp':
      return [eventsApi.endpoints.setRsvp.initiate(entry, UNTRACKED)];
    case 'deletion':
      return [deletePost.initiate(entry, UNTRACKED)];
    case 'readMarker':
      return splitIntoBatches(entry.postIds, LIMITS.ReadMarkerUpdate.postIds.maxItems).map(
        (postIds) => markPostsRead.initiate({ ...entry, postIds }, UNTRACKED),
      );
  }
}

function* sendRequests(entry: OutboxEntry): SagaIterator<FailureCode | undefined> {
  for (const thunk of listRequestThunks(entry)) {
    const { error }: { error?: unknown } = yield call(runThunk, thunk);
    if (error) return getFailureCode(error);
    // The pending item stays on screen until the refetch has brought its confirmed version.
    yield all(yield call(runThunk, baseApi.util.getRunningQueriesThunk()));
  }
  return undefined;
}

/** Sends one entry. Returns false if it must be sent again after a delay. */
function* deliverEntry(entry: OutboxEntry): SagaIterator<boolean> {
  const failureCode: FailureCode | undefined = yield call(sendRequests, entry);
  const wasChangedMeanwhile = entry !== (yield select(selectOutboxEntry, entry.id));
  if (wasChangedMeanwhile) return true;
  if (failureCode && TRANSIENT_FAILURE_CODES.includes(failureCode)) return false;

  // A deletion is refused if the server never received the message.
  if (failureCode && isOutboxItem(entry)) {
    yield put(itemRefused({ id: entry.id, failureCode }));
    showErrorToast(describeFailure(failureCode));
  } else {
    yield put(itemRemoved(entry.id));
  }
  if (entry.kind === 'readMarker') yield put(baseApi.util.invalidateTags(UNREAD_COUNT_TAGS));
  return true;
}

/** Sends the entries in order. One that keeps failing delays only its own thread or event. */
export function* deliverOutbox(): SagaIterator {
  let attemptIndex = 0;
  let failedSubjectIds: string[] = [];
  while (true) {
    const entry: OutboxEntry | undefined = yield select(selectNextPendingEntry, failedSubjectIds);
    if (entry && (yield select(selectIsOnline))) {
      if (!(yield call(deliverEntry, entry))) failedSubjectIds.push(getSubjectId(entry));
    } else if (failedSubjectIds.length > 0) {
      yield race([call(waitBeforeRetry, attemptIndex), take(ENTRY_CHANGE_TYPES)]);
      attemptIndex += 1;
      failedSubjectIds = [];
    } else {
      if (!entry) attemptIndex = 0;
      yield take([...ENTRY_CHANGE_TYPES, networkChanged.type, serverReached.type]);
    }
  }
}
