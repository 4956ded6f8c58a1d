import { useTranslation } from 'react-i18next';
import type { Mute } from '../../api/schema';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatDateTime } from '../../i18n/formatDates';
import { Notice } from '../states/Notice';

export function MuteNotice({ mute }: { mute: Mute }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice
      icon="volume-off"
      tone="amber"
      message={t('discussions.mutedUntil', { date: formatDateTime(mute.until) })}
      actionLabel={t('appeals.seeDecision')}
      onAction={() => navigation.navigate('Decisions', { refId: mute.actionId })}
    />
  );
}
