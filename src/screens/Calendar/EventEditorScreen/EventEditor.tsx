import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormFormattedTextField } from '../../../components/forms/FormattedTextField';
import { FormScopeField, FormTextField } from '../../../components/forms/FormFields';
import { MoreOptions } from '../../../components/forms/MoreOptions';
import { AddTranslationRow } from '../../../components/translations/AddTranslationRow';
import { TranslationTabs, usePublishLabel } from '../../../components/translations/TranslationTabs';
import type { DraftForm } from '../../../hooks/useDraftForm';
import type { EventValues } from './eventForm';
import { listEventTextFields } from './eventTranslations';
import { ScheduleFields } from './ScheduleFields';

type EventEditorProps = { form: DraftForm<EventValues>; isNew?: boolean; hasScopeField?: boolean };

export function EventEditor({ form, isNew, hasScopeField }: EventEditorProps) {
  const { t } = useTranslation();
  const { control } = form;
  const publishLabel = usePublishLabel(control);

  return (
    <EditorScreen
      title={isNew ? t('events.new') : t('events.edit')}
      submitLabel={isNew ? publishLabel : t('common.save')}
      form={form}
    >
      <TranslationTabs form={form} listFields={listEventTextFields}>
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
        <FormFormattedTextField
          control={control}
          name="description"
          formatName="textFormat"
          label={t('common.optionalDescription')}
        />
        <MoreOptions>
          <AddTranslationRow />
        </MoreOptions>
      </TranslationTabs>
    </EditorScreen>
  );
}
