import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { flattenPages } from '../../../api/paging';
import { useGetRosterSummaryQuery, useListRosterEntriesInfiniteQuery } from '../../../api/roster';
import type { RosterFilter, RosterSummary } from '../../../api/schema';
import { ChipRow } from '../../../components/inputs/ChipRow';
import { SearchField } from '../../../components/inputs/SearchField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { EmptyState, NoMatchesState } from '../../../components/states/EmptyState';
import { PagedList } from '../../../components/states/PagedList';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { CountTiles } from '../CountTiles';
import { EntryRow } from './EntryRow';
import { InvitationButton } from './InvitationButton';
import { RosterFooter } from './RosterFooter';
import { RosterMenu } from './RosterMenu';

const FILTERS: RosterFilter[] = ['all', 'not_in_app', 'no_household'];

function SummaryTiles({ entryCount, householdCount, notInAppCount }: RosterSummary) {
  const { t } = useTranslation();
  return (
    <CountTiles
      tiles={[
        { count: entryCount, label: t('roster.people', { count: entryCount }), tone: 'primary' },
        {
          count: householdCount,
          label: t('roster.households', { count: householdCount }),
          tone: 'green',
        },
        { count: notInAppCount, label: t('roster.notInApp'), tone: 'amber' },
      ]}
    />
  );
}

function useEntrySearch(communityId: string) {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<RosterFilter>('all');
  const query = useListRosterEntriesInfiniteQuery({ communityId, query: searchText, filter });
  return { query, filter, setFilter, setSearchText };
}

type EntryListProps = {
  communityId: string;
  search: ReturnType<typeof useEntrySearch>;
  summary: RosterSummary;
  refetchSummary(): unknown;
};

function EntryList({ communityId, search, summary, refetchSummary }: EntryListProps) {
  const { t } = useTranslation();
  const { query, filter, setFilter, setSearchText } = search;
  const entries = flattenPages(query.currentData);
  const filterChoices = FILTERS.map((value) => ({ value, label: t(`roster.filters.${value}`) }));

  return (
    <PagedList
      layout="plain"
      query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchSummary()]) }}
      items={entries}
      getKey={(entry) => entry.id}
      renderItem={(entry, index) => (
        <EntryRow
          entry={entry}
          isFirstOfHousehold={entries[index - 1]?.householdId !== entry.householdId}
          isLastOfHousehold={entries[index + 1]?.householdId !== entry.householdId}
        />
      )}
      empty={<NoMatchesState />}
      header={
        <>
          <SummaryTiles {...summary} />
          <InvitationButton communityId={communityId} invitableCount={summary.invitableCount} />
          <SearchField label={t('roster.search')} onSearch={setSearchText} />
          <View style={styles.filters}>
            <ChipRow choices={filterChoices} value={filter} onChange={setFilter} />
          </View>
        </>
      }
    />
  );
}

export function RosterScreen({ route }: ScreenProps<'Roster'>) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const query = useGetRosterSummaryQuery(communityId);
  // Starts here, so that the first page does not wait for the summary.
  const search = useEntrySearch(communityId);
  const summary = query.currentData;
  if (!summary) return <FallbackScreen title={t('roster.title')} query={query} skeleton="rows" />;

  const isEmpty = summary.entryCount === 0;
  return (
    <Screen
      header={
        <Header title={t('roster.title')}>
          {!isEmpty && <RosterMenu communityId={communityId} />}
        </Header>
      }
      footer={<RosterFooter communityId={communityId} />}
    >
      {isEmpty ? (
        <ScrollBody onRefresh={query.refetch}>
          <EmptyState
            icon="clipboard-list-outline"
            tone="primary"
            title={t('roster.emptyTitle')}
            message={t('roster.emptyMessage')}
          />
        </ScrollBody>
      ) : (
        <EntryList
          communityId={communityId}
          search={search}
          summary={summary}
          refetchSummary={query.refetch}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -SCREEN_MARGIN, marginTop: -4, marginBottom: -8 },
});
