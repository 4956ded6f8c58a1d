import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateProfilePhotoMutation } from '../../api/account';
import { Button } from '../../components/buttons/Button';
import { Thumbnail } from '../../components/images/Thumbnail';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { Caption } from '../../components/text/AppText';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { usePhotoPicker, usePhotoUpload } from '../../hooks/usePhotos';
import { showSuccessToast } from '../../utils/feedback';
import type { DraftPhoto } from '../../utils/photos';

/** A change is saved at once, independently of the name. */
export function ProfilePhotoButton() {
  const { t } = useTranslation();
  const hasPhoto = Boolean(useSession().profile?.photoId);
  const [isOpen, setIsOpen] = useState(false);
  const uploadPhotos = usePhotoUpload();
  const [updatePhoto] = useUpdateProfilePhotoMutation();
  // A recovered photo may have been taken for a post, so the user sees it before it is saved.
  const [recoveredPhoto, setRecoveredPhoto] = useState<DraftPhoto>();
  const save = useAction(async (photos: DraftPhoto[]) => {
    await uploadPhotos(photos);
    await updatePhoto({ imageId: photos[0]?.id ?? null }).unwrap();
    showSuccessToast(t('profilePhoto.saved'));
  });
  const picker = usePhotoPicker(1, save.run, ([photo]) => setRecoveredPhoto(photo));
  const removal = useAction(() => updatePhoto({ imageId: null }).unwrap());

  return (
    <>
      <Button
        isCompact
        variant="text"
        icon="camera-outline"
        label={t(hasPhoto ? 'profilePhoto.change' : 'profilePhoto.add')}
        isBusy={picker.isBusy || save.isBusy || removal.isBusy}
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
      {recoveredPhoto && (
        <ActionSheet
          title={t('profilePhoto.recovered')}
          actions={[
            { icon: 'check', label: t('common.save'), onPress: () => save.run([recoveredPhoto]) },
            ...picker.actions,
          ]}
          onClose={() => setRecoveredPhoto(undefined)}
        >
          <Thumbnail image={recoveredPhoto} style={styles.preview} />
        </ActionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: 120, height: 120, borderRadius: 60 },
});
