import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useSendMeetingNoticeMutation } from '../../../api/meetings';
import type { MeetingDetail } from '../../../api/schema';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { showSuccessToast } from '../../../utils/feedback';

export function useSendNotice({ id: meetingId, noticeId }: MeetingDetail) {
  const { t } = useTranslation();
  const [sendNotice] = useSendMeetingNoticeMutation();

  return useConfirmedAction(
    {
      title: t('meetings.notice'),
      message: t('meetings.noticeMessage'),
      confirmLabel: t('common.send'),
      variant: 'filled',
    },
    async () => {
      const timeZone = getCalendars()[0].timeZone ?? 'UTC';
      await sendNotice({ meetingId, previousNoticeId: noticeId, timeZone }).unwrap();
      showSuccessToast(t('meetings.noticeSent'));
    },
  );
}
