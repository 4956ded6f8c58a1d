import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckInMutation } from '../../../api/meetings';
import { Button } from '../../../components/buttons/Button';
import { CodeInput } from '../../../components/inputs/CodeInput';
import { Card } from '../../../components/layout/Card';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { AppText } from '../../../components/text/AppText';
import { CODE_LENGTH } from '../../../utils/codes';
import { describeError } from '../../../utils/errors';
import { playConfirmationHaptic } from '../../../utils/feedback';

function CheckInSheet({ meetingId, onClose }: { meetingId: string; onClose(): void }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [checkIn, { error, isLoading, reset }] = useCheckInMutation();

  async function sendCode(completeCode: string) {
    const { data } = await checkIn({ meetingId, code: completeCode });
    if (data) playConfirmationHaptic();
  }

  function changeCode(newCode: string) {
    reset();
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) void sendCode(newCode);
  }

  return (
    <BottomSheet title={t('attendance.enterCode')} onClose={onClose}>
      <CodeInput
        kind="digits"
        label={t('attendance.code')}
        value={code}
        error={error && describeError(error)}
        onChange={changeCode}
      />
      <Button
        label={t('common.continue')}
        isBusy={isLoading}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => sendCode(code)}
      />
    </BottomSheet>
  );
}

export function CheckInCard({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <AppText variant="title">{t('attendance.checkInTitle')}</AppText>
      <AppText color="neutral">{t('attendance.checkInMessage')}</AppText>
      <Button label={t('attendance.checkInSelf')} onPress={() => setIsOpen(true)} />
      {isOpen && <CheckInSheet meetingId={meetingId} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}
