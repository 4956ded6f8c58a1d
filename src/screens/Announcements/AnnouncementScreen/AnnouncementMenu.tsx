import { useTranslation } from 'react-i18next';
import { useDeleteAnnouncementMutation } from '../../../api/announcements';
import type { AnnouncementDetail } from '../../../api/schema';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { usePinAction } from '../../../hooks/usePinAction';
import { usePrint } from '../../../hooks/usePrint';
import { useShareLink } from '../../../hooks/useShareLink';
import { copyText } from '../../../utils/clipboard';
import { convertToPlainText } from '../../../utils/markdown';
import { closeScreen } from '../../../utils/navigation';

export function AnnouncementMenu({ announcement }: { announcement: AnnouncementDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, communityId, canManage, isOwn } = announcement;
  const [deleteAnnouncement] = useDeleteAnnouncementMutation();
  const isPublished = announcement.status === 'published';
  const pinAction = usePinAction('announcement', announcement);
  const shareLink = useShareLink('announcement', id, announcement.title);
  const notice = usePrint(`/announcements/${id}/print`, announcement.title);
  const deletion = useConfirmedAction(
    {
      title: t('announcements.deleteTitle'),
      message: t('announcements.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    async () => {
      await deleteAnnouncement(id).unwrap();
      closeScreen(navigation);
    },
  );

  return (
    <MenuButton
      isBusy={notice.isBusy}
      actions={[
        canManage &&
          isPublished && {
            icon: 'pencil-outline',
            label: t('common.edit'),
            onPress: () => navigation.navigate('AnnouncementEditor', { announcementId: id }),
          },
        isPublished && pinAction,
        ...(isPublished ? [shareLink, ...notice.menuActions] : []),
        {
          icon: 'content-copy',
          label: t('common.copyText'),
          onPress: () =>
            copyText(
              `${announcement.title}\n\n${convertToPlainText(announcement.body, announcement.textFormat)}`,
            ),
        },
        !isOwn && {
          icon: 'flag-outline',
          label: t('reports.report'),
          onPress: () =>
            navigation.navigate('Report', {
              communityId,
              targetType: 'announcement',
              targetId: id,
            }),
        },
        canManage && {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: deletion.run,
        },
      ]}
    />
  );
}
