import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../../api/schema';
import { AttachmentsField } from '../../../components/forms/AttachmentsField';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormFormattedTextField } from '../../../components/forms/FormattedTextField';
import { FormScopeField, FormTextField } from '../../../components/forms/FormFields';
import { MoreOptions } from '../../../components/forms/MoreOptions';
import { AddTranslationRow } from '../../../components/translations/AddTranslationRow';
import { TranslationTabs } from '../../../components/translations/TranslationTabs';
import { usePublishLabel } from '../../../components/translations/usePublishLabel';
import type { DraftForm } from '../../../hooks/useDraftForm';
import { useDraftUploads } from '../../../hooks/useDraftUploads';
import { CoverField } from './CoverField';
import { EditScopeField } from './EditScopeField';
import type { EventValues } from './eventForm';
import { listEventTextFields } from './eventTranslations';
import { RecurrenceFields } from './RecurrenceFields';
import { ScheduleFields } from './ScheduleFields';
import { TaskFields } from './TaskFields';

type EventEditorProps = {
  title: string;
  form: DraftForm<EventValues>;
  event?: EventDetail;
  hasScopeField?: boolean;
};

function hasAdvancedValues({ recurrence, maxGuestsPerMember, tasks, cover }: EventValues): boolean {
  return (
    recurrence.frequency !== 'none' ||
    maxGuestsPerMember !== '' ||
    tasks.length > 0 ||
    cover !== null
  );
}

export function EventEditor({ title, form, event, hasScopeField }: EventEditorProps) {
  const { t } = useTranslation();
  const { control } = form;
  const publishLabel = usePublishLabel(control);
  const { errors } = useFormState({ control });
  const uploader = useDraftUploads(form.draftKey, (file) =>
    form.setValue('addedAttachments', [...form.getValues('addedAttachments'), file]),
  );
  const [communityId, addedAttachments, removedAttachmentIds] = useWatch({
    control,
    name: ['communityId', 'addedAttachments', 'removedAttachmentIds'],
  });
  const savedAttachments = event?.attachments ?? [];
  const hasFiles = savedAttachments.length + addedAttachments.length + uploader.uploads.length > 0;

  return (
    <EditorScreen
      title={title}
      submitLabel={event ? t('common.save') : publishLabel}
      isSubmitDisabled={uploader.uploads.length > 0}
      form={form}
    >
      {event && <EditScopeField control={control} event={event} />}
      <TranslationTabs form={form} listFields={listEventTextFields}>
        <FormTextField
          control={control}
          name="title"
          label={t('common.title')}
          placeholder={t('editors.examples.eventTitle')}
          autoFocusIfEmpty
        />
        <ScheduleFields form={form} />
        <FormTextField
          control={control}
          name="location"
          icon="map-marker-outline"
          label={t('events.location')}
          placeholder={t('editors.examples.eventLocation')}
        />
        {hasScopeField && (
          <FormScopeField
            control={control}
            name="communityId"
            communityId={communityId}
            requiredRole="organizer"
          />
        )}
        <FormTextField
          control={control}
          name="capacity"
          label={t('events.capacity')}
          inputMode="numeric"
        />
        <FormFormattedTextField
          control={control}
          name="description"
          formatName="textFormat"
          label={t('common.optionalDescription')}
        />
        <MoreOptions
          isInUse={hasFiles || hasAdvancedValues(form.getValues())}
          hasError={Boolean(errors.recurrence ?? errors.maxGuestsPerMember ?? errors.tasks)}
        >
          {!event && <RecurrenceFields form={form} />}
          <FormTextField
            control={control}
            name="maxGuestsPerMember"
            label={t('guests.limitLabel')}
            hint={t('guests.limitHint')}
            inputMode="numeric"
          />
          <TaskFields control={control} event={event} />
          <CoverField control={control} />
          <AttachmentsField
            communityId={communityId}
            savedAttachments={savedAttachments}
            uploader={uploader}
            changes={{ addedAttachments, removedAttachmentIds }}
            onChange={form.setValues}
          />
          <AddTranslationRow />
        </MoreOptions>
      </TranslationTabs>
    </EditorScreen>
  );
}
