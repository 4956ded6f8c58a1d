import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits';
import { usePhotoPicker } from '../../hooks/usePhotos';
import { showErrorToast } from '../../utils/feedback';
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
  const [isOpen, setIsOpen] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photoCount;
  const { actions, isBusy } = usePhotoPicker(remainingCount, onAdd);

  function openSheet() {
    if (remainingCount > 0) setIsOpen(true);
    else showErrorToast(t('photos.limit', { maximum: MAX_PHOTO_COUNT }));
  }

  const buttonProps = {
    icon: 'camera-outline',
    label: t('photos.add'),
    onPress: openSheet,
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
