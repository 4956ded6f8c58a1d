import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendMeetingNoticeMutation } from '../../../api/meetings';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { showSuccessToast } from '../../../utils/feedback';

export function useSendNotice(meetingId: string) {
  const { t } = useTranslation();
  const [sendNotice] = useSendMeetingNoticeMutation();
  const [requestId, setRequestId] = useState(() => randomUUID());

  return useConfirmedAction(
    {
      title: t('meetings.notice'),
      message: t('meetings.noticeMessage'),
      confirmLabel: t('common.send'),
      variant: 'filled',
    },
    async () => {
      const timeZone = getCalendars()[0].timeZone ?? 'UTC';
      await sendNotice({ meetingId, id: requestId, timeZone }).unwrap();
      setRequestId(randomUUID());
      showSuccessToast(t('meetings.noticeSent'));
    },
  );
}
