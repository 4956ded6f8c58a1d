import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../adapters/types';
import { createPhotoUploadThunk } from '../api/uploads';
import { useAdapters } from '../context/AdaptersContext';
import { showErrorToast } from '../utils/feedback';
import type { DraftPhoto } from '../utils/photos';
import { useAction } from './useAction';
import { useAppDispatch } from './useStore';

/** Returns the menu actions for the library and the camera. A cancelled picker reports nothing. */
export function usePhotoPicker(maxCount: number, onPicked: (photos: DraftPhoto[]) => unknown) {
  const { t } = useTranslation();
  const { photoStore } = useAdapters();

  const { run, isBusy } = useAction(async (source: PhotoSource) => {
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
