import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateDirectoryMutation } from '../../../api/files';
import type { DirectoryResponse, FileStore } from '../../../api/schema';
import { IconButton } from '../../../components/buttons/IconButton';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { formatFileSize } from '../../../i18n/formatNumbers';
import { getFailureCode } from '../../../utils/errors';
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
  const [createDirectory, earlierAttempt] = useCreateDirectoryMutation();
  const createLabel = t('files.newDirectory');

  async function createChild(name: string) {
    const path = joinPath(directory?.path ?? ROOT_PATH, name);
    const mayBeCreated =
      earlierAttempt.originalArgs?.path === path &&
      getFailureCode(earlierAttempt.error) === 'offline';
    const { error } = await createDirectory({ communityId, path });
    if (error && !(mayBeCreated && getFailureCode(error) === 'name_taken')) throw error;
  }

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
        {directory && <Caption>{t('files.count', { count: directory.fileCount })}</Caption>}
        {!directory && store && (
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
