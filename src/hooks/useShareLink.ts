import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { useAction } from './useAction';

/** Returns the menu action that shares an item's link, which opens only for members. */
export function useShareLink(type: 'announcement' | 'poll' | 'event', id: string, title: string) {
  const { t } = useTranslation();
  const { apiUrl, fileSharing } = useAdapters();
  const share = useAction(() => fileSharing.shareText(`${title}\n${apiUrl}/links/${type}/${id}`));

  return { icon: 'link-variant' as const, label: t('sharing.shareLink'), onPress: share.run };
}
