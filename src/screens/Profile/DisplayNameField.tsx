import type { PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../components/forms/FormFields';
import { Avatar } from '../../components/graphics/Avatar';
import { useSession } from '../../context/SessionContext';
import { GAP } from '../../theme/metrics';
import { useDisplayNameForm } from './useDisplayNameForm';

type DisplayNameFieldProps = PropsWithChildren<{ form: ReturnType<typeof useDisplayNameForm> }>;

/** `children` appear below the avatar. */
export function DisplayNameField({ form, children }: DisplayNameFieldProps) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  return (
    <>
      <View style={styles.avatar}>
        <Avatar user={{ ...profile, displayName: displayName.trim() }} size={88} />
        {children}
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
