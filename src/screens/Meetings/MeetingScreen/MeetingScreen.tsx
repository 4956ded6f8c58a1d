import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckInMutation, useGetMeetingQuery } from '../../../api/meetings';
import type { MeetingDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { isActiveMeeting, isCheckInTime } from '../agenda';
import { MeetingHeader } from '../MeetingHeader';
import { QuorumCard } from '../QuorumCard';
import { AgendaList } from './AgendaList';
import { CurrentItemCard } from './CurrentItemCard';
import { MeetingMenu } from './MeetingMenu';
import { NoticeRow } from './NoticeRow';
import { ProxyRequests, ProxySection } from './ProxySection';
import { RulesSummary } from './RulesSummary';
import { StatusNotice } from './StatusNotice';

function useLinkCheckIn(meetingId: string, code: string | undefined) {
  const navigation = useAppNavigation();
  const [checkIn] = useCheckInMutation();
  const action = useAction((linkCode: string) => checkIn({ meetingId, code: linkCode }).unwrap());
  const sendCode = useEffectEvent((linkCode: string) => {
    // Otherwise a second scan of the same code would not change the route.
    navigation.setParams({ code: undefined });
    return action.run(linkCode);
  });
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
  const { id: meetingId, status, canManage, isCancelled } = meeting;
  const isActive = isActiveMeeting(meeting);
  useLinkCheckIn(meetingId, code);

  function renderFooter() {
    if (isCancelled) return null;
    if (canManage && isActive) {
      return (
        <Button
          variant={isCheckInTime(meeting) ? 'filled' : 'tonal'}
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
        {!isCancelled && <ProxyRequests meeting={meeting} />}
        <AgendaList meeting={meeting} />
        {!isCancelled && <NoticeRow meeting={meeting} />}
        {!isCancelled && <ProxySection meeting={meeting} />}
      </ScrollBody>
    </Screen>
  );
}

export function MeetingScreen({ route: { params } }: ScreenProps<'Meeting'>) {
  const query = useGetMeetingQuery(params.meetingId);
  if (!query.currentData) return <FallbackScreen query={query} />;
  return <MeetingView meeting={query.currentData} code={params.code} onRefresh={query.refetch} />;
}
