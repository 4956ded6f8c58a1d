import type { SagaIterator } from 'redux-saga';
import { all, call, put, select, take } from 'redux-saga/effects';
import { baseApi } from '../api/baseApi';
import { discussionsApi } from '../api/discussions';
import { eventsApi } from '../api/events';
import { networkChanged, selectIsOnline, serverReached } from '../reducers/connectivity';
import {
  itemQueued,
  itemRefused,
  itemRemoved,
  itemRetried,
  type OutboxItem,
  selectNextPendingItem,
} from '../reducers/outbox';
import { describeFailure, type FailureCode, isApiFailure } from '../utils/errors';
import { showErrorToast } from '../utils/feedback';
import { runThunk, waitBeforeRetry } from './effects';

const TRANSIENT_FAILURE_CODES: FailureCode[] = ['offline', 'rate_limited', 'unauthenticated'];

function createDeliveryThunk(item: OutboxItem) {
  switch (item.kind) {
    case 'post':
      return discussionsApi.endpoints.createPost.initiate(item, { track: false });
    case 'thread':
      return discussionsApi.endpoints.createThread.initiate(item, { track: false });
    case 'rsvp':
      return eventsApi.endpoints.setRsvp.initiate(item, { track: false });
  }
}

/** Sends one item. Returns false if it must be sent again later. */
function* deliverItem(item: OutboxItem): SagaIterator<boolean> {
  const { error }: { error?: unknown } = yield call(runThunk, createDeliveryThunk(item));
  if (!error) {
    // The pending item stays on screen until the refetch has brought its confirmed version.
    yield all(yield call(runThunk, baseApi.util.getRunningQueriesThunk()));
    yield put(itemRemoved(item.id));
    return true;
  }

  // A cache purge aborts the request, with an error that has no failure code.
  if (!isApiFailure(error) || TRANSIENT_FAILURE_CODES.includes(error.failureCode)) return false;
  const { failureCode } = error;
  yield put(itemRefused({ id: item.id, failureCode }));
  showErrorToast(describeFailure(failureCode));
  return true;
}

/** Sends queued items in order. The server applies a repeated item once. */
export function* deliverOutbox(): SagaIterator {
  let attemptIndex = 0;
  while (true) {
    const item: OutboxItem | undefined = yield select(selectNextPendingItem);
    const isOnline: boolean = yield select(selectIsOnline);
    if (!item || !isOnline) {
      yield take([itemQueued.type, itemRetried.type, networkChanged.type, serverReached.type]);
    } else if (yield call(deliverItem, item)) {
      attemptIndex = 0;
    } else {
      yield call(waitBeforeRetry, attemptIndex);
      attemptIndex += 1;
    }
  }
}
