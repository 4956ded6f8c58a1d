import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearchCommunityInfiniteQuery } from '../../api/communities';
import { flattenPages } from '../../api/paging';
import { SearchField } from '../../components/inputs/SearchField';
import { Column } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState, NoMatchesState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import type { ScreenProps } from '../../constants/routes';
import { GAP } from '../../theme/metrics';
import { SearchResultRow } from './SearchResultRow';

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
