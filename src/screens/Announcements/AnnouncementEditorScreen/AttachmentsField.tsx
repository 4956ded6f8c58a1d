import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteFileMutation } from '../../../api/files';
import { LIMITS } from '../../../api/limits';
import type { FileMetadata } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { FileTile } from '../../../components/content/FileTile';
import { UploadRow } from '../../../components/content/UploadRow';
import { FormPhotosField } from '../../../components/forms/FormPhotosField';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAction } from '../../../hooks/useAction';
import { useDraftUploads } from '../../../hooks/useDraftUploads';
import { formatFileSize } from '../../../i18n/formatNumbers';
import { showErrorToast } from '../../../utils/feedback';
import type { AnnouncementValues } from './announcementForm';

const MAX_ATTACHMENT_COUNT = LIMITS.AnnouncementCreate.attachmentIds.maxItems;

type AttachmentsFieldProps = {
  control: Control<AnnouncementValues>;
  savedAttachments: FileMetadata[];
  uploader: ReturnType<typeof useDraftUploads>;
};

export function AttachmentsField({ control, savedAttachments, uploader }: AttachmentsFieldProps) {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const [deleteFile] = useDeleteFileMutation();
  const communityId = useWatch({ control, name: 'communityId' });
  const { field: addedFiles } = useController({ control, name: 'addedAttachments' });
  const { field: removedIds } = useController({ control, name: 'removedAttachmentIds' });
  const isSaved = (fileId: string) => savedAttachments.some(({ id }) => id === fileId);
  const attachments = [
    ...savedAttachments.filter(({ id }) => !removedIds.value.includes(id)),
    ...addedFiles.value.filter(({ id }) => !isSaved(id)),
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
    addedFiles.onChange(addedFiles.value.filter(({ id }) => id !== fileId));
    // A request whose response was lost may have attached an added file.
    removedIds.onChange([...removedIds.value, fileId]);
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
      <FormPhotosField control={control} name="photos" />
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
