import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerifyCodeMutation } from '../../../api/account';
import { Button } from '../../../components/buttons/Button';
import { CodeInput } from '../../../components/inputs/CodeInput';
import { Column } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { AppText } from '../../../components/text/AppText';
import type { ScreenProps } from '../../../constants/routes';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { CODE_LENGTH } from '../../../utils/codes';
import { getFailureCode } from '../../../utils/errors';
import { showErrorToast } from '../../../utils/feedback';
import { describeSignInError } from '../describeSignInError';
import { useSignInProgress } from '../useSignInProgress';
import { DeliveryHelp } from './DeliveryHelp';
import { ResendButton } from './ResendButton';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { signIn } = useSession();
  const [code, setCode] = useState(route.params.code ?? '');
  const [verifyCode, { error, reset: clearError }] = useVerifyCodeMutation();
  const { needsNewCode, recordWrongCode } = useSignInProgress();
  const isComplete = code.length === CODE_LENGTH;

  const verify = useAction(async () => {
    const isRetry = getFailureCode(error) === 'offline';
    const result = await verifyCode({ email, code });
    if (result.data) await signIn(result.data);
    if (getFailureCode(result.error) !== 'invalid_code') return;
    // The server can have redeemed the code in the attempt whose response was lost.
    if (isRetry) showErrorToast(t('auth.codeMayBeUsed'));
    recordWrongCode();
    // A full input ignores typing, so a rejected code is cleared.
    setCode('');
  });

  function changeCode(newCode: string) {
    if (error) clearError();
    setCode(newCode);
  }

  const verifyAutomatically = useEffectEvent(verify.run);
  useEffect(() => {
    if (code.length === CODE_LENGTH) void verifyAutomatically();
  }, [code]);

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!isComplete}
          isBusy={verify.isBusy}
          onPress={verify.run}
        />
      }
    >
      <ScrollBody>
        <AppText variant="display">{t('auth.checkEmail')}</AppText>
        <Column gap={2}>
          <AppText color="neutral">{t('auth.codeInstructions')}</AppText>
          <AppText variant="label">{email}</AppText>
        </Column>
        <CodeInput
          kind="digits"
          label={t('auth.code')}
          value={code}
          error={needsNewCode ? t('auth.needsNewCode') : error && describeSignInError(error)}
          onChange={changeCode}
        />
        <ResendButton email={email} onResent={() => changeCode('')} />
        <DeliveryHelp email={email} />
      </ScrollBody>
    </Screen>
  );
}
