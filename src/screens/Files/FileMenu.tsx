import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteFileMutation, useUpdateFileMutation } from '../../api/files';
import type { FileMetadata } from '../../api/schema';
import { MenuButton } from '../../components/overlays/ActionSheet';
import type { IconName } from '../../constants/icons';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunity } from '../../hooks/useCommunities';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFileDownload } from '../../hooks/useFileDownload';
import { usePinAction } from '../../hooks/usePinAction';
import { MoveSheet } from './MoveSheet';
import { NameSheet } from './NameSheet';
import { preserveExtension, ROOT_PATH } from './paths';

type FileMenuProps = { file: FileMetadata; icon?: IconName; onDeleted?(): void };

export function FileMenu({ file, icon, onDeleted }: FileMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'move'>();
  const [updateFile] = useUpdateFileMutation();
  const [deleteFile] = useDeleteFileMutation();
  const { id, name, communityId, canManage } = file;
  const { open, share, canOpenInViewer } = useFileDownload(id);
  const isMember = Boolean(useCommunity(communityId)?.role);
  const isEditable = canManage && !file.isHidden;
  const pinAction = usePinAction('file', file);
  const closeSheet = () => setOpenSheet(undefined);

  const deletion = useConfirmedAction(
    {
      title: t('files.deleteTitle', { name }),
      message: t('files.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    async () => {
      await deleteFile(id).unwrap();
      onDeleted?.();
    },
  );

  return (
    <>
      <MenuButton
        icon={icon}
        title={name}
        isBusy={open.isBusy || share.isBusy}
        actions={[
          canOpenInViewer && { icon: 'open-in-new', label: t('sharing.open'), onPress: open.run },
          { icon: 'tray-arrow-down', label: t('files.download'), onPress: share.run },
          !file.isHidden && file.directoryPath !== null && pinAction,
          isEditable && {
            icon: 'pencil-outline',
            label: t('files.rename'),
            onPress: () => setOpenSheet('rename'),
          },
          isEditable && {
            icon: 'folder-move-outline',
            label: t('files.move'),
            onPress: () => setOpenSheet('move'),
          },
          isMember &&
            !file.isOwn && {
              icon: 'flag-outline',
              label: t('reports.report'),
              onPress: () =>
                navigation.navigate('Report', { communityId, targetType: 'file', targetId: id }),
            },
          canManage && {
            icon: 'trash-can-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: deletion.run,
          },
        ]}
      />
      {openSheet === 'rename' && (
        <NameSheet
          kind="file"
          title={t('files.rename')}
          initialName={name}
          onSubmit={(newName) =>
            updateFile({ id, name: preserveExtension(name, newName) }).unwrap()
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && (
        <MoveSheet
          communityId={communityId}
          currentPath={file.directoryPath ?? ROOT_PATH}
          onMove={(directoryPath) => updateFile({ id, directoryPath }).unwrap()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
