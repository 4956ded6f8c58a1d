import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/forms/EditorScreen';
import type { ScreenProps } from '../../constants/routes';
import { closeScreen } from '../../utils/navigation';
import { DisplayNameField } from './DisplayNameField';
import { ProfilePhotoButton } from './ProfilePhotoButton';
import { useDisplayNameForm } from './useDisplayNameForm';

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>) {
  const { t } = useTranslation();
  const form = useDisplayNameForm(() => closeScreen(navigation));
  return (
    <EditorScreen title={t('profile.editName')} submitLabel={t('common.save')} form={form}>
      <DisplayNameField form={form}>
        <ProfilePhotoButton />
      </DisplayNameField>
    </EditorScreen>
  );
}
