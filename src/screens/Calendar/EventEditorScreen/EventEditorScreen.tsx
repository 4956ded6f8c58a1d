import dayjs from 'dayjs';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateEventMutation, useUpdateEventMutation } from '../../../api/events';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import {
  FormDateTimeField,
  FormScopeField,
  FormSwitch,
  FormTextField,
} from '../../../components/forms/FormFields';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { RowGroup } from '../../../components/layout/Card';
import type { ScreenProps } from '../../../constants/routes';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { formatCalendarDate, moveSpan } from '../../../utils/dates';
import { parseWholeNumber } from '../../../utils/numbers';
import { buildEventValues, EVENT_SCHEMA, type EventValues } from './eventForm';

function ScheduleFields({ form: { control, setValue } }: { form: UseFormReturn<EventValues> }) {
  const { t } = useTranslation();
  const [allDay, startsAt, endsAt, startDate, endDate] = useWatch({
    control,
    name: ['allDay', 'startsAt', 'endsAt', 'startDate', 'endDate'],
  });
  const mode = allDay ? 'date' : 'datetime';

  /** Moving the start moves the end with it. */
  function moveStart(start: string) {
    if (allDay) {
      setValue('startDate', start);
      setValue(
        'endDate',
        formatCalendarDate(
          dayjs(start).add(Math.max(0, dayjs(endDate).diff(startDate, 'day')), 'day'),
        ),
      );
    } else {
      setValue('startsAt', start);
      if (dayjs(endsAt).isAfter(startsAt)) {
        setValue('endsAt', moveSpan({ startsAt, endsAt }, start).endsAt);
      }
    }
  }

  return (
    <>
      <RowGroup>
        <FormSwitch control={control} name="allDay" label={t('events.allDay')} />
      </RowGroup>
      <DateTimeField
        mode={mode}
        label={t('events.starts')}
        value={allDay ? startDate : startsAt}
        onChange={moveStart}
      />
      <FormDateTimeField
        key={mode}
        control={control}
        name={allDay ? 'endDate' : 'endsAt'}
        mode={mode}
        label={t('events.ends')}
      />
    </>
  );
}

export function EventEditorScreen({ route, navigation }: ScreenProps<'EventEditor'>) {
  const { t } = useTranslation();
  const { communityId, eventId, sourceId, initialContent } = route.params;
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();

  const form = useDraftForm({
    draftKey: `event:${eventId ?? sourceId ?? communityId}`,
    schema: EVENT_SCHEMA,
    defaultValues: buildEventValues(communityId, initialContent),
    async onSubmit(values, id) {
      const content = { ...values, capacity: parseWholeNumber(values.capacity).value ?? null };
      if (eventId) {
        await updateEvent({ id: eventId, ...content }).unwrap();
        navigation.goBack();
      } else {
        await createEvent({ id, ...content }).unwrap();
        navigation.replace('Event', { eventId: id });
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
      <FormTextField control={control} name="title" label={t('common.title')} />
      <ScheduleFields form={form} />
      <FormTextField
        control={control}
        name="location"
        icon="map-marker-outline"
        label={t('events.location')}
      />
      {!eventId && (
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
