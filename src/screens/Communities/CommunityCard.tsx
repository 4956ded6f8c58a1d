import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CommunityOverview, CommunityResponse } from '../../api/schema';
import { Touchable } from '../../components/buttons/Touchable';
import { CoverImage } from '../../components/covers/CoverImage';
import { AvatarStack } from '../../components/graphics/AvatarStack';
import { Badge } from '../../components/graphics/Badge';
import { LinkChip } from '../../components/inputs/ChipRow';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { AppText, Caption } from '../../components/text/AppText';
import { FEATURE_ICONS } from '../../constants/icons';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunityTree, useFormatCommunityName } from '../../hooks/useCommunities';
import { useCommunityCover } from '../../hooks/useCovers';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOfflineClock } from '../../hooks/useOfflineClock';
import { formatShortDate } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/joinDetails';
import { getLocalEnd } from '../../utils/events';

function OverviewBadges({ overview }: { overview: CommunityOverview }) {
  const { t } = useTranslation();
  const { hasPassedOffline } = useOfflineClock();
  const { unacknowledgedCount, pollCount, reviewCount, nextEvent } = overview;
  const hasEvent = nextEvent !== null && !hasPassedOffline(getLocalEnd(nextEvent));
  if (unacknowledgedCount + pollCount + reviewCount === 0 && !hasEvent) return null;
  return (
    <Row wrap gap={6}>
      {unacknowledgedCount > 0 && (
        <Badge
          {...FEATURE_ICONS.announcements}
          label={t('overviews.unacknowledged', { total: unacknowledgedCount })}
        />
      )}
      {pollCount > 0 && (
        <Badge {...FEATURE_ICONS.polls} label={t('overviews.polls', { total: pollCount })} />
      )}
      {reviewCount > 0 && (
        <Badge
          {...FEATURE_ICONS.moderation}
          label={t('overviews.reviews', { total: reviewCount })}
        />
      )}
      {hasEvent && (
        <Badge
          {...FEATURE_ICONS.events}
          label={joinDetails(
            nextEvent.title,
            formatShortDate(nextEvent.startDate ?? nextEvent.startsAt),
          )}
        />
      )}
    </Row>
  );
}

type CommunityCardProps = { community: CommunityResponse; overview?: CommunityOverview };

/** A root community with what awaits the user there, and their sub-communities. */
export function CommunityCard({ community, overview }: CommunityCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const formatName = useFormatCommunityName();
  const cover = useCommunityCover(community);
  const subCommunities = useCommunityTree(community.id).filter(
    ({ parentId, role, isArchived }) => parentId && role && !isArchived,
  );
  const { memberCount, role } = community;
  const openCommunity = (communityId: string) =>
    navigation.navigate('Community', { communityId }, { pop: true });

  return (
    <Card gap={0} style={styles.card}>
      <Touchable onPress={() => openCommunity(community.id)}>
        <CoverImage cover={cover} />
        <Column gap={10} style={styles.summary}>
          <Row>
            <Column gap={0} fill>
              <AppText variant="title">{formatName(community)}</AppText>
              <Caption>
                {joinDetails(
                  memberCount !== null && t('members.count', { count: memberCount }),
                  role !== null && t(`roles.${role}`),
                )}
              </Caption>
            </Column>
            {overview && !isNarrow && <AvatarStack users={overview.firstStaff} />}
          </Row>
          {overview && <OverviewBadges overview={overview} />}
        </Column>
      </Touchable>
      {subCommunities.length > 0 && (
        <Row wrap gap={8} style={styles.chips}>
          {subCommunities.map((child) => (
            <LinkChip
              key={child.id}
              label={formatName(child)}
              onPress={() => openCommunity(child.id)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { paddingHorizontal: 16, paddingVertical: 14 },
  chips: { paddingHorizontal: 16, paddingBottom: 16 },
});
