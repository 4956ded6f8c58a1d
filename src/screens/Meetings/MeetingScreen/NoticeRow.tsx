import { useTranslation } from 'react-i18next';
import type { MeetingDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { FEATURE_ICONS } from '../../../constants/icons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { isCheckInTime } from '../agenda';
import { useSendNotice } from './useSendNotice';

export function NoticeRow({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sendNotice = useSendNotice(meeting);
  const { noticeId } = meeting;

  if (meeting.status !== 'planned') return null;
  if (noticeId) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile {...FEATURE_ICONS.announcements} />}
          title={t('meetings.notice')}
          onPress={() => navigation.navigate('Announcement', { announcementId: noticeId })}
        />
      </RowGroup>
    );
  }
  if (!meeting.canManage || meeting.items.length === 0) return null;
  return (
    <Button
      variant={isCheckInTime(meeting) ? 'tonal' : 'filled'}
      icon="bullhorn-outline"
      label={t('meetings.sendNotice')}
      isBusy={sendNotice.isBusy}
      onPress={sendNotice.run}
    />
  );
}
