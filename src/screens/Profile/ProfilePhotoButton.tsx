import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfilePhotoMutation } from '../../api/account';
import { Button } from '../../components/buttons/Button';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { Caption } from '../../components/text/AppText';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { usePhotoPicker, usePhotoUpload } from '../../hooks/usePhotos';
import { showSuccessToast } from '../../utils/feedback';

/** A change is saved at once, independently of the name. */
export function ProfilePhotoButton() {
  const { t } = useTranslation();
  const hasPhoto = Boolean(useSession().profile?.photoId);
  const [isOpen, setIsOpen] = useState(false);
  const uploadPhotos = usePhotoUpload();
  const [updatePhoto] = useUpdateProfilePhotoMutation();
  const picker = usePhotoPicker(1, async (photos) => {
    await uploadPhotos(photos);
    await updatePhoto({ imageId: photos[0]?.id ?? null }).unwrap();
    showSuccessToast(t('profilePhoto.saved'));
  });
  const removal = useAction(() => updatePhoto({ imageId: null }).unwrap());

  return (
    <>
      <Button
        isCompact
        variant="text"
        icon="camera-outline"
        label={t(hasPhoto ? 'profilePhoto.change' : 'profilePhoto.add')}
        isBusy={picker.isBusy || removal.isBusy}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          actions={[
            ...picker.actions,
            hasPhoto && {
              icon: 'trash-can-outline',
              label: t('profilePhoto.remove'),
              isDestructive: true,
              onPress: removal.run,
            },
          ]}
          onClose={() => setIsOpen(false)}
        >
          <Caption>{t('profilePhoto.hint')}</Caption>
        </ActionSheet>
      )}
    </>
  );
}
