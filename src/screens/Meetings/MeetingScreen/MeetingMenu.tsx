import { useTranslation } from 'react-i18next';
import { useDeleteMeetingMutation } from '../../../api/meetings';
import type { MeetingDetail } from '../../../api/schema';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { closeScreen } from '../../../utils/navigation';
import { useSendNotice } from './useSendNotice';

export function MeetingMenu({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [deleteMeeting] = useDeleteMeetingMutation();
  const isPlanned = meeting.status === 'planned';
  const sendNotice = useSendNotice(meeting);
  const deletion = useConfirmedAction(
    {
      title: t('meetings.deleteTitle'),
      message: t('meetings.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    async () => {
      await deleteMeeting(meeting.id).unwrap();
      closeScreen(navigation);
    },
  );

  return (
    <MenuButton
      actions={[
        {
          icon: 'scale-balance',
          label: t('meetings.rules'),
          onPress: () => navigation.navigate('MeetingRules', { meetingId: meeting.id }),
        },
        isPlanned &&
          !meeting.isCancelled &&
          meeting.noticeId !== null && {
            icon: 'bullhorn-outline',
            label: t('meetings.resendNotice'),
            onPress: sendNotice.run,
          },
        isPlanned && {
          icon: 'delete-outline',
          label: t('meetings.delete'),
          isDestructive: true,
          onPress: deletion.run,
        },
      ]}
    />
  );
}
