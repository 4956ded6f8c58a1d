import { useTranslation } from 'react-i18next';
import { useListCommunitiesQuery } from '../../api/communities';
import type { CommunityResponse } from '../../api/schema';
import { Button } from '../../components/buttons/Button';
import { CommunityRow } from '../../components/content/CommunityRow';
import { NoCommunityState } from '../../components/content/NoCommunityState';
import { RowGroup } from '../../components/layout/Card';
import { SpreadRow } from '../../components/layout/Flex';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { AppText } from '../../components/text/AppText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRootCommunities } from '../../hooks/useCommunities';
import { useOpenChecklist } from './useOpenChecklist';

export function DashboardEmptyState({
  selectedCommunity,
}: {
  selectedCommunity?: CommunityResponse;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListCommunitiesQuery(undefined, { refetchOnMountOrArgChange: false });
  const communities = useRootCommunities();
  const managedCommunity = (selectedCommunity ? [selectedCommunity] : communities).find(
    ({ canManage }) => canManage,
  );
  const checklist = useOpenChecklist(managedCommunity);

  if (!query.currentData || (communities.length === 0 && query.isFetching)) {
    return <QueryFallback query={query} skeleton="cards" />;
  }
  if (communities.length === 0) return <NoCommunityState />;

  const hasOpenInviteStep = checklist?.hasMembers === false;
  const inviteButton = managedCommunity && !hasOpenInviteStep && (
    <Button
      variant="tonal"
      icon="account-plus-outline"
      label={t('invites.title')}
      onPress={() => navigation.navigate('Invite', { communityId: managedCommunity.id })}
    />
  );
  return (
    <>
      {!selectedCommunity && (
        <RowGroup>
          {communities.map((community) => (
            <CommunityRow key={community.id} community={community} />
          ))}
        </RowGroup>
      )}
      {/* The illustration would push the checklist, which follows, off the screen. */}
      {checklist ? (
        <SpreadRow>
          <AppText variant="headline">{t('dashboard.emptyTitle')}</AppText>
          {inviteButton}
        </SpreadRow>
      ) : (
        <EmptyState
          icon="check-bold"
          tone="green"
          title={t('dashboard.emptyTitle')}
          message={t('dashboard.emptyMessage')}
        >
          {inviteButton}
        </EmptyState>
      )}
    </>
  );
}
