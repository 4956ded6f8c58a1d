import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteFileMutation } from '../../api/files';
import { LIMITS } from '../../api/limits';
import type { FileMetadata } from '../../api/schema';
import { useAdapters } from '../../context/AdaptersContext';
import { useAction } from '../../hooks/useAction';
import { useDraftUploads } from '../../hooks/useDraftUploads';
import { formatFileSize } from '../../i18n/formatNumbers';
import { type AttachmentChanges, listUnsavedAttachments } from '../../utils/attachments';
import { showErrorToast } from '../../utils/feedback';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { FileTile } from '../content/FileTile';
import { UploadRow } from '../content/UploadRow';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

const MAX_ATTACHMENT_COUNT = LIMITS.AnnouncementCreate.attachmentIds.maxItems;

type AttachmentsFieldProps = PropsWithChildren<{
  communityId: string;
  savedAttachments: FileMetadata[];
  uploader: ReturnType<typeof useDraftUploads>;
  changes: AttachmentChanges;
  onChange(changes: AttachmentChanges): void;
}>;

export function AttachmentsField({
  communityId,
  savedAttachments,
  uploader,
  changes,
  onChange,
  children,
}: AttachmentsFieldProps) {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const [deleteFile] = useDeleteFileMutation();
  const isSaved = (fileId: string) => savedAttachments.some(({ id }) => id === fileId);
  const attachments = [
    ...savedAttachments.filter(({ id }) => !changes.removedAttachmentIds.includes(id)),
    ...listUnsavedAttachments(changes, savedAttachments),
  ];

  const attach = useAction(async () => {
    const files = await filePicker.pickDocuments();
    if (attachments.length + uploader.uploads.length + files.length > MAX_ATTACHMENT_COUNT) {
      showErrorToast(t('announcements.tooManyAttachments', { maximum: MAX_ATTACHMENT_COUNT }));
    } else {
      uploader.startUploads(files, { communityId, isAttachment: true });
    }
  });

  function removeAttachment(fileId: string) {
    onChange({
      addedAttachments: changes.addedAttachments.filter(({ id }) => id !== fileId),
      // A request whose response was lost may have attached an added file.
      removedAttachmentIds: [...changes.removedAttachmentIds, fileId],
    });
    // An unpublished attachment would count toward the quota until it expires.
    if (!isSaved(fileId)) void deleteFile(fileId);
  }

  return (
    <>
      <RowGroup>
        {attachments.map(({ id, name, sizeBytes }) => (
          <ListRow
            key={id}
            leading={<FileTile name={name} />}
            title={name}
            subtitle={formatFileSize(sizeBytes)}
            accessory={
              <IconButton
                icon="close"
                label={t('common.removeNamed', { name })}
                onPress={() => removeAttachment(id)}
              />
            }
          />
        ))}
        {uploader.uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </RowGroup>
      {children}
      <Button
        isCompact
        variant="tonal"
        icon="paperclip"
        label={t('announcements.attachFile')}
        onPress={attach.run}
      />
    </>
  );
}
