import { useTranslation } from 'react-i18next';
import { useListCommunitiesQuery } from '../../api/communities';
import { Button } from '../../components/buttons/Button';
import { CommunityLoader } from '../../components/content/CommunityLoader';
import { CommunityRow } from '../../components/content/CommunityRow';
import { RowGroup } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { SectionTitle } from '../../components/text/SectionTitle';
import type { CommunityTabProps, ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunityTree, useDefaultParent } from '../../hooks/useCommunities';

function SubCommunityList({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { refetch } = useListCommunitiesQuery();
  const parent = useDefaultParent(community.id);
  const subCommunities = useCommunityTree(community.id).slice(1);
  const archived = subCommunities.filter(({ isArchived }) => isArchived);
  const active = subCommunities.filter(({ isArchived }) => !isArchived);

  return (
    <Screen
      header={<Header title={t('communities.subCommunities')} />}
      footer={
        parent && (
          <Button
            icon="plus"
            label={t('communities.newSubCommunity')}
            onPress={() => navigation.navigate('SubCommunityEditor', { communityId: parent.id })}
          />
        )
      }
    >
      <ScrollBody onRefresh={refetch}>
        <RowGroup>
          {active.map((subCommunity) => (
            <CommunityRow
              key={subCommunity.id}
              community={subCommunity}
              isIndented={subCommunity.parentId !== subCommunity.rootId}
            />
          ))}
        </RowGroup>
        {archived.length > 0 && <SectionTitle title={t('archive.section')} />}
        <RowGroup>
          {archived.map((subCommunity) => (
            <CommunityRow key={subCommunity.id} community={subCommunity} />
          ))}
        </RowGroup>
        {subCommunities.length === 0 && (
          <EmptyState
            icon="file-tree"
            tone="primary"
            title={t('communities.noSubCommunitiesTitle')}
            message={t('communities.noSubCommunitiesMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function SubCommunitiesScreen({ route }: ScreenProps<'SubCommunities'>) {
  return (
    <CommunityLoader communityId={route.params.communityId}>
      {(community) => <SubCommunityList community={community} />}
    </CommunityLoader>
  );
}
