import { usePreventRemove } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateAnnouncementMutation,
  useUpdateAnnouncementMutation,
} from '../../../api/announcements';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormScopeField, FormSwitch, FormTextField } from '../../../components/forms/FormFields';
import { RowGroup } from '../../../components/layout/Card';
import type { ScreenProps } from '../../../constants/routes';
import { useConfirm } from '../../../context/ConfirmContext';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useUploads } from '../../../hooks/useUploads';
import { closeScreen, replaceScreen } from '../../../utils/navigation';
import { ANNOUNCEMENT_SCHEMA, buildAnnouncementValues } from './announcementForm';
import { AttachmentsField } from './AttachmentsField';

const excludeIds = (ids: string[], excludedIds: string[]) =>
  ids.filter((id) => !excludedIds.includes(id));

export function AnnouncementEditorScreen({ route, navigation }: ScreenProps<'AnnouncementEditor'>) {
  const { t } = useTranslation();
  const { announcement } = route.params;
  const confirm = useConfirm();
  const [createAnnouncement] = useCreateAnnouncementMutation();
  const [updateAnnouncement] = useUpdateAnnouncementMutation();

  const form = useDraftForm({
    draftKey: `announcement:${announcement?.id ?? route.params.communityId}`,
    schema: ANNOUNCEMENT_SCHEMA,
    defaultValues: buildAnnouncementValues(route.params.communityId, announcement),
    async onSubmit(values, id) {
      const { communityId, attachments, initialAttachmentIds, resetAcknowledgements, ...content } =
        values;
      const attachmentIds = attachments.map((file) => file.id);
      if (announcement) {
        await updateAnnouncement({
          id: announcement.id,
          editId: id,
          attachmentIds: excludeIds(attachmentIds, initialAttachmentIds),
          removedAttachmentIds: excludeIds(initialAttachmentIds, attachmentIds),
          resetAcknowledgements,
          ...content,
        }).unwrap();
        closeScreen(navigation);
      } else {
        await createAnnouncement({ id, communityId, attachmentIds, ...content }).unwrap();
        replaceScreen(navigation, 'Announcement', { announcementId: id });
      }
    },
  });
  const { control } = form;
  const uploader = useUploads((file) =>
    form.setValue('attachments', [...form.getValues('attachments'), file]),
  );
  const [requiresAck, attachments] = useWatch({ control, name: ['requiresAck', 'attachments'] });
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
      <FormTextField control={control} name="title" label={t('common.title')} autoFocusIfEmpty />
      <FormTextField control={control} name="body" label={t('common.message')} multiline />
      {!announcement && (
        <FormScopeField
          control={control}
          name="communityId"
          communityId={route.params.communityId}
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
        {announcement?.requiresAck && requiresAck && (
          <FormSwitch
            control={control}
            name="resetAcknowledgements"
            label={t('announcements.askAgain')}
          />
        )}
      </RowGroup>
      <AttachmentsField control={control} uploader={uploader} />
    </EditorScreen>
  );
}
