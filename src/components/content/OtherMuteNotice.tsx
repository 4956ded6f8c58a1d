import { useTranslation } from 'react-i18next';
import type { CommunityMute } from '../../api/schema';
import { useCommunityLabel } from '../../hooks/useCommunities';
import { formatDateTime } from '../../i18n/formatDates';
import { Notice } from '../states/Notice';

/** Names a mute that stays in force when the one on screen ends. */
export function OtherMuteNotice({ mute }: { mute: CommunityMute }) {
  const { t } = useTranslation();
  const name = useCommunityLabel(mute.communityId);
  const message = t('moderation.otherMute', { name, date: formatDateTime(mute.until) });
  return <Notice icon="volume-off" tone="amber" message={message} />;
}
