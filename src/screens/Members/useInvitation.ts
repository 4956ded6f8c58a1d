import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import type { CommunityResponse } from '../../api/schema';
import { useAdapters } from '../../context/AdaptersContext';
import { useAction } from '../../hooks/useAction';
import { formatShortDate } from '../../i18n/formatDates';
import { groupCode } from '../../utils/codes';

export function useInvitation({ name, language, inviteCode, inviteExpiresAt }: CommunityResponse) {
  const { t } = useTranslation();
  const { apiUrl, fileSharing } = useAdapters();
  const code = inviteCode ?? '';
  const link = `${apiUrl}/links/invite/${code}`;
  const isExpired = inviteExpiresAt === null || dayjs().isAfter(inviteExpiresAt);
  const share = useAction(() =>
    fileSharing.shareText(t('invites.message', { lng: language, name, link, code })),
  );

  return {
    code,
    link,
    isExpired,
    share,
    groupedCode: groupCode(code),
    expiryLabel: isExpired
      ? t('invites.expired')
      : t('invites.validUntil', { date: formatShortDate(inviteExpiresAt) }),
  };
}
