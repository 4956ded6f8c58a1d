import { useTranslation } from 'react-i18next';
import { useCreateEventMutation, useUpdateEventMutation } from '../../../api/events';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormScopeField, FormTextField } from '../../../components/forms/FormFields';
import type { ScreenProps } from '../../../constants/routes';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { closeScreen, replaceScreen } from '../../../utils/navigation';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import { buildEventValues, EVENT_SCHEMA } from './eventForm';
import { ScheduleFields } from './ScheduleFields';

export function EventEditorScreen({ route, navigation }: ScreenProps<'EventEditor'>) {
  const { t } = useTranslation();
  const { communityId, eventId, pollId, sourceId, initialContent } = route.params;
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();

  const form = useDraftForm({
    draftKey: `event:${eventId ?? sourceId ?? communityId}`,
    schema: EVENT_SCHEMA,
    defaultValues: buildEventValues(communityId, initialContent),
    async onSubmit(values, id) {
      const content = {
        ...values,
        capacity: parseNonNegativeInteger(values.capacity).value ?? null,
      };
      if (eventId) {
        await updateEvent({ id: eventId, ...content }).unwrap();
        closeScreen(navigation);
      } else {
        await createEvent({ id, pollId, ...content }).unwrap();
        replaceScreen(navigation, 'Event', { eventId: id });
      }
    },
  });
  const { control } = form;

  return (
    <EditorScreen
      title={eventId ? t('events.edit') : t('events.new')}
      submitLabel={eventId ? t('common.save') : t('common.publish')}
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
      {!eventId && !pollId && (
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
      <FormTextField
        control={control}
        name="description"
        label={t('common.optionalDescription')}
        multiline
      />
    </EditorScreen>
  );
}
