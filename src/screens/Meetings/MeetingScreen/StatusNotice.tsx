import { useTranslation } from 'react-i18next';
import type { MeetingDetail } from '../../../api/schema';
import { Notice } from '../../../components/states/Notice';
import { formatVoterName } from '../../../i18n/formatNames';
import { isActiveMeeting, isCheckInTime } from '../agenda';
import { UnlinkedNotice } from '../UnlinkedNotice';
import { CheckInCard } from './CheckInCard';

export function StatusNotice({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const { status, participation, heldProxies } = meeting;

  if (meeting.isCancelled) {
    return <Notice icon="cancel" tone="red" message={t('errors.event_cancelled')} />;
  }
  if (!isActiveMeeting(meeting)) {
    const message = status === 'ended' ? t('meetings.awaitingMinutes') : t('errors.meeting_ended');
    return <Notice icon="flag-checkered" tone="neutral" message={message} />;
  }
  if (!participation) return <UnlinkedNotice meeting={meeting} />;
  if (!participation.isPresent) {
    return isCheckInTime(meeting) && <CheckInCard meetingId={meeting.id} />;
  }

  const givers = heldProxies.filter(({ isRepresented }) => isRepresented);
  const sentences = [
    participation.isVoter ? t('attendance.checkedIn') : t('attendance.checkedInWithoutVote'),
    ...givers.map((giver) => t('proxies.votesFor', { name: formatVoterName(giver) })),
  ];
  return <Notice icon="check-circle" tone="green" message={sentences.join(' ')} />;
}
