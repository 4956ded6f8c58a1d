import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../../adapters/types';
import { useDeleteFileMutation } from '../../../api/files';
import { LIMITS } from '../../../api/limits';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { FileTile } from '../../../components/content/FileTile';
import { UploadRow } from '../../../components/content/UploadRow';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/layout/ListRow';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAction } from '../../../hooks/useAction';
import { useUploads } from '../../../hooks/useUploads';
import { formatFileSize } from '../../../i18n/formatNumbers';
import { showErrorToast } from '../../../utils/feedback';
import type { AnnouncementValues } from './announcementForm';

const MAX_ATTACHMENT_COUNT = LIMITS.AnnouncementCreate.attachmentIds.maxItems;

type AttachmentsFieldProps = {
  control: Control<AnnouncementValues>;
  uploader: ReturnType<typeof useUploads>;
};

export function AttachmentsField({ control, uploader }: AttachmentsFieldProps) {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const [deleteFile] = useDeleteFileMutation();
  const [communityId, initialAttachmentIds] = useWatch({
    control,
    name: ['communityId', 'initialAttachmentIds'],
  });
  const { value: attachments, onChange } = useController({ control, name: 'attachments' }).field;

  const attach = useAction(async (pickFiles: () => Promise<PickedFile[]>) => {
    const files = await pickFiles();
    if (attachments.length + uploader.uploads.length + files.length > MAX_ATTACHMENT_COUNT) {
      showErrorToast(t('announcements.tooManyAttachments', { maximum: MAX_ATTACHMENT_COUNT }));
    } else {
      uploader.startUploads(files, { communityId, isAttachment: true });
    }
  });

  function removeAttachment(fileId: string) {
    onChange(attachments.filter(({ id }) => id !== fileId));
    // An unpublished attachment would count toward the quota until it expires.
    if (!initialAttachmentIds.includes(fileId)) void deleteFile(fileId);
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
          <UploadRow
            key={upload.id}
            upload={upload}
            onRetry={uploader.retryUpload}
            onCancel={uploader.cancelUpload}
          />
        ))}
      </RowGroup>
      <Row wrap gap={8}>
        <Button
          fill
          isCompact
          variant="tonal"
          icon="paperclip"
          label={t('announcements.attachFile')}
          onPress={() => attach.run(filePicker.pickDocuments)}
        />
        <Button
          fill
          isCompact
          variant="tonal"
          icon="image-outline"
          label={t('announcements.attachPhoto')}
          onPress={() => attach.run(filePicker.pickPhotos)}
        />
      </Row>
    </>
  );
}
