import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../../api/account';
import { Button } from '../../../components/buttons/Button';
import { Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLanguage } from '../../../reducers/preferences';
import { showSuccessToast } from '../../../utils/feedback';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email, onResent }: { email: string; onResent(): void }) {
  const { t } = useTranslation();
  const locale = useAppSelector(selectLanguage);
  const [requestCode] = useRequestCodeMutation();
  const [secondsLeft, setSecondsLeft] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setSecondsLeft((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  const resend = useAction(async () => {
    await requestCode({ email, locale }).unwrap();
    setSecondsLeft(RESEND_DELAY_SECONDS);
    showSuccessToast(t('auth.codeResent'));
    onResent();
  });

  if (secondsLeft === 0) {
    return (
      <Button variant="text" label={t('auth.resend')} isBusy={resend.isBusy} onPress={resend.run} />
    );
  }
  const time = `0:${String(secondsLeft).padStart(2, '0')}`;
  return <Caption align="center">{t('auth.resendIn', { time })}</Caption>;
}
