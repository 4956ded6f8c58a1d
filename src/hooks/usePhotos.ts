import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../adapters/types';
import { createPhotoUploadThunk } from '../api/uploads';
import { useAdapters } from '../context/AdaptersContext';
import { showErrorToast, showSuccessToast } from '../utils/feedback';
import type { DraftPhoto } from '../utils/photos';
import { useAction } from './useAction';
import { useAppDispatch } from './useStore';

type PhotoHandler = (photos: DraftPhoto[]) => unknown;

/**
 * Returns the menu actions for the library and the camera. A cancelled picker reports nothing. If
 * Android closed the app during a picker, its photos go to `onRecovered`, or else to `onPicked`.
 */
export function usePhotoPicker(
  maxCount: number,
  onPicked: PhotoHandler,
  onRecovered?: PhotoHandler,
) {
  const { t } = useTranslation();
  const { photoStore } = useAdapters();

  function addRecoveredPhotos(photos: DraftPhoto[]) {
    onPicked(photos);
    showSuccessToast(t('photos.recovered'));
  }

  const { run, isBusy } = useAction(async (source: PhotoSource) => {
    // Recovered on a tap, because a mount could add the photos to the draft of another thread.
    const recoveredPhotos = await photoStore.recoverPhotos(maxCount);
    if (recoveredPhotos.length > 0) {
      (onRecovered ?? addRecoveredPhotos)(recoveredPhotos);
      return;
    }
    if (source === 'camera' && !(await photoStore.requestCameraPermission())) {
      showErrorToast(t('photos.cameraDenied'));
      return;
    }
    const photos = await photoStore.pickPhotos(source, maxCount);
    if (photos.length > 0) await onPicked(photos);
  });

  const actions = [
    { icon: 'image-outline', label: t('photos.choose'), onPress: () => run('library') } as const,
    { icon: 'camera-outline', label: t('photos.take'), onPress: () => run('camera') } as const,
  ];
  return { actions, isBusy };
}

/** Returns a function that uploads the local photos of a form. Repeating it stores no copies. */
export function usePhotoUpload() {
  const dispatch = useAppDispatch();

  return async function uploadPhotos(photos: DraftPhoto[], communityId?: string): Promise<void> {
    for (const { id } of photos.filter(({ isLocal }) => isLocal)) {
      await dispatch(createPhotoUploadThunk({ id, communityId }));
    }
  };
}
