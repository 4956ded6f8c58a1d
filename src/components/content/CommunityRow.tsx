import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CommunityResponse } from '../../api/schema';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatCommunityName } from '../../hooks/useCommunities';
import { useCommunityCover } from '../../hooks/useCovers';
import { joinDetails } from '../../i18n/joinDetails';
import { CoverThumbnail } from '../covers/CoverImage';
import { IconTile } from '../graphics/Tile';
import { ListRow } from '../layout/ListRow';

type CommunityRowProps = { community: CommunityResponse; isIndented?: boolean };

export function CommunityRow({ community, isIndented }: CommunityRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatName = useFormatCommunityName();
  const cover = useCommunityCover(community);
  const { id, memberCount, role, parentId, isArchived } = community;
  // A removed member cannot rejoin an open sub-community.
  const isOpen = community.isOpen && community.canJoin;
  const accessLabel = isOpen ? t('communities.open') : t('communities.closed');
  const accessIcon = role || isOpen ? 'account-multiple-outline' : 'lock-outline';
  return (
    <View style={isIndented && styles.indented}>
      <ListRow
        leading={
          parentId ? (
            <IconTile
              icon={isArchived ? 'archive-outline' : accessIcon}
              tone={role && !isArchived ? 'primary' : 'neutral'}
            />
          ) : (
            <CoverThumbnail cover={cover} />
          )
        }
        title={formatName(community)}
        subtitle={joinDetails(
          memberCount !== null && t('members.count', { count: memberCount }),
          role ? t(`roles.${role}`) : accessLabel,
        )}
        onPress={() => navigation.navigate('Community', { communityId: id }, { pop: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indented: { paddingStart: 24 },
});
