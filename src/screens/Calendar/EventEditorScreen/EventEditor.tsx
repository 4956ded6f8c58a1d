import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormScopeField, FormTextField } from '../../../components/forms/FormFields';
import type { DraftForm } from '../../../hooks/useDraftForm';
import type { EventValues } from './eventForm';
import { ScheduleFields } from './ScheduleFields';

type EventEditorProps = { form: DraftForm<EventValues>; isNew?: boolean; hasScopeField?: boolean };

export function EventEditor({ form, isNew, hasScopeField }: EventEditorProps) {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <EditorScreen
      title={isNew ? t('events.new') : t('events.edit')}
      submitLabel={isNew ? t('common.publish') : t('common.save')}
      form={form}
    >
      <FormTextField control={control} name="title" label={t('common.title')} autoFocusIfEmpty />
      <ScheduleFields form={form} />
      <FormTextField
        control={control}
        name="location"
        icon="map-marker-outline"
        label={t('events.location')}
      />
      {hasScopeField && (
        <FormScopeField
          control={control}
          name="communityId"
          communityId={form.getValues('communityId')}
          requiredRole="organizer"
        />
      )}
      <FormTextField
        control={control}
        name="capacity"
        label={t('events.capacity')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('common.optionalDescription')}
        multiline
      />
    </EditorScreen>
  );
}
