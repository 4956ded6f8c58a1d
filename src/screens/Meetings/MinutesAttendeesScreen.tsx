import { useTranslation } from 'react-i18next';
import { useListRecordedAttendeesInfiniteQuery } from '../../api/minutes';
import { flattenPages } from '../../api/paging';
import type { RecordedAttendee } from '../../api/schema';
import { PersonRow } from '../../components/content/PersonRow';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import type { ScreenProps } from '../../constants/routes';
import { i18n } from '../../i18n';
import { formatVoterName } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { convertToUser } from './convertToUser';

function describeRole({ role, holder }: RecordedAttendee): string | undefined {
  if (role === 'non_voter') return i18n.t('attendance.noVote');
  if (!holder) return undefined;
  const key = role === 'represented' ? 'proxies.given' : 'minutes.partlyRepresented';
  return i18n.t(key, { name: formatVoterName(holder) });
}

export function MinutesAttendeesScreen({ route }: ScreenProps<'MinutesAttendees'>) {
  const { t } = useTranslation();
  const query = useListRecordedAttendeesInfiniteQuery(route.params.meetingId);
  return (
    <Screen header={<Header title={t('attendance.title')} />}>
      <PagedList
        layout="rows"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(attendee) => attendee.id}
        renderItem={(attendee) => (
          <PersonRow
            user={convertToUser(attendee.id, attendee)}
            subtitle={joinDetails(attendee.household, describeRole(attendee))}
          />
        )}
        empty={
          <EmptyState
            icon="account-multiple"
            tone="neutral"
            title={t('members.nobodyTitle')}
            message={t('minutes.noAttendees')}
          />
        }
      />
    </Screen>
  );
}
