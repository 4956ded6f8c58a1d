import type { Action } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call, put, race, select, take } from 'redux-saga/effects';
import type { PhotoStore } from '../adapters/types';
import { createPhotoUploadThunk } from '../api/uploads';
import { selectStoredState } from '../reducers/clientState';
import { networkChanged, selectIsOnline, serverReached } from '../reducers/connectivity';
import {
  itemDiscarded,
  itemRefused,
  type QueuedPhoto,
  queuedPhotoUploaded,
  queuedPostEdited,
  selectNextQueuedPhoto,
} from '../reducers/outbox';
import { describeFailure, getFailureCode, isServerUnavailable } from '../utils/errors';
import { showErrorToast } from '../utils/feedback';
import { runThunk, waitBeforeRetry } from './effects';
import { USER_ACTION_TYPES } from './outbox';

/** Returns false if the photo must be sent again after a delay. */
function* uploadQueuedPhoto({ itemId, ...params }: QueuedPhoto): SagaIterator<boolean> {
  const abortController = new AbortController();
  try {
    yield call(runThunk, createPhotoUploadThunk(params, abortController.signal));
    yield put(queuedPhotoUploaded(params.id));
  } catch (error) {
    const failureCode = getFailureCode(error);
    if (isServerUnavailable(failureCode)) return false;
    yield put(itemRefused({ id: itemId, failureCode }));
    showErrorToast(describeFailure(failureCode));
  } finally {
    abortController.abort();
  }
  return true;
}

/** Uploads the photos of the outbox's messages. The outbox sends a message after its last photo. */
export function* deliverQueuedPhotos(): SagaIterator {
  let attemptIndex = 0;
  while (true) {
    const photo: QueuedPhoto | undefined = yield select(selectNextQueuedPhoto);
    if (photo && (yield select(selectIsOnline))) {
      const isItemChange = (action: Action) =>
        (itemDiscarded.match(action) || queuedPostEdited.match(action)) &&
        action.payload.id === photo.itemId;
      const [isSettled] = yield race([call(uploadQueuedPhoto, photo), take(isItemChange)]);
      if (isSettled === false) yield call(waitBeforeRetry, attemptIndex++);
    } else {
      if (!photo) attemptIndex = 0;
      yield take([...USER_ACTION_TYPES, networkChanged.type, serverReached.type]);
    }
  }
}

/** Deletes the local photos that no draft and no queued message names. */
export function* deleteUnusedPhotos(photoStore: PhotoStore): SagaIterator {
  // Each form stores its draft in a shape of its own.
  const storedJson = JSON.stringify(yield select(selectStoredState));
  for (const id of photoStore.listPhotoIds()) {
    if (!storedJson.includes(id)) photoStore.deletePhoto(id);
  }
}
