import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../../../components/buttons/IconButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { CoverHeader } from '../../../components/covers/CoverHeader';
import { Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import type { CommunityTabProps } from '../../../constants/routes';
import { useAnimatedFlag } from '../../../hooks/useAnimatedFlag';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatCommunityName } from '../../../hooks/useCommunities';
import { useCommunityCover } from '../../../hooks/useCovers';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { CommunityMenu } from './CommunityMenu';

/** Two lines of the name and one of details, at the default font scale. */
const MAX_TITLE_HEIGHT = 92;

function CommunityTitle({ community, isOnCover }: CommunityTabProps & { isOnCover?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatName = useFormatCommunityName();
  const { id, memberCount } = community;
  return (
    <Touchable
      style={!isOnCover && styles.expandedTitle}
      hitSlop={4}
      onPress={() => navigation.navigate('CommunityAbout', { communityId: id })}
    >
      <AppText
        role="heading"
        variant={isOnCover ? 'title' : 'headline'}
        color={isOnCover ? 'onBrand' : 'text'}
        numberOfLines={isOnCover ? 1 : 2}
      >
        {formatName(community)}
      </AppText>
      <Row gap={10}>
        {memberCount !== null && (
          <Caption color={isOnCover ? 'onBrandSecondary' : 'neutral'} numberOfLines={1}>
            {t('members.count', { count: memberCount })}
          </Caption>
        )}
        {!isOnCover && (
          <AppText variant="captionStrong" color="primary" numberOfLines={1}>
            {t('communityAbout.title')}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

export function CommunityHeader({
  community,
  isExpanded,
}: CommunityTabProps & { isExpanded: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const cover = useCommunityCover(community);
  const expansion = useAnimatedFlag(isExpanded);
  const titleStyle = useAnimatedStyle(() => ({
    maxHeight: MAX_TITLE_HEIGHT * fontScale * expansion.value,
    opacity: expansion.value,
  }));

  return (
    <>
      <CoverHeader
        cover={cover}
        isExpanded={isExpanded}
        collapsedTitle={<CommunityTitle isOnCover community={community} />}
      >
        {community.role !== null && (
          <IconButton
            icon="magnify"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search', { communityId: community.id })}
          />
        )}
        <CommunityMenu community={community} />
      </CoverHeader>
      <Animated.View aria-hidden={!isExpanded} style={[styles.collapsible, titleStyle]}>
        <CommunityTitle community={community} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  collapsible: { overflow: 'hidden' },
  expandedTitle: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
});
