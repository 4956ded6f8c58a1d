import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearchCommunityInfiniteQuery } from '../../api/communities';
import { flattenPages } from '../../api/paging';
import type { SearchResult, SearchResultType } from '../../api/schema';
import { IconTile } from '../../components/graphics/Tile';
import { SearchField } from '../../components/inputs/SearchField';
import { Column } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState, NoMatchesState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { FEATURE_ICONS, type TonedIcon } from '../../constants/icons';
import type { ScreenProps } from '../../constants/routes';
import { useCommunity } from '../../hooks/useCommunities';
import { useOpenContent } from '../../hooks/useOpenContent';
import { formatAge } from '../../i18n/formatDates';
import { formatThreadTitle } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { GAP } from '../../theme/metrics';

const RESULT_ICONS: Record<SearchResultType, TonedIcon> = {
  announcement: FEATURE_ICONS.announcements,
  poll: FEATURE_ICONS.polls,
  thread: FEATURE_ICONS.discussions,
  event: FEATURE_ICONS.events,
  file: FEATURE_ICONS.files,
};

function SearchResultRow({ result }: { result: SearchResult }) {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  const { type, id, title, communityId, createdAt } = result;
  const community = useCommunity(communityId);
  return (
    <ListRow
      leading={<IconTile {...RESULT_ICONS[type]} />}
      title={formatThreadTitle(title)}
      subtitle={joinDetails(t(`contentTypes.${type}`), community?.name, formatAge(createdAt))}
      onPress={() => openContent(type, id)}
    />
  );
}

function SearchResults(filter: { communityId: string; query: string }) {
  const query = useSearchCommunityInfiniteQuery(filter);
  return (
    <PagedList
      layout="rows"
      query={query}
      items={flattenPages(query.currentData)}
      getKey={(result) => `${result.type}:${result.id}`}
      renderItem={(result) => <SearchResultRow result={result} />}
      empty={<NoMatchesState />}
    />
  );
}

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const header = (
    <Header>
      <Column fill style={styles.field}>
        <SearchField autoFocus label={t('search.title')} onSearch={setSearchText} />
      </Column>
    </Header>
  );

  return (
    <Screen header={header}>
      {searchText ? (
        <SearchResults communityId={route.params.communityId} query={searchText} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="magnify"
            tone="primary"
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingEnd: GAP, paddingVertical: 6 },
});
