import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetDashboardQuery } from '../../api/dashboard';
import type { Dashboard } from '../../api/schema';
import { Touchable } from '../../components/buttons/Touchable';
import { CommunityRow } from '../../components/content/CommunityRow';
import { RosterMatchPrompt } from '../../components/content/RosterMatchCard';
import { Avatar } from '../../components/graphics/Avatar';
import { RowGroup } from '../../components/layout/Card';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { isEmptinessConfirmed, QueryFallback } from '../../components/states/QueryFallback';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunity } from '../../hooks/useCommunities';
import { CommunitySwitcher } from './CommunitySwitcher';
import { DashboardEmptyState } from './DashboardEmptyState';
import { DashboardSections } from './DashboardSections';
import { SetupChecklists } from './SetupChecklists';
import { useCurrentItems } from './useCurrentItems';
import { useValueWhileFocused } from './useValueWhileFocused';

function hasItems(dashboard: Dashboard): boolean {
  const { meetings = [], reviews, announcements, polls, events, files, threads } = dashboard;
  return [meetings, reviews, announcements, polls, events, files, threads].some(
    (items) => items.length > 0,
  );
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile } = useSession();
  const [selectedId, setSelectedId] = useState<string>();
  const community = useCommunity(selectedId);
  const query = useGetDashboardQuery({ communityId: community?.id });
  const dashboard = useValueWhileFocused(query.currentData);
  const currentItems = useCurrentItems(dashboard);

  function renderContent() {
    if (dashboard && hasItems({ ...dashboard, ...currentItems })) {
      return <DashboardSections dashboard={dashboard} />;
    }
    if (!isEmptinessConfirmed(query)) return <QueryFallback query={query} skeleton="cards" />;
    return <DashboardEmptyState selectedCommunity={community} />;
  }

  const header = (
    <TabHeader>
      <CommunitySwitcher community={community} onChange={setSelectedId} />
      <Touchable
        aria-label={t('profile.title')}
        hitSlop={5}
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      >
        <Avatar user={profile} size={38} />
      </Touchable>
    </TabHeader>
  );

  return (
    <Screen hasTabBar header={header}>
      <ScrollBody onRefresh={query.refetch}>
        {community && (
          <RowGroup>
            <CommunityRow community={community} />
          </RowGroup>
        )}
        <RosterMatchPrompt communityId={community?.rootId} />
        {renderContent()}
        {dashboard && <SetupChecklists rootId={community?.rootId} />}
      </ScrollBody>
    </Screen>
  );
}
