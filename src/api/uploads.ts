import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosRequestConfig } from 'axios';
import type { Adapters, PickedFile } from '../adapters/types';
import type { ClientState } from '../reducers/clientState';
import { type Upload, uploadProgressed } from '../reducers/uploads';
import { sendRequest } from './client';
import type { FileMetadata } from './schema';

const UPLOAD_TIMEOUT_MS = 30 * 60_000;
const PHOTO_TIMEOUT_MS = 3 * 60_000;

type UploadThunk<Data> = ThunkAction<Promise<Data>, ClientState, Adapters, UnknownAction>;

function createMultipartThunk<Data>(
  file: Omit<PickedFile, 'sizeBytes'>,
  config: AxiosRequestConfig,
): UploadThunk<Data> {
  return async (dispatch, getState, { apiUrl, filePicker }) => {
    const response = await sendRequest<Data>(
      {
        method: 'POST',
        data: await filePicker.buildFormData(file),
        headers: { 'Content-Type': 'multipart/form-data' },
        ...config,
      },
      { dispatch, getState, apiUrl },
    );
    if (response.error) throw response.error;
    return response.data;
  };
}

export function createUploadThunk(
  { id, file, destination }: Upload,
  signal: AbortSignal,
): UploadThunk<FileMetadata> {
  return (dispatch) =>
    dispatch(
      createMultipartThunk<FileMetadata>(file, {
        url: '/files',
        params: { id, ...destination },
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress = 0 }) =>
          dispatch(uploadProgressed({ id, share: Math.floor(progress * 100) / 100 })),
      }),
    );
}

/** Uploads a photo of the photo store. A profile photo has no `communityId`. */
export function createPhotoUploadThunk(
  params: { id: string; communityId?: string },
  signal?: AbortSignal,
): UploadThunk<unknown> {
  return (dispatch, _getState, { photoStore }) => {
    const uri = photoStore.getPhotoUri(params.id);
    const file = { uri, name: 'photo', type: 'application/octet-stream' };
    const config = { url: '/images', params, timeout: PHOTO_TIMEOUT_MS, signal };
    return dispatch(createMultipartThunk(file, config));
  };
}
