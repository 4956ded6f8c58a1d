import type { Action, PayloadAction } from '@reduxjs/toolkit';
import { AccessibilityInfo } from 'react-native';
import type { SagaIterator } from 'redux-saga';
import { call, fork, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { baseApi } from '../api/baseApi';
import { filesApi } from '../api/files';
import { flattenPages } from '../api/paging';
import type { FileMetadata, PageFileMetadata } from '../api/schema';
import { createUploadThunk } from '../api/uploads';
import {
  selectNextUpload,
  selectUploads,
  type Upload,
  uploadFailed,
  uploadFinished,
  uploadRemoved,
  uploadRetried,
  uploadsQueued,
} from '../reducers/uploads';
import { describeError, getFailureCode } from '../utils/errors';
import { runThunk } from './effects';
import { deliverQueuedPhotos } from './photos';

function* sendUpload(upload: Upload): SagaIterator {
  const abortController = new AbortController();
  try {
    const { id, name, sizeBytes }: FileMetadata = yield call(
      runThunk,
      createUploadThunk(upload, abortController.signal),
    );
    yield put(baseApi.util.invalidateTags(['Files']));
    yield put(
      upload.draftKey
        ? uploadFinished({ id: upload.id, result: { id, name, sizeBytes } })
        : uploadRemoved(upload.id),
    );
  } catch (error) {
    yield put(uploadFailed({ id: upload.id, failureCode: getFailureCode(error) }));
    AccessibilityInfo.announceForAccessibility(`${upload.file.name}: ${describeError(error)}`);
  } finally {
    abortController.abort();
  }
}

/** After a lost response, the list shows that the server has stored the file. */
function* removeStoredUploads({
  payload,
}: PayloadAction<{ pages: PageFileMetadata[] }>): SagaIterator {
  const fileIds = flattenPages(payload).map(({ id }) => id);
  const uploads: Upload[] = yield select(selectUploads);
  for (const { id, failureCode } of uploads) {
    if (failureCode && fileIds.includes(id)) yield put(uploadRemoved(id));
  }
}

/** Sends one file at a time, because Android allows the app only five requests to a host. */
export function* deliverUploads(): SagaIterator {
  // In parallel, so that a message never waits for a large file.
  yield fork(deliverQueuedPhotos);
  yield takeEvery(filesApi.endpoints.listFiles.matchFulfilled, removeStoredUploads);
  while (true) {
    const upload: Upload | undefined = yield select(selectNextUpload);
    if (upload) {
      const isRemoval = (action: Action) =>
        uploadRemoved.match(action) && action.payload === upload.id;
      yield race([call(sendUpload, upload), take(isRemoval)]);
    } else {
      yield take([uploadsQueued.type, uploadRetried.type]);
    }
  }
}
