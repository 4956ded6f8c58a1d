import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListCommunitiesQuery } from '../../api/communities';
import { useListOverviewsQuery } from '../../api/identity';
import { useListOwnJoinRequestsQuery } from '../../api/memberships';
import { IconButton } from '../../components/buttons/IconButton';
import { NoCommunityState } from '../../components/content/NoCommunityState';
import { PendingRequestList } from '../../components/content/PendingRequestList';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRootCommunities } from '../../hooks/useCommunities';
import { CommunityCard } from './CommunityCard';

export function CommunityListScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListCommunitiesQuery();
  const requestsQuery = useListOwnJoinRequestsQuery();
  // Any activity invalidates the overviews, so they are loaded only while they can be seen.
  const overviewsQuery = useListOverviewsQuery(undefined, { skip: !useIsFocused() });
  const roots = useRootCommunities();

  function renderContent() {
    if (!query.currentData) return <QueryFallback query={query} skeleton="rows" />;
    if (roots.length === 0) return <NoCommunityState />;
    return (
      <>
        {roots.map((root) => (
          <CommunityCard
            key={root.id}
            community={root}
            overview={overviewsQuery.data?.find(({ communityId }) => communityId === root.id)}
          />
        ))}
        <PendingRequestList />
      </>
    );
  }

  const header = (
    <TabHeader title={t('tabs.communities')}>
      {roots.length > 0 && (
        <IconButton
          icon="plus"
          color="primary"
          background="primaryContainer"
          label={t('communities.joinOrCreate')}
          onPress={() => navigation.navigate('JoinOrCreate')}
        />
      )}
    </TabHeader>
  );

  return (
    <Screen hasTabBar header={header}>
      <ScrollBody
        onRefresh={() =>
          Promise.all([query.refetch(), requestsQuery.refetch(), overviewsQuery.refetch()])
        }
      >
        {renderContent()}
      </ScrollBody>
    </Screen>
  );
}
