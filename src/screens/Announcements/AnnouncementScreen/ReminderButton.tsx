import { useTranslation } from 'react-i18next';
import {
  useGetReminderReachQuery,
  useListRecipientsInfiniteQuery,
  useSendReminderMutation,
} from '../../../api/announcements';
import { flattenPages } from '../../../api/paging';
import type { AnnouncementDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { OptedOutNotice } from '../../../components/content/OptedOutNotice';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';

function ReachNotice({ announcementId }: { announcementId: string }) {
  return <OptedOutNotice reach={useGetReminderReachQuery(announcementId).currentData} />;
}

/** A reminder reaches only other current members, whom `progress` does not count separately. */
export function ReminderButton({ announcement }: { announcement: AnnouncementDetail }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const query = useListRecipientsInfiniteQuery({ id: announcement.id, acknowledged: false });
  const count = flattenPages(query.currentData).filter(({ id }) => id !== profile?.id).length;
  const [sendReminder] = useSendReminderMutation();
  const remind = useAction(() => sendReminder(announcement.id).unwrap());
  const label = query.hasNextPage
    ? t('announcements.remindAll')
    : t('announcements.remind', { count });

  if (count === 0) return null;
  return (
    <>
      <Button
        isCompact
        variant="tonal"
        icon="bell-ring-outline"
        label={announcement.canRemind ? label : t('announcements.reminded')}
        isDisabled={!announcement.canRemind}
        isBusy={remind.isBusy}
        onPress={remind.run}
      />
      {!announcement.canRemind && <ReachNotice announcementId={announcement.id} />}
    </>
  );
}
