import { useTranslation } from 'react-i18next';
import { useListCommunitiesQuery } from '../../api/communities';
import type { CommunityResponse } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { CommunityRow } from '../../components/content/CommunityRow';
import { NoCommunityState } from '../../components/content/NoCommunityState';
import { RowGroup } from '../../components/layout/Card';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRootCommunities } from '../../hooks/useCommunities';

export function DashboardEmptyState({
  selectedCommunity,
}: {
  selectedCommunity?: CommunityResponse;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListCommunitiesQuery();
  const communities = useRootCommunities();
  const managedCommunity = (selectedCommunity ? [selectedCommunity] : communities).find(
    ({ canManage }) => canManage,
  );

  if (!query.currentData || (communities.length === 0 && query.isFetching)) {
    return <QueryFallback query={query} skeleton="cards" />;
  }
  if (communities.length === 0) return <NoCommunityState />;
  return (
    <>
      {!selectedCommunity && (
        <RowGroup>
          {communities.map((community) => (
            <CommunityRow key={community.id} community={community} />
          ))}
        </RowGroup>
      )}
      <EmptyState
        icon="check-bold"
        tone="green"
        title={t('dashboard.emptyTitle')}
        message={t('dashboard.emptyMessage')}
      >
        {managedCommunity && (
          <Button
            variant="tonal"
            icon="account-plus-outline"
            label={t('invites.title')}
            onPress={() => navigation.navigate('Invite', { communityId: managedCommunity.id })}
          />
        )}
      </EmptyState>
    </>
  );
}
