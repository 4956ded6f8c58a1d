import { useTranslation } from 'react-i18next';
import { useListCommunitiesQuery } from '../../api/communities';
import { useListOwnJoinRequestsQuery } from '../../api/memberships';
import { Button } from '../../components/buttons/Button';
import { CommunityRow } from '../../components/content/CommunityRow';
import { NoCommunityState } from '../../components/content/NoCommunityState';
import { PendingRequestList } from '../../components/content/PendingRequestList';
import { RowGroup } from '../../components/layout/Card';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunityTree, useRootCommunities } from '../../hooks/useCommunities';

function JoinedTree({ rootId }: { rootId: string }) {
  const joinedCommunities = useCommunityTree(rootId).filter(
    ({ role, isArchived }) => role !== null && !isArchived,
  );
  return (
    <RowGroup>
      {joinedCommunities.map((community) => (
        <CommunityRow
          key={community.id}
          community={community}
          isIndented={community.parentId !== null}
        />
      ))}
    </RowGroup>
  );
}

export function CommunityListScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListCommunitiesQuery();
  const requestsQuery = useListOwnJoinRequestsQuery();
  const roots = useRootCommunities();

  function renderContent() {
    if (!query.currentData) return <QueryFallback query={query} skeleton="rows" />;
    if (roots.length === 0) return <NoCommunityState />;
    return (
      <>
        {roots.map(({ id }) => (
          <JoinedTree key={id} rootId={id} />
        ))}
        <PendingRequestList />
        <Button
          variant="tonal"
          icon="plus"
          label={t('communities.joinOrCreate')}
          onPress={() => navigation.navigate('JoinOrCreate')}
        />
      </>
    );
  }

  return (
    <Screen hasTabBar header={<TabHeader title={t('tabs.communities')} />}>
      <ScrollBody onRefresh={() => Promise.all([query.refetch(), requestsQuery.refetch()])}>
        {renderContent()}
      </ScrollBody>
    </Screen>
  );
}
