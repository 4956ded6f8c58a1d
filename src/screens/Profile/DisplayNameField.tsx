import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../components/forms/FormFields';
import { Avatar } from '../../components/graphics/Avatar';
import { GAP } from '../../theme/metrics';
import { useDisplayNameForm } from './useDisplayNameForm';

export function DisplayNameField({ form }: { form: ReturnType<typeof useDisplayNameForm> }) {
  const { t } = useTranslation();
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  return (
    <>
      <View style={styles.avatar}>
        <Avatar name={displayName.trim()} size={88} />
      </View>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => form.submit.run()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingVertical: GAP },
});
