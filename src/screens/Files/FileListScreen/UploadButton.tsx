import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../../adapters/types';
import { FloatingButton } from '../../../components/buttons/FloatingButton';
import { ActionSheet, type MenuActions } from '../../../components/overlays/ActionSheet';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOnline } from '../../../reducers/connectivity';
import { showErrorToast } from '../../../utils/feedback';

export function UploadButton({ onPicked }: { onPicked(files: PickedFile[]): void }) {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const isOnline = useAppSelector(selectIsOnline);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const pick = useAction(async (pickFiles: () => Promise<PickedFile[]>) =>
    onPicked(await pickFiles()),
  );
  const actions: MenuActions = [
    {
      icon: 'file-document-outline',
      label: t('files.chooseFiles'),
      onPress: () => pick.run(filePicker.pickDocuments),
    },
    {
      icon: 'image-outline',
      label: t('files.choosePhotos'),
      onPress: () => pick.run(filePicker.pickPhotos),
    },
  ];

  return (
    <>
      <FloatingButton
        label={t('files.upload')}
        onPress={() => (isOnline ? setIsChoosingSource(true) : showErrorToast(t('errors.offline')))}
      />
      {isChoosingSource && (
        <ActionSheet actions={actions} onClose={() => setIsChoosingSource(false)} />
      )}
    </>
  );
}
