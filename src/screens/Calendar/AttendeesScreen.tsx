import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AttendeeFilter,
  useGetEventQuery,
  useGetRsvpReminderReachQuery,
  useListAttendeesInfiniteQuery,
  useRequestRsvpsMutation,
} from '../../api/events';
import type { EventDetail } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { OptedOutNotice } from '../../components/content/OptedOutNotice';
import { PersonList } from '../../components/content/PersonList';
import { ChipRow } from '../../components/inputs/ChipRow';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { MenuButton } from '../../components/overlays/ActionSheet';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { useExport } from '../../hooks/useExport';
import { RSVP_CHOICES } from './rsvpChoices';

function ExportMenu({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const exportCsv = useExport(`/events/${event.id}/attendees.csv`, event.title, 'csv');
  return (
    <MenuButton
      isBusy={exportCsv.isBusy}
      actions={[{ icon: 'tray-arrow-down', label: t('attendees.export'), onPress: exportCsv.run }]}
    />
  );
}

function ReachNotice({ eventId }: { eventId: string }) {
  return <OptedOutNotice reach={useGetRsvpReminderReachQuery(eventId).currentData} />;
}

function ReminderButton({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const [requestRsvps] = useRequestRsvpsMutation();
  const remind = useAction(() => requestRsvps(event.id).unwrap());
  // The organizer who sends the reminder does not get it.
  const count = (event.unansweredCount ?? 0) - (event.myAnswer ? 0 : 1);

  if (count <= 0 || !event.canManage || event.status === 'cancelled') return null;
  return (
    <>
      <Button
        isCompact
        variant="tonal"
        icon="bell-ring-outline"
        label={event.canRemind ? t('announcements.remind', { count }) : t('announcements.reminded')}
        isDisabled={!event.canRemind}
        isBusy={remind.isBusy}
        onPress={remind.run}
      />
      {!event.canRemind && <ReachNotice eventId={event.id} />}
    </>
  );
}

function listFilters(event: EventDetail | undefined): AttendeeFilter[] {
  const filters: AttendeeFilter[] = RSVP_CHOICES.map(({ answer }) => answer);
  if (event?.capacity) filters.push('waitlisted');
  if (event && event.unansweredCount !== null) filters.push('unanswered');
  return filters;
}

export function AttendeesScreen({ route }: ScreenProps<'Attendees'>) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<AttendeeFilter>('going');
  const event = useGetEventQuery(route.params.eventId).currentData;
  const query = useListAttendeesInfiniteQuery({ id: route.params.eventId, answer });
  const choices = listFilters(event).map((value) => ({
    value,
    label: t(`events.answers.${value}`),
  }));

  return (
    <Screen
      header={
        <Header title={t('events.attendees')}>
          {event?.canExportAttendees && <ExportMenu event={event} />}
        </Header>
      }
    >
      <ChipRow choices={choices} value={answer} onChange={setAnswer} />
      <PersonList
        query={query}
        header={event && answer === 'unanswered' && <ReminderButton event={event} />}
      />
    </Screen>
  );
}
