import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAcknowledgeAnnouncementMutation,
  useGetAnnouncementQuery,
  useMarkAnnouncementSeenMutation,
} from '../../../api/announcements';
import type { AnnouncementDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { ArchivedNotice } from '../../../components/content/ArchivedNotice';
import { Attachment } from '../../../components/content/Attachment';
import { DiscussionLink } from '../../../components/content/DiscussionLink';
import { HiddenContentNotice } from '../../../components/content/HiddenContentNotice';
import { Byline } from '../../../components/content/PersonRow';
import { RoleBadge } from '../../../components/graphics/Badge';
import { ImageGrid } from '../../../components/images/ImageGrid';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Notice } from '../../../components/states/Notice';
import { FormattedText } from '../../../components/text/FormattedText';
import { UserText } from '../../../components/text/UserText';
import { TranslationStatus } from '../../../components/translations/TranslationStatus';
import type { ScreenProps } from '../../../constants/routes';
import { useAction } from '../../../hooks/useAction';
import { useCommunityLabel, useIsArchived } from '../../../hooks/useCommunities';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useOriginalToggle } from '../../../hooks/useOriginalToggle';
import { formatAge, formatDateTime } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/joinDetails';
import { playConfirmationHaptic } from '../../../utils/feedback';
import { AcknowledgementCard } from './AcknowledgementCard';
import { AgendaLink } from './AgendaLink';
import { AnnouncementFallback } from './AnnouncementFallback';
import { AnnouncementMenu } from './AnnouncementMenu';

type AcknowledgementFooterProps = { announcement: AnnouncementDetail; isFetching: boolean };

function AcknowledgementFooter({ announcement, isFetching }: AcknowledgementFooterProps) {
  const { t } = useTranslation();
  const isArchived = useIsArchived(announcement.communityId);
  const [acknowledgeAnnouncement, { isSuccess }] = useAcknowledgeAnnouncementMutation();
  const acknowledge = useAction(async () => {
    await acknowledgeAnnouncement({
      id: announcement.id,
      expectedVersion: announcement.version,
    }).unwrap();
    playConfirmationHaptic();
  });

  if (announcement.acknowledgedAt) {
    const date = formatDateTime(announcement.acknowledgedAt);
    return (
      <Notice
        icon="check-circle"
        tone="green"
        message={
          announcement.isAcknowledgementOutdated
            ? t('announcements.confirmedEarlierAt', { date })
            : t('announcements.confirmedAt', { date })
        }
      />
    );
  }
  if (isArchived) return <ArchivedNotice />;
  return (
    <Button
      // The new button ignores a tap that was meant for the previous text.
      key={announcement.version}
      icon="check"
      label={t('announcements.acknowledge')}
      isBusy={acknowledge.isBusy || (isSuccess && isFetching)}
      onPress={acknowledge.run}
    />
  );
}

export function AnnouncementScreen({ route, navigation }: ScreenProps<'Announcement'>) {
  const { t } = useTranslation();
  const { announcementId } = route.params;
  const query = useGetAnnouncementQuery(announcementId);
  const [announcement, originalToggle] = useOriginalToggle(query.currentData);
  const communityLabel = useCommunityLabel(announcement?.communityId);
  const [markSeen] = useMarkAnnouncementSeenMutation();
  const isNarrow = useIsNarrow();
  const isUnseen = announcement?.isSeen === false;
  const title = t('contentTypes.announcement');

  useEffect(() => {
    if (isUnseen) void markSeen(announcementId);
  }, [announcementId, isUnseen, markSeen]);

  if (!announcement) return <AnnouncementFallback announcementId={announcementId} query={query} />;
  return (
    <Screen
      header={
        <Header title={title}>
          <AnnouncementMenu announcement={announcement} />
        </Header>
      }
      footer={
        announcement.requiresAck && (
          <AcknowledgementFooter announcement={announcement} isFetching={query.isFetching} />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        {announcement.status === 'hidden' && (
          <HiddenContentNotice targetId={announcement.id} isOwn={announcement.isOwn} />
        )}
        <UserText variant="headline">{announcement.title}</UserText>
        <Byline
          user={announcement.author}
          detail={joinDetails(
            communityLabel,
            formatAge(announcement.publishedAt),
            announcement.editedAt && t('common.edited'),
          )}
        >
          {!isNarrow && <RoleBadge role={announcement.authorRole} />}
        </Byline>
        <TranslationStatus item={announcement} toggle={originalToggle} />
        <FormattedText format={announcement.textFormat} variant="paragraph" selectable>
          {announcement.body}
        </FormattedText>
        <ImageGrid images={announcement.images} />
        {announcement.attachments.map((file) => (
          <Attachment key={file.id} file={file} />
        ))}
        {announcement.meetingId && <AgendaLink meetingId={announcement.meetingId} />}
        {announcement.hasEarlierVersions && (
          <Notice
            icon="history"
            tone="amber"
            message={t('announcements.changedAfterConfirmation')}
            actionLabel={t('announcements.readVersions')}
            onAction={() => navigation.navigate('AnnouncementVersions', { announcementId })}
          />
        )}
        {announcement.progress && (
          <AcknowledgementCard announcement={announcement} progress={announcement.progress} />
        )}
        <DiscussionLink threadId={announcement.threadId} replyCount={announcement.replyCount} />
      </ScrollBody>
    </Screen>
  );
}
