import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListAnnouncementsInfiniteQuery } from '../../api/announcements';
import { useListPinsQuery } from '../../api/identity';
import { flattenPages } from '../../api/paging';
import type { AnnouncementSummary } from '../../api/schema';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { Badge } from '../../components/graphics/Badge';
import { ProgressBar } from '../../components/graphics/ProgressBar';
import { Thumbnail } from '../../components/images/Thumbnail';
import { Card } from '../../components/layout/Card';
import { SpreadRow } from '../../components/layout/Flex';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import { FEATURE_ICONS } from '../../constants/icons';
import type { CommunityTabProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatAge } from '../../i18n/formatDates';
import { formatUserName } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { getShare } from '../../utils/numbers';
import { DeletedAnnouncementsLink } from './DeletedAnnouncementsLink';
import { PinnedItems } from './PinnedItems';

function StatusBadge({ announcement }: { announcement: AnnouncementSummary }) {
  const { t } = useTranslation();
  if (announcement.status === 'hidden') {
    return <Badge tone="red" icon="eye-off-outline" label={t('moderation.hidden')} />;
  }
  if (!announcement.requiresAck) {
    return (
      <Badge
        tone={announcement.isSeen ? 'neutral' : 'blue'}
        icon="information-outline"
        label={t('announcements.informational')}
      />
    );
  }
  if (announcement.acknowledgedAt) {
    return <Badge tone="green" icon="check" label={t('announcements.confirmed')} />;
  }
  return <Badge {...FEATURE_ICONS.announcements} label={t('announcements.pleaseConfirm')} />;
}

function AnnouncementCard({ announcement }: { announcement: AnnouncementSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { progress } = announcement;
  const [firstImage] = announcement.images;
  return (
    <Card
      gap={8}
      onPress={() => navigation.navigate('Announcement', { announcementId: announcement.id })}
    >
      <SpreadRow>
        <StatusBadge announcement={announcement} />
        <Caption>{formatAge(announcement.publishedAt)}</Caption>
      </SpreadRow>
      <UserText variant="title">{announcement.title}</UserText>
      <UserText color="neutral" numberOfLines={2}>
        {announcement.excerpt}
      </UserText>
      {firstImage && <Thumbnail image={firstImage} style={styles.image} />}
      {progress && (
        <ProgressBar
          color="green"
          share={getShare(progress.acknowledgedCount, progress.recipientCount)}
        />
      )}
      <Caption>
        {joinDetails(
          formatUserName(announcement.author),
          progress && t('announcements.progress', progress),
        )}
      </Caption>
    </Card>
  );
}

export function AnnouncementListScreen({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListAnnouncementsInfiniteQuery(community.id);
  const { currentData: pins = [] } = useListPinsQuery(community.id);
  const emptyMessage = community.canPublish
    ? t('announcements.emptyOrganizer')
    : t('announcements.emptyMember');

  return (
    <>
      <PagedList
        layout="cards"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={(announcement) => announcement.id}
        renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
        header={pins.length > 0 && <PinnedItems pins={pins} />}
        footer={<DeletedAnnouncementsLink communityId={community.id} />}
        empty={
          <EmptyState
            {...FEATURE_ICONS.announcements}
            title={t('announcements.emptyTitle')}
            message={emptyMessage}
          />
        }
      />
      {community.canPublish && (
        <FloatingButton
          label={t('announcements.new')}
          onPress={() => navigation.navigate('AnnouncementEditor', { communityId: community.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 5 / 2 },
});
