import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMeetingQuery, useSetMeetingChairMutation } from '../../../api/meetings';
import type { MeetingDetail } from '../../../api/schema';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { ErrorState } from '../../../components/states/ErrorState';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatNumber } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { isActiveMeeting } from '../agenda';
import { MeetingHeader } from '../MeetingHeader';
import { useNoteDraft } from '../notes/useNoteDraft';
import { useRosterAction } from '../useRosterAction';
import { AttendanceList } from './AttendanceList';
import { CurrentItemPanel } from './CurrentItemPanel';
import { NextStep } from './NextStep';
import { useChairActions } from './useChairActions';

function ChairView({ meeting, onRefresh }: { meeting: MeetingDetail; onRefresh(): unknown }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: meetingId, communityId } = meeting;
  const isInProgress = meeting.status === 'in_progress';
  const [showsAttendance, setShowsAttendance] = useState(!isInProgress);
  const noteDraft = useNoteDraft(meeting);
  const actions = useChairActions(meeting, noteDraft, () => setShowsAttendance(false));
  const rosterAction = useRosterAction(meeting);
  const [setChair] = useSetMeetingChairMutation();
  const takeChair = useAction(() => setChair(meetingId).unwrap());

  const tabs = (
    <SegmentedControl
      choices={[
        { value: false, label: t('agenda.title') },
        {
          value: true,
          label: joinDetails(
            t('attendance.title'),
            formatNumber(meeting.presentCount + meeting.proxyCount),
          ),
        },
      ]}
      value={showsAttendance}
      onChange={setShowsAttendance}
    />
  );
  const header = (
    <MeetingHeader meeting={meeting} title={t('chair.title')}>
      <MenuButton
        actions={[
          {
            icon: 'plus',
            label: t('agenda.addItem'),
            onPress: () => navigation.navigate('AgendaItemEditor', { meetingId, communityId }),
          },
          rosterAction ?? false,
          isInProgress &&
            !meeting.isChair && { icon: 'gavel', label: t('chair.take'), onPress: takeChair.run },
          isInProgress && {
            icon: 'flag-checkered',
            label: t('chair.end'),
            isDestructive: true,
            onPress: actions.end.run,
          },
        ]}
      />
    </MeetingHeader>
  );

  return (
    <Screen
      header={header}
      footer={
        !(isInProgress && showsAttendance) && <NextStep meeting={meeting} actions={actions} />
      }
    >
      {showsAttendance ? (
        <AttendanceList meeting={meeting} tabs={tabs} />
      ) : (
        <ScrollBody onRefresh={onRefresh}>
          {tabs}
          <CurrentItemPanel meeting={meeting} noteDraft={noteDraft} onMove={actions.move.run} />
        </ScrollBody>
      )}
    </Screen>
  );
}

export function ChairScreen({ route, navigation }: ScreenProps<'Chair'>) {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const query = useGetMeetingQuery(meetingId);
  const meeting = query.currentData;
  const hasEnded = meeting && !isActiveMeeting(meeting);

  // Without the focus, `replace` would remove the screen above this one, such as a paper count.
  useFocusEffect(
    useCallback(() => {
      if (hasEnded) navigation.replace('Minutes', { meetingId });
    }, [hasEnded, meetingId, navigation]),
  );

  if (!meeting || hasEnded) return <FallbackScreen title={t('chair.title')} query={query} />;
  if (meeting.canManage) return <ChairView meeting={meeting} onRefresh={query.refetch} />;
  return (
    <Screen header={<Header title={t('chair.title')} />}>
      <ErrorState failureCode="forbidden" onRetry={query.refetch} />
    </Screen>
  );
}
