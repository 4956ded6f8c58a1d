import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import type { PickedFile } from '../adapters/types';
import type { FileMetadata } from '../api/schema';
import type { FailureCode } from '../utils/errors';
import { sessionExpired, signedOut } from './session';

const MAX_FILE_BYTES = 50 * 1024 ** 2;

export type UploadDestination = {
  communityId: string;
  directoryId?: string;
  directoryPath?: string;
  isAttachment?: boolean;
};

export type UploadedFile = Pick<FileMetadata, 'id' | 'name' | 'sizeBytes'>;

export type Upload = {
  /** Repeats on a retry, so that the server stores one copy. */
  id: string;
  file: PickedFile;
  destination: UploadDestination;
  /** The draft that receives `result`. The upload stays until that draft's editor has taken it. */
  draftKey?: string;
  result?: UploadedFile;
  failureCode?: FailureCode;
};

type UploadProgress = { id: string; share: number };

/** `progress` is apart from `items`, because each change of `items` is written to storage. */
type UploadsState = { items: Upload[]; progress: UploadProgress | null };

const initialState: UploadsState = { items: [], progress: null };

function updateUpload(state: UploadsState, id: string, changes: Partial<Upload>) {
  state.items = state.items.map((upload) =>
    upload.id === id ? { ...upload, ...changes } : upload,
  );
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsQueued: {
      prepare: (files: PickedFile[], destination: UploadDestination, draftKey?: string) => ({
        payload: files.map((file): Upload => ({
          id: randomUUID(),
          file,
          destination,
          draftKey,
          failureCode: file.sizeBytes > MAX_FILE_BYTES ? 'file_too_large' : undefined,
        })),
      }),
      reducer(state, { payload: uploads }: PayloadAction<Upload[]>) {
        state.items.push(...uploads);
      },
    },
    uploadProgressed(state, { payload }: PayloadAction<UploadProgress>) {
      state.progress = payload;
    },
    uploadFinished(state, { payload }: PayloadAction<{ id: string; result: UploadedFile }>) {
      updateUpload(state, payload.id, { result: payload.result });
    },
    uploadFailed(state, { payload }: PayloadAction<{ id: string; failureCode: FailureCode }>) {
      updateUpload(state, payload.id, { failureCode: payload.failureCode });
      state.progress = null;
    },
    uploadRetried(state, { payload: id }: PayloadAction<string>) {
      updateUpload(state, id, { failureCode: undefined });
    },
    uploadRemoved(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter((upload) => upload.id !== id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      // The end of a session deletes the local copies of picked files.
      .addCase(sessionExpired, (state) => {
        state.items = state.items.filter(({ result }) => result);
      }),
  selectors: {
    selectUploads: (state) => state.items,
    selectUnfinishedUploads: createSelector([(state: UploadsState) => state.items], (items) =>
      items.filter(({ result }) => !result),
    ),
    selectNextUpload: (state) =>
      state.items.find(({ result, failureCode }) => !result && !failureCode),
    selectUploadProgress: (state) => state.progress,
  },
});

export const {
  uploadsQueued,
  uploadProgressed,
  uploadFinished,
  uploadFailed,
  uploadRetried,
  uploadRemoved,
} = uploadsSlice.actions;
export const { selectUploads, selectUnfinishedUploads, selectNextUpload, selectUploadProgress } =
  uploadsSlice.selectors;
