import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  AnnouncementSummary,
  EventSummary,
  FileMetadata,
  PollSummary,
  ThreadSummary,
} from '../../api/schema';
import { ButtonFace } from '../../components/buttons/Button';
import { EventRow } from '../../components/content/EventRow';
import { Badge } from '../../components/graphics/Badge';
import { IconTile } from '../../components/graphics/Tile';
import { Card } from '../../components/layout/Card';
import { SpreadRow } from '../../components/layout/Flex';
import { ListRow } from '../../components/layout/ListRow';
import { Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import { FEATURE_ICONS, type TonedIcon } from '../../constants/icons';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunityLabel } from '../../hooks/useCommunities';
import { formatAge, formatTimeLeft } from '../../i18n/formatDates';
import { formatThreadTitle } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { isWithinNextDay } from '../../utils/dates';
import { POLL_KINDS } from '../Polls/kinds';

type DashboardRowProps = TonedIcon &
  Pick<ComponentProps<typeof ListRow>, 'title' | 'badge' | 'onPress'> & {
    communityId: string;
    detail?: string;
  };

export function DashboardRow({ icon, tone, communityId, detail, ...rowProps }: DashboardRowProps) {
  const communityLabel = useCommunityLabel(communityId);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      subtitle={joinDetails(communityLabel, detail)}
      {...rowProps}
    />
  );
}

export function PinnedAnnouncementCard({ announcement }: { announcement: AnnouncementSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const communityLabel = useCommunityLabel(announcement.communityId);
  return (
    <Card
      gap={8}
      onPress={() => navigation.navigate('Announcement', { announcementId: announcement.id })}
    >
      <SpreadRow>
        <Badge {...FEATURE_ICONS.announcements} label={t('announcements.pleaseConfirm')} />
        <Caption>{joinDetails(communityLabel, formatAge(announcement.publishedAt))}</Caption>
      </SpreadRow>
      <UserText variant="title">{announcement.title}</UserText>
      <UserText color="neutral" numberOfLines={2}>
        {announcement.excerpt}
      </UserText>
      <ButtonFace isCompact variant="tonal" label={t('announcements.readAndConfirm')} />
    </Card>
  );
}

export function NewAnnouncementRow({ announcement }: { announcement: AnnouncementSummary }) {
  const navigation = useAppNavigation();
  return (
    <DashboardRow
      {...FEATURE_ICONS.announcements}
      communityId={announcement.communityId}
      title={announcement.title}
      detail={formatAge(announcement.publishedAt)}
      onPress={() => navigation.navigate('Announcement', { announcementId: announcement.id })}
    />
  );
}

export function PendingPollRow({ poll }: { poll: PollSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <DashboardRow
      icon={POLL_KINDS[poll.kind].icon}
      tone="primary"
      communityId={poll.communityId}
      title={poll.question}
      detail={t(`pollKinds.${poll.kind}.name`)}
      badge={
        isWithinNextDay(poll.closesAt) && <Badge tone="red" label={formatTimeLeft(poll.closesAt)} />
      }
      onPress={() => navigation.navigate('Poll', { pollId: poll.id })}
    />
  );
}

export function UpcomingEventRow({ event }: { event: EventSummary }) {
  return <EventRow event={event} communityName={useCommunityLabel(event.communityId)} />;
}

export function NewFileRow({ file }: { file: FileMetadata }) {
  const navigation = useAppNavigation();
  return (
    <DashboardRow
      {...FEATURE_ICONS.files}
      communityId={file.communityId}
      title={file.name}
      detail={formatAge(file.createdAt)}
      onPress={() => navigation.navigate('File', { fileId: file.id })}
    />
  );
}

export function NewRepliesRow({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <DashboardRow
      {...FEATURE_ICONS.discussions}
      communityId={thread.communityId}
      title={formatThreadTitle(thread.title)}
      detail={t('discussions.newCount', { count: thread.unreadCount })}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    />
  );
}
