import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerifyCodeMutation } from '../../../api/account';
import { Button } from '../../../components/buttons/Button';
import { CODE_LENGTH, CodeInput } from '../../../components/inputs/CodeInput';
import { Column } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { AppText } from '../../../components/text/AppText';
import type { ScreenProps } from '../../../constants/routes';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { getFailureCode } from '../../../utils/errors';
import { describeSignInError } from '../describeSignInError';
import { ResendButton } from './ResendButton';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { signIn } = useSession();
  const [code, setCode] = useState(route.params.code ?? '');
  const [verifyCode, { error, reset: clearError }] = useVerifyCodeMutation();
  const isComplete = code.length === CODE_LENGTH;

  const verify = useAction(async () => {
    const result = await verifyCode({ email, code });
    if (result.data) await signIn(result.data);
    // A full input ignores typing, so a rejected code is cleared.
    else if (getFailureCode(result.error) === 'invalid_code') setCode('');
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
          error={error && describeSignInError(error)}
          onChange={changeCode}
        />
        <ResendButton email={email} onResent={() => changeCode('')} />
      </ScrollBody>
    </Screen>
  );
}
