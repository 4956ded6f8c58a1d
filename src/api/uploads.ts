import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Adapters } from '../adapters/types';
import type { ClientState } from '../reducers/clientState';
import { type Upload, uploadProgressed } from '../reducers/uploads';
import { sendRequest } from './client';
import type { FileMetadata } from './schema';

const UPLOAD_TIMEOUT_MS = 30 * 60_000;

export function createUploadThunk(
  { id, file, destination }: Upload,
  signal: AbortSignal,
): ThunkAction<Promise<FileMetadata>, ClientState, Adapters, UnknownAction> {
  return async (dispatch, getState, { apiUrl, filePicker }) => {
    const response = await sendRequest<FileMetadata>(
      {
        method: 'POST',
        url: '/files',
        params: { id, ...destination },
        data: await filePicker.buildFormData(file),
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress = 0 }) =>
          dispatch(uploadProgressed({ id, share: Math.floor(progress * 100) / 100 })),
      },
      { dispatch, getState, apiUrl },
    );
    if (response.error) throw response.error;
    return response.data;
  };
}
