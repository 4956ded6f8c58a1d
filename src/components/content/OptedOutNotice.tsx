import { useTranslation } from 'react-i18next';
import type { ReminderReach } from '../../api/schema';
import { Notice } from '../states/Notice';

export function OptedOutNotice({ reach }: { reach: ReminderReach | undefined }) {
  const { t } = useTranslation();
  if (!reach?.optedOutCount) return null;
  return (
    <Notice
      icon="bell-off-outline"
      tone="amber"
      message={t('announcements.optedOutCount', { count: reach.optedOutCount })}
    />
  );
}
