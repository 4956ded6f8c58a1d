import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AppText } from '../../components/text/AppText';
import { useSession } from '../../context/SessionContext';
import { DisplayNameField } from './DisplayNameField';
import { useDisplayNameForm } from './useDisplayNameForm';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const form = useDisplayNameForm();
  return (
    <Screen
      header={<Header onBack={signOut} />}
      footer={
        <Button
          label={t('common.continue')}
          isBusy={form.submit.isBusy}
          onPress={form.submit.run}
        />
      }
    >
      <ScrollBody>
        <AppText variant="display">{t('profile.welcome')}</AppText>
        <DisplayNameField form={form} />
      </ScrollBody>
    </Screen>
  );
}
