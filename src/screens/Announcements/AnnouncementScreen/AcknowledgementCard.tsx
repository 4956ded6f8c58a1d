import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListRecipientsInfiniteQuery,
  useSendReminderMutation,
} from '../../../api/announcements';
import { flattenPages } from '../../../api/paging';
import type { AcknowledgementProgress, AnnouncementDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { TextLink } from '../../../components/buttons/TextLink';
import { Avatar } from '../../../components/graphics/Avatar';
import { ProgressBar } from '../../../components/graphics/ProgressBar';
import { FieldError } from '../../../components/inputs/FieldFrame';
import { Card } from '../../../components/layout/Card';
import { Row, SpreadRow } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatUserName } from '../../../i18n/formatNames';
import { formatPercent } from '../../../i18n/formatNumbers';
import { describeError } from '../../../utils/errors';
import { getShare } from '../../../utils/numbers';
import { RecipientFilter } from '../RecipientFilter';

const PREVIEW_COUNT = 3;

type AcknowledgementCardProps = {
  announcement: AnnouncementDetail;
  progress: AcknowledgementProgress;
};

function ReminderButton({
  announcement,
  pendingCount,
}: {
  announcement: AnnouncementDetail;
  pendingCount: number;
}) {
  const { t } = useTranslation();
  const [sendReminder] = useSendReminderMutation();
  const remind = useAction(() => sendReminder(announcement.id).unwrap());
  const label = announcement.canRemind
    ? t('announcements.remind', { count: pendingCount })
    : t('announcements.reminded');
  return (
    <Button
      isCompact
      variant="tonal"
      icon="bell-ring-outline"
      label={label}
      isDisabled={!announcement.canRemind}
      isBusy={remind.isBusy}
      onPress={remind.run}
    />
  );
}

export function AcknowledgementCard({ announcement, progress }: AcknowledgementCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pendingCount = progress.recipientCount - progress.acknowledgedCount;
  const [acknowledged, setAcknowledged] = useState(pendingCount === 0);
  const query = useListRecipientsInfiniteQuery({ id: announcement.id, acknowledged });
  const recipients = flattenPages(query.currentData);
  const share = getShare(progress.acknowledgedCount, progress.recipientCount);

  return (
    <Card>
      <SpreadRow>
        <AppText variant="title">{t('announcements.progress', progress)}</AppText>
        <Caption>{formatPercent(share)}</Caption>
      </SpreadRow>
      <ProgressBar color="green" share={share} />
      <RecipientFilter progress={progress} acknowledged={acknowledged} onChange={setAcknowledged} />
      {query.error && !query.currentData && <FieldError message={describeError(query.error)} />}
      {recipients.slice(0, PREVIEW_COUNT).map((recipient) => (
        <Row key={recipient.id}>
          <Avatar name={recipient.displayName} size={34} />
          <AppText variant="label" fill>
            {formatUserName(recipient)}
          </AppText>
        </Row>
      ))}
      {recipients.length > PREVIEW_COUNT && (
        <TextLink
          label={t('common.seeAll')}
          onPress={() =>
            navigation.navigate('Recipients', { announcementId: announcement.id, acknowledged })
          }
        />
      )}
      {pendingCount > 0 && announcement.status === 'published' && (
        <ReminderButton announcement={announcement} pendingCount={pendingCount} />
      )}
    </Card>
  );
}
