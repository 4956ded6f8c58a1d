import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '../adapters/types';
import {
  selectUploads,
  type UploadDestination,
  type UploadedFile,
  uploadRemoved,
  uploadsQueued,
} from '../reducers/uploads';
import { useAppDispatch, useAppSelector } from './useStore';

/** Calls `onUploaded` once per file, also for one that finished while the editor was closed. */
export function useDraftUploads(draftKey: string, onUploaded: (file: UploadedFile) => void) {
  const dispatch = useAppDispatch();
  const uploads = useAppSelector(selectUploads).filter((upload) => upload.draftKey === draftKey);
  const finishedUpload = uploads.find(({ result }) => result);
  const reportFile = useEffectEvent(onUploaded);

  useEffect(() => {
    if (!finishedUpload?.result) return;
    reportFile(finishedUpload.result);
    dispatch(uploadRemoved(finishedUpload.id));
  }, [dispatch, finishedUpload]);

  function startUploads(files: PickedFile[], destination: UploadDestination) {
    dispatch(uploadsQueued(files, destination, draftKey));
  }

  return { uploads, startUploads };
}
