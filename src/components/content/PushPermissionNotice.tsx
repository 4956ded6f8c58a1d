import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectPushPermission } from '../../reducers/preferences';
import { Notice } from '../states/Notice';

export function PushPermissionNotice() {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const permission = useAppSelector(selectPushPermission);
  if (permission !== 'denied') return null;
  return (
    <Notice
      icon="bell-off-outline"
      tone="amber"
      message={t('notifications.denied')}
      actionLabel={t('notifications.openSettings')}
      onAction={push.openSystemSettings}
    />
  );
}
