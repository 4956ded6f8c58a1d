import { usePreventRemove } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnnouncementDetail } from '../../../api/schema';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormScopeField, FormSwitch, FormTextField } from '../../../components/forms/FormFields';
import { RowGroup } from '../../../components/layout/Card';
import { Notice } from '../../../components/states/Notice';
import { useConfirm } from '../../../context/ConfirmContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { DraftForm } from '../../../hooks/useDraftForm';
import { useUploads } from '../../../hooks/useUploads';
import type { AnnouncementValues } from './announcementForm';
import { AttachmentsField } from './AttachmentsField';

type AnnouncementEditorProps = {
  form: DraftForm<AnnouncementValues>;
  announcement?: AnnouncementDetail;
};

export function AnnouncementEditor({ form, announcement }: AnnouncementEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { control } = form;
  const uploader = useUploads((file) =>
    form.setValue('addedAttachments', [...form.getValues('addedAttachments'), file]),
  );
  const [communityId, requiresAck, attachments] = useWatch({
    control,
    name: ['communityId', 'requiresAck', 'addedAttachments'],
  });
  const mayBeAcknowledged = announcement?.requiresAck || announcement?.hasAcknowledgedVersions;
  const hasFiles = attachments.length + uploader.uploads.length > 0;

  // The draft holds only the attachments whose upload has finished.
  usePreventRemove(uploader.uploads.length > 0, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('announcements.uploadPendingTitle'),
      message: t('announcements.uploadPendingMessage'),
      confirmLabel: t('announcements.closeAnyway'),
    });
    if (!isConfirmed) return;
    uploader.uploads.forEach(uploader.cancelUpload);
    navigation.dispatch(data.action);
  });

  return (
    <EditorScreen
      title={announcement ? t('announcements.edit') : t('announcements.new')}
      submitLabel={announcement ? t('common.save') : t('common.publish')}
      isSubmitDisabled={uploader.uploads.length > 0}
      form={form}
    >
      {mayBeAcknowledged && (
        <Notice icon="history" tone="amber" message={t('announcements.versionsKept')} />
      )}
      <FormTextField control={control} name="title" label={t('common.title')} autoFocusIfEmpty />
      <FormTextField control={control} name="body" label={t('common.message')} multiline />
      {!announcement && (
        <FormScopeField
          control={control}
          name="communityId"
          communityId={communityId}
          requiredRole="organizer"
          lockReason={hasFiles ? t('announcements.scopeLocked') : undefined}
        />
      )}
      <RowGroup>
        <FormSwitch
          control={control}
          name="requiresAck"
          label={t('announcements.requiresAck')}
          hint={t('announcements.requiresAckHint')}
        />
        {mayBeAcknowledged && requiresAck && (
          <FormSwitch
            control={control}
            name="resetAcknowledgements"
            label={t('announcements.askAgain')}
          />
        )}
      </RowGroup>
      <AttachmentsField
        control={control}
        savedAttachments={announcement?.attachments ?? []}
        uploader={uploader}
      />
    </EditorScreen>
  );
}
