import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits';
import { useAdapters } from '../../context/AdaptersContext';
import { useAction } from '../../hooks/useAction';
import { usePhotoPicker } from '../../hooks/usePhotos';
import { showErrorToast, showSuccessToast } from '../../utils/feedback';
import type { DraftPhoto } from '../../utils/photos';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { ActionSheet } from '../overlays/ActionSheet';

const MAX_PHOTO_COUNT = LIMITS.PostCreate.imageIds.maxItems;

type AddPhotosButtonProps = {
  photoCount: number;
  onAdd(photos: DraftPhoto[]): void;
  isLabelHidden?: boolean;
};

export function AddPhotosButton({ photoCount, onAdd, isLabelHidden }: AddPhotosButtonProps) {
  const { t } = useTranslation();
  const { photoStore } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photoCount;
  const { actions, isBusy } = usePhotoPicker(remainingCount, onAdd);

  const addPhotos = useAction(async () => {
    if (remainingCount <= 0) return showErrorToast(t('photos.limit', { maximum: MAX_PHOTO_COUNT }));
    // Recovered on a tap, because a mount could add the photos to the draft of another thread.
    const recoveredPhotos = await photoStore.recoverPhotos(remainingCount);
    if (recoveredPhotos.length === 0) return setIsOpen(true);
    onAdd(recoveredPhotos);
    showSuccessToast(t('photos.recovered'));
  });

  const buttonProps = {
    icon: 'camera-outline',
    label: t('photos.add'),
    onPress: addPhotos.run,
  } as const;
  return (
    <>
      {isLabelHidden ? (
        <IconButton color="neutral" isDisabled={isBusy} {...buttonProps} />
      ) : (
        <Button isCompact variant="tonal" isBusy={isBusy} {...buttonProps} />
      )}
      {isOpen && <ActionSheet actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
