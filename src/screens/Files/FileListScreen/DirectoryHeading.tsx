import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateDirectoryMutation } from '../../../api/files';
import type { DirectoryResponse, FileStore } from '../../../api/schema';
import { IconButton } from '../../../components/buttons/IconButton';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { formatFileSize } from '../../../i18n/formatNumbers';
import { NameSheet } from '../NameSheet';
import { joinPath, ROOT_PATH } from '../paths';

type DirectoryHeadingProps = {
  communityId: string;
  canCreate: boolean;
  store?: FileStore;
  directory?: DirectoryResponse;
  onOpenParent?(): void;
};

export function DirectoryHeading({
  communityId,
  canCreate,
  store,
  directory,
  onOpenParent,
}: DirectoryHeadingProps) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [createDirectory] = useCreateDirectoryMutation();
  const createLabel = t('files.newDirectory');
  const createChild = (name: string) =>
    createDirectory({
      communityId,
      path: joinPath(directory?.path ?? ROOT_PATH, name),
    }).unwrap();

  return (
    <Row gap={4}>
      {onOpenParent && (
        <IconButton
          icon="chevron-left"
          background="neutralContainer"
          label={t('files.parentDirectory')}
          onPress={onOpenParent}
        />
      )}
      <Column gap={0} fill>
        <AppText variant="headline">{directory?.name ?? t('tabs.files')}</AppText>
        {store && (
          <Caption>
            {t('files.quota', {
              used: formatFileSize(store.usedBytes),
              quota: formatFileSize(store.quotaBytes),
            })}
          </Caption>
        )}
      </Column>
      {canCreate && (
        <IconButton
          icon="folder-plus-outline"
          color="primary"
          background="primaryContainer"
          label={createLabel}
          onPress={() => setIsCreating(true)}
        />
      )}
      {isCreating && (
        <NameSheet
          kind="directory"
          title={createLabel}
          onSubmit={createChild}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Row>
  );
}
