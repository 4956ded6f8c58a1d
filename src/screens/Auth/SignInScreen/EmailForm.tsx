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
import { useDraft } from '../../../hooks/useDraft';
import { useAppSelector } from '../../../hooks/useStore';
import { SIGN_IN_DRAFT_KEY } from '../../../reducers/drafts';
import { selectInviteCode } from '../../../reducers/links';
import { selectLanguage } from '../../../reducers/preferences';
import { selectProfile } from '../../../reducers/session';
import { GAP } from '../../../theme/metrics';
import { getFailureCode } from '../../../utils/errors';
import { describeSignInError } from '../describeSignInError';

export function EmailForm({ onContinue }: { onContinue(email: string): void }) {
  const { t } = useTranslation();
  const locale = useAppSelector(selectLanguage);
  const previousEmail = useAppSelector(selectProfile)?.email;
  const hasInvite = useAppSelector(selectInviteCode) !== null;
  // Choosing Arabic on this screen reloads the app.
  const draft = useDraft(SIGN_IN_DRAFT_KEY, { email: previousEmail ?? '' });
  const { email } = draft.values;
  const [requestCode, { error }] = useRequestCodeMutation();

  const sendCode = useAction(async () => {
    const result = await requestCode({ email: email.trim(), locale });
    if (!result.error) onContinue(email.trim());
  });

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
        onChangeText={(text) => draft.update({ email: text })}
        onSubmitEditing={() => sendCode.run()}
      />
      <Button label={t('auth.sendCode')} isBusy={sendCode.isBusy} onPress={sendCode.run} />
      {/* The latest code stays valid while new ones are refused. */}
      {getFailureCode(error) === 'rate_limited' && (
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
