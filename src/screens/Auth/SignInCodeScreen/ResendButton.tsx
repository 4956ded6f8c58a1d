import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../../api/account';
import { Button } from '../../../components/buttons/Button';
import { Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLanguage } from '../../../reducers/preferences';
import { showErrorToast, showSuccessToast } from '../../../utils/feedback';
import { describeSignInError } from '../describeSignInError';
import { useSignInProgress } from '../useSignInProgress';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email, onResent }: { email: string; onResent(): void }) {
  const { t } = useTranslation();
  const locale = useAppSelector(selectLanguage);
  const [requestCode] = useRequestCodeMutation();
  const { codeSentAt, needsNewCode, recordSentCode } = useSignInProgress();
  const [now, setNow] = useState(Date.now);
  // Derived from the clock, because timers are suspended while the user is in the mail app.
  const secondsLeft = RESEND_DELAY_SECONDS - dayjs(now).diff(codeSentAt ?? 0, 'second');

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const resend = useAction(async () => {
    const { error } = await requestCode({ email, locale });
    if (error) return showErrorToast(describeSignInError(error));
    recordSentCode(email);
    showSuccessToast(t('auth.codeResent'));
    onResent();
  });

  if (needsNewCode || secondsLeft <= 0) {
    return (
      <Button
        variant={needsNewCode ? 'filled' : 'text'}
        label={t('auth.resend')}
        isBusy={resend.isBusy}
        onPress={resend.run}
      />
    );
  }
  const time = `0:${String(secondsLeft).padStart(2, '0')}`;
  return <Caption align="center">{t('auth.resendIn', { time })}</Caption>;
}
