import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '../adapters/types';
import { baseApi } from '../api/baseApi';
import type { FileMetadata } from '../api/schema';
import { selectToken } from '../reducers/session';
import { describeError, type FailureCode, getFailureCode } from '../utils/errors';
import { showErrorToast } from '../utils/feedback';
import { useRawRequest } from './useRawRequest';
import { useAppStore } from './useStore';

const MAX_FILE_BYTES = 50 * 1024 ** 2;
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

type UploadDestination = {
  communityId: string;
  directoryPath?: string;
  isAttachment?: boolean;
};

export type Upload = {
  id: string;
  file: PickedFile;
  destination: UploadDestination;
  sessionToken: string | null;
  abortController: AbortController;
  progress: number;
  failureCode?: FailureCode;
};

export function useUploads(onUploaded?: (file: FileMetadata) => void) {
  const sendRawRequest = useRawRequest();
  const { dispatch, getState } = useAppStore();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const isMounted = useRef(false);
  const uploadQueue = useRef(Promise.resolve());

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function updateUpload(id: string, changes: Partial<Upload>) {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: string) {
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  function isActive({ abortController, sessionToken }: Upload): boolean {
    return !abortController.signal.aborted && sessionToken === selectToken(getState());
  }

  async function sendUpload(upload: Upload) {
    if (!isActive(upload)) return;
    const { id, file, destination, abortController } = upload;
    try {
      const metadata = await sendRawRequest<FileMetadata>({
        method: 'POST',
        url: '/files',
        params: { id, ...destination },
        data: file.buildFormData(),
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        signal: abortController.signal,
        onUploadProgress: ({ progress = 0 }) => updateUpload(id, { progress }),
      });
      dispatch(baseApi.util.invalidateTags(['Files']));
      onUploaded?.(metadata);
      removeUpload(id);
    } catch (error) {
      updateUpload(id, { failureCode: getFailureCode(error) });
      // An upload outlives its screen, which then has no row that could show the failure.
      if (!isMounted.current && isActive(upload)) {
        showErrorToast(`${file.name}\n${describeError(error)}`);
      }
    }
  }

  /** Sends one file at a time, because Android allows the app only five requests to a host. */
  function enqueueUpload(upload: Upload) {
    if (upload.file.sizeBytes > MAX_FILE_BYTES) {
      updateUpload(upload.id, { failureCode: 'file_too_large' });
      return;
    }
    updateUpload(upload.id, { progress: 0, failureCode: undefined });
    uploadQueue.current = uploadQueue.current.then(() => sendUpload(upload));
  }

  function startUploads(files: PickedFile[], destination: UploadDestination) {
    const newUploads = files.map((file) => ({
      id: randomUUID(),
      file,
      destination,
      sessionToken: selectToken(getState()),
      abortController: new AbortController(),
      progress: 0,
    }));
    setUploads((current) => [...current, ...newUploads]);
    newUploads.forEach(enqueueUpload);
  }

  function cancelUpload(upload: Upload) {
    upload.abortController.abort();
    removeUpload(upload.id);
  }

  return { uploads, startUploads, retryUpload: enqueueUpload, cancelUpload };
}
