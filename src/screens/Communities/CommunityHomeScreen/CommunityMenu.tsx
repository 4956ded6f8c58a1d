import { useTranslation } from 'react-i18next';
import { useGetQueueCountsQuery } from '../../../api/moderation';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import type { CommunityTabProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLeaveCommunity } from './useLeaveCommunity';
import { useSubCommunityActions } from './useSubCommunityActions';

export function CommunityMenu({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const leave = useLeaveCommunity(community);
  const subCommunity = useSubCommunityActions(community);
  const { currentData: counts } = useGetQueueCountsQuery(community.id, {
    skip: !community.canModerate,
  });
  const params = { communityId: community.id };
  const managesRoot = community.canManage && community.parentId === null;
  const isMember = community.role !== null;

  return (
    <MenuButton
      isBusy={leave.isBusy || subCommunity.isBusy}
      actions={[
        managesRoot && {
          icon: 'account-plus-outline',
          label: t('invites.title'),
          onPress: () => navigation.navigate('Invite', params),
        },
        managesRoot && {
          icon: 'account-clock-outline',
          label: t('joinRequests.title'),
          onPress: () => navigation.navigate('JoinRequests', params),
        },
        managesRoot && {
          icon: 'clipboard-list-outline',
          label: t('roster.title'),
          onPress: () => navigation.navigate('Roster', params),
        },
        community.canModerate &&
          !isMember && {
            icon: 'account-multiple-outline',
            label: t('tabs.members'),
            onPress: () => navigation.navigate('MemberDirectory', params),
          },
        {
          icon: 'file-tree-outline',
          label: t('communities.subCommunities'),
          onPress: () => navigation.navigate('SubCommunities', params),
        },
        community.canModerate && {
          icon: 'shield-outline',
          label: t('moderation.title'),
          count: counts && counts.reportCount + counts.appealCount,
          onPress: () => navigation.navigate('Moderation', params),
        },
        community.canManage &&
          !community.isArchived && {
            icon: 'image-outline',
            label: t('covers.change'),
            onPress: () => navigation.navigate('CoverEditor', params),
          },
        community.canManage && {
          icon: 'cog-outline',
          label: t('communities.settings'),
          onPress: () => navigation.navigate('CommunitySettings', params),
        },
        ...subCommunity.actions,
        isMember && {
          icon: 'logout',
          label: t('communities.leave'),
          isDestructive: true,
          onPress: leave.run,
        },
      ]}
    />
  );
}
