import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListRecipientsInfiniteQuery } from '../../../api/announcements';
import { flattenPages } from '../../../api/paging';
import type { AcknowledgementProgress, AnnouncementDetail, Recipient } from '../../../api/schema';
import { TextLink } from '../../../components/buttons/TextLink';
import { Byline } from '../../../components/content/PersonRow';
import { ProgressBar } from '../../../components/graphics/ProgressBar';
import { FieldError } from '../../../components/inputs/FieldFrame';
import { Card } from '../../../components/layout/Card';
import { SpreadRow } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommunityNames } from '../../../hooks/useCommunities';
import { formatPercent } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { describeError } from '../../../utils/errors';
import { getShare } from '../../../utils/numbers';
import { RecipientFilter } from '../RecipientFilter';
import { ReminderButton } from './ReminderButton';

const PREVIEW_COUNT = 3;

type AcknowledgementCardProps = {
  announcement: AnnouncementDetail;
  progress: AcknowledgementProgress;
};

function RecipientByline({ recipient }: { recipient: Recipient }) {
  const communityNames = useCommunityNames(recipient.subCommunityIds);
  return <Byline user={recipient} detail={joinDetails(...communityNames)} />;
}

export function AcknowledgementCard({ announcement, progress }: AcknowledgementCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pendingCount = progress.recipientCount - progress.acknowledgedCount;
  const [acknowledged, setAcknowledged] = useState(pendingCount === 0);
  const query = useListRecipientsInfiniteQuery({ id: announcement.id, acknowledged });
  const recipients = flattenPages(query.currentData);
  const totalCount = acknowledged ? progress.acknowledgedCount : pendingCount;
  const isListComplete = query.isSuccess && !query.isFetching && !query.hasNextPage;
  const outdatedCount = announcement.outdatedAcknowledgementCount ?? 0;
  const share = getShare(progress.acknowledgedCount, progress.recipientCount);

  return (
    <Card>
      <SpreadRow>
        <AppText variant="title">{t('announcements.progress', progress)}</AppText>
        <Caption>{formatPercent(share)}</Caption>
      </SpreadRow>
      <ProgressBar color="green" share={share} />
      {outdatedCount > 0 && (
        <Caption>{t('announcements.outdatedCount', { count: outdatedCount })}</Caption>
      )}
      <RecipientFilter progress={progress} acknowledged={acknowledged} onChange={setAcknowledged} />
      {query.error && !query.currentData && <FieldError message={describeError(query.error)} />}
      {recipients.slice(0, PREVIEW_COUNT).map((recipient) => (
        <RecipientByline key={recipient.id} recipient={recipient} />
      ))}
      {recipients.length > PREVIEW_COUNT && (
        <TextLink
          label={t('common.seeAll')}
          onPress={() =>
            navigation.navigate('Recipients', { announcementId: announcement.id, acknowledged })
          }
        />
      )}
      {isListComplete && recipients.length < totalCount && (
        <Caption>{t('announcements.formerRecipients')}</Caption>
      )}
      {pendingCount > 0 && announcement.canManage && announcement.status === 'published' && (
        <ReminderButton announcement={announcement} />
      )}
    </Card>
  );
}
