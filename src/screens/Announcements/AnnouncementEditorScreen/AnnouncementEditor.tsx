import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnnouncementDetail } from '../../../api/schema';
import { AttachmentsField } from '../../../components/forms/AttachmentsField';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormFormattedTextField } from '../../../components/forms/FormattedTextField';
import { FormScopeField, FormSwitch, FormTextField } from '../../../components/forms/FormFields';
import { FormPhotosField } from '../../../components/forms/FormPhotosField';
import { MoreOptions } from '../../../components/forms/MoreOptions';
import { RowGroup } from '../../../components/layout/Card';
import { Notice } from '../../../components/states/Notice';
import { AddTranslationRow } from '../../../components/translations/AddTranslationRow';
import { TranslationTabs } from '../../../components/translations/TranslationTabs';
import { usePublishLabel } from '../../../components/translations/usePublishLabel';
import type { DraftForm } from '../../../hooks/useDraftForm';
import { useDraftUploads } from '../../../hooks/useDraftUploads';
import { type AnnouncementValues, listAnnouncementTextFields } from './announcementForm';

type AnnouncementEditorProps = {
  form: DraftForm<AnnouncementValues>;
  announcement?: AnnouncementDetail;
};

export function AnnouncementEditor({ form, announcement }: AnnouncementEditorProps) {
  const { t } = useTranslation();
  const { control } = form;
  const uploader = useDraftUploads(form.draftKey, (file) =>
    form.setValue('addedAttachments', [...form.getValues('addedAttachments'), file]),
  );
  const [communityId, requiresAck, addedAttachments, removedAttachmentIds] = useWatch({
    control,
    name: ['communityId', 'requiresAck', 'addedAttachments', 'removedAttachmentIds'],
  });
  const publishLabel = usePublishLabel(control);
  const mayBeAcknowledged = announcement?.requiresAck || announcement?.hasAcknowledgedVersions;

  return (
    <EditorScreen
      title={announcement ? t('announcements.edit') : t('announcements.new')}
      submitLabel={announcement ? t('common.save') : publishLabel}
      isSubmitDisabled={uploader.uploads.length > 0}
      form={form}
    >
      {mayBeAcknowledged && (
        <Notice icon="history" tone="amber" message={t('announcements.versionsKept')} />
      )}
      <TranslationTabs form={form} listFields={listAnnouncementTextFields}>
        <FormTextField
          control={control}
          name="title"
          label={t('common.title')}
          placeholder={t('editors.examples.announcementTitle')}
          autoFocusIfEmpty
        />
        <FormFormattedTextField
          control={control}
          name="body"
          formatName="textFormat"
          label={t('common.message')}
          placeholder={t('editors.examples.announcementBody')}
        />
        {!announcement && (
          <FormScopeField
            control={control}
            name="communityId"
            communityId={communityId}
            requiredRole="organizer"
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
          communityId={communityId}
          savedAttachments={announcement?.attachments ?? []}
          uploader={uploader}
          changes={{ addedAttachments, removedAttachmentIds }}
          onChange={form.setValues}
        >
          <FormPhotosField control={control} name="photos" />
        </AttachmentsField>
        <MoreOptions>
          <AddTranslationRow />
        </MoreOptions>
      </TranslationTabs>
    </EditorScreen>
  );
}
