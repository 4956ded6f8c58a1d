import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteDirectoryMutation, useMoveDirectoryMutation } from '../../../api/files';
import type { DirectoryResponse } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { ListRow } from '../../../components/layout/ListRow';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { showErrorToast } from '../../../utils/feedback';
import { MoveSheet } from '../MoveSheet';
import { NameSheet } from '../NameSheet';
import { joinPath } from '../paths';

type DirectoryRowProps = { communityId: string; directory: DirectoryResponse; onOpen(): void };

function DirectoryMenu({ communityId, directory }: Omit<DirectoryRowProps, 'onOpen'>) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'move'>();
  const [moveDirectory] = useMoveDirectoryMutation();
  const [deleteDirectory] = useDeleteDirectoryMutation();
  const { id, name, parentPath, fileCount } = directory;
  const deletion = useConfirmedAction(
    {
      title: t('files.deleteTitle', { name }),
      message: t('files.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    () => deleteDirectory(id).unwrap(),
  );
  const moveToPath = (path: string) => moveDirectory({ id, path }).unwrap();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <MenuButton
        icon="dots-vertical"
        title={name}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('files.rename'),
            onPress: () => setOpenSheet('rename'),
          },
          {
            icon: 'folder-move-outline',
            label: t('files.move'),
            onPress: () => setOpenSheet('move'),
          },
          {
            icon: 'trash-can-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress:
              fileCount > 0 ? () => showErrorToast(t('errors.directory_not_empty')) : deletion.run,
          },
        ]}
      />
      {openSheet === 'rename' && (
        <NameSheet
          kind="directory"
          title={t('files.rename')}
          initialName={name}
          onSubmit={(newName) => moveToPath(joinPath(parentPath, newName))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && (
        <MoveSheet
          communityId={communityId}
          currentPath={parentPath}
          excludedPath={directory.path}
          onMove={(newParentPath) => moveToPath(joinPath(newParentPath, name))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function DirectoryRow({ onOpen, ...menuProps }: DirectoryRowProps) {
  const { t } = useTranslation();
  const { name, fileCount, canManage } = menuProps.directory;
  return (
    <ListRow
      leading={<IconTile icon="folder" tone="amber" />}
      title={name}
      subtitle={t('files.count', { count: fileCount })}
      accessory={canManage && <DirectoryMenu {...menuProps} />}
      onPress={onOpen}
    />
  );
}
