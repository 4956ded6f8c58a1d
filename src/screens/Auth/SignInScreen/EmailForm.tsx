import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequestCodeMutation } from '../../../api/account';
import { Button } from '../../../components/buttons/Button';
import { Icon } from '../../../components/graphics/Icon';
import { TextField } from '../../../components/inputs/TextField';
import { Column, Row } from '../../../components/layout/Flex';
import { Notice } from '../../../components/states/Notice';
import { AppText, Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useStore';
import { selectInviteCode } from '../../../reducers/links';
import { selectLanguage } from '../../../reducers/preferences';
import { GAP } from '../../../theme/metrics';
import { getFailureCode } from '../../../utils/errors';
import { describeSignInError } from '../describeSignInError';
import { useSignInProgress } from '../useSignInProgress';

export function EmailForm({ onContinue }: { onContinue(email: string): void }) {
  const { t } = useTranslation();
  const locale = useAppSelector(selectLanguage);
  const hasInvite = useAppSelector(selectInviteCode) !== null;
  const { email, isAwaitingCode, changeEmail, recordSentCode } = useSignInProgress();
  const [requestCode, { error, reset: clearError }] = useRequestCodeMutation();
  const failureCode = getFailureCode(error);
  // Earlier codes stay valid while new ones are refused, and a lost response can follow a sent one.
  const mayHaveCode = isAwaitingCode || failureCode === 'rate_limited' || failureCode === 'offline';

  const sendCode = useAction(async () => {
    const result = await requestCode({ email: email.trim(), locale });
    if (result.error) return;
    recordSentCode(email.trim());
    onContinue(email.trim());
  });

  function changeText(newEmail: string) {
    if (error) clearError();
    changeEmail(newEmail);
  }

  return (
    <Column>
      <AppText variant="headline">{t('auth.title')}</AppText>
      <AppText color="neutral">{t('auth.subtitle')}</AppText>
      {hasInvite && (
        <Notice icon="account-plus-outline" tone="blue" message={t('auth.inviteWaiting')} />
      )}
      <TextField
        isLabelHidden
        icon="email-outline"
        label={t('auth.email')}
        value={email}
        error={error && describeSignInError(error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={changeText}
        onSubmitEditing={() => sendCode.run()}
      />
      <Button label={t('auth.sendCode')} isBusy={sendCode.isBusy} onPress={sendCode.run} />
      {mayHaveCode && (
        <Button
          variant="text"
          label={t('auth.haveCode')}
          onPress={() => onContinue(email.trim())}
        />
      )}
      <Row gap={6} style={styles.privacy}>
        <Icon name="shield-lock-outline" color="neutral" size={16} />
        <Caption>{t('auth.privacy')}</Caption>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  privacy: { justifyContent: 'center', marginTop: GAP },
});
