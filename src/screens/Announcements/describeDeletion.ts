import type { AnnouncementDeletion } from '../../api/schema';
import { i18n } from '../../i18n';
import { formatDateTime } from '../../i18n/formatDates';
import { formatUserName } from '../../i18n/formatNames';

export function describeDeletion({ deletedBy, deletedAt }: AnnouncementDeletion): string {
  return i18n.t('announcements.deletedBy', {
    name: formatUserName(deletedBy),
    date: formatDateTime(deletedAt),
  });
}
