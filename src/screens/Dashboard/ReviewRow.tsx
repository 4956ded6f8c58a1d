import { useTranslation } from 'react-i18next';
import type { ReviewKind, ReviewQueue } from '../../api/schema';
import { ButtonFace } from '../../components/buttons/Button';
import type { TonedIcon } from '../../constants/icons';
import { usePushScreen } from '../../hooks/usePushScreen';
import { DashboardRow } from './DashboardItems';

const REVIEW_ICONS: Record<ReviewKind, TonedIcon> = {
  join_requests: { icon: 'account-plus-outline', tone: 'amber' },
  reports: { icon: 'flag-outline', tone: 'red' },
  appeals: { icon: 'scale-balance', tone: 'amber' },
};

export function ReviewRow({ review: { kind, communityId, itemCount } }: { review: ReviewQueue }) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();

  function openQueue() {
    if (kind === 'join_requests') pushScreen('JoinRequests', { communityId });
    else pushScreen('Moderation', { communityId, initialSection: kind });
  }

  return (
    <DashboardRow
      {...REVIEW_ICONS[kind]}
      communityId={communityId}
      title={t(`dashboard.reviews.${kind}`, { count: itemCount })}
      badge={<ButtonFace isCompact label={t('dashboard.review')} />}
      onPress={openQueue}
    />
  );
}
