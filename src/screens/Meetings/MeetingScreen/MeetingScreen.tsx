import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckInMutation, useGetMeetingQuery } from '../../../api/meetings';
import type { MeetingDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Notice } from '../../../components/states/Notice';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatVoterName } from '../../../i18n/formatNames';
import { isActiveMeeting } from '../agenda';
import { MeetingHeader } from '../MeetingHeader';
import { QuorumCard } from '../QuorumCard';
import { AgendaList } from './AgendaList';
import { CheckInCard } from './CheckInCard';
import { CurrentItemCard } from './CurrentItemCard';
import { MeetingMenu } from './MeetingMenu';
import { NoticeRow } from './NoticeRow';
import { ProxyRequests, ProxySection } from './ProxySection';
import { RulesSummary } from './RulesSummary';

const CHECK_IN_LEAD_HOURS = 2;

/** People arrive before the start, because the chair waits for a quorum. */
function isCheckInTime({ status, startsAt }: MeetingDetail): boolean {
  const isImminent = dayjs().add(CHECK_IN_LEAD_HOURS, 'hour').isAfter(startsAt);
  return status === 'in_progress' || (status === 'planned' && isImminent);
}

function StatusNotice({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const { status, participation, heldProxies } = meeting;

  if (!isActiveMeeting(meeting)) {
    const message = status === 'ended' ? t('meetings.awaitingMinutes') : t('errors.meeting_ended');
    return <Notice icon="flag-checkered" tone="neutral" message={message} />;
  }
  if (!participation) {
    return <Notice icon="information-outline" tone="amber" message={t('errors.not_on_roster')} />;
  }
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

function useLinkCheckIn(meetingId: string, code: string | undefined) {
  const [checkIn] = useCheckInMutation();
  const action = useAction((linkCode: string) => checkIn({ meetingId, code: linkCode }).unwrap());
  const sendCode = useEffectEvent(action.run);
  useEffect(() => {
    if (code) void sendCode(code);
  }, [code]);
}

function MeetingView({
  meeting,
  code,
  onRefresh,
}: {
  meeting: MeetingDetail;
  code?: string;
  onRefresh(): unknown;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: meetingId, status, canManage } = meeting;
  const isActive = isActiveMeeting(meeting);
  useLinkCheckIn(meetingId, code);

  function renderFooter() {
    if (canManage && isActive) {
      return (
        <Button
          icon="gavel"
          label={t('chair.title')}
          onPress={() => navigation.navigate('Chair', { meetingId })}
        />
      );
    }
    if (!canManage && status !== 'final') return null;
    return (
      <Button
        label={t('minutes.open')}
        onPress={() => navigation.navigate('Minutes', { meetingId })}
      />
    );
  }

  return (
    <Screen
      header={
        <MeetingHeader meeting={meeting} title={meeting.title}>
          {canManage && isActive && <MeetingMenu meeting={meeting} />}
        </MeetingHeader>
      }
      footer={renderFooter()}
    >
      <ScrollBody onRefresh={onRefresh}>
        {status === 'planned' && <RulesSummary meeting={meeting} />}
        <StatusNotice meeting={meeting} />
        <CurrentItemCard meeting={meeting} />
        {(status !== 'planned' || meeting.presentCount > 0) && <QuorumCard meeting={meeting} />}
        <ProxyRequests meeting={meeting} />
        <AgendaList meeting={meeting} />
        <NoticeRow meeting={meeting} />
        <ProxySection meeting={meeting} />
      </ScrollBody>
    </Screen>
  );
}

export function MeetingScreen({ route: { params } }: ScreenProps<'Meeting'>) {
  const query = useGetMeetingQuery(params.meetingId);
  if (!query.currentData) return <FallbackScreen query={query} />;
  return <MeetingView meeting={query.currentData} code={params.code} onRefresh={query.refetch} />;
}
