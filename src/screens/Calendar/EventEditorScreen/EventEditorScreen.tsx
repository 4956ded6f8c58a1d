import { useTranslation } from 'react-i18next';
import { useGetEventQuery } from '../../../api/events';
import { useGetPollQuery } from '../../../api/polls';
import type { EventDetail } from '../../../api/schema';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCreateForm } from '../../../hooks/useCreateForm';
import { useEditForm } from '../../../hooks/useEditForm';
import { closeScreen, replaceScreen } from '../../../utils/navigation';
import { buildDuplicateValues } from './buildDuplicateValues';
import { buildExtensionValues } from './buildExtensionValues';
import { EventEditor } from './EventEditor';
import { buildEventValues, type EventValues } from './eventForm';
import { type EventLinks, useEventResource } from './useEventResource';

type CreateFormProps = EventLinks & { draftKey: string; defaultValues: EventValues };
type DuplicateFormProps = { sourceEventId: string; extendsSeries?: boolean };

function CreateForm({ draftKey, defaultValues, pollId, seriesId }: CreateFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useCreateForm({
    draftKey,
    resource: useEventResource({ pollId, seriesId }),
    defaultValues,
    onCreated: ({ id }) => replaceScreen(navigation, 'Event', { eventId: id }),
  });
  const title = seriesId ? t('series.extend') : t('events.new');
  return <EventEditor title={title} form={form} hasScopeField={!pollId && !seriesId} />;
}

/** Creates an event at one slot of a date poll. Each slot has a draft of its own. */
function SlotFormLoader({ pollId, optionId }: { pollId: string; optionId: string }) {
  const query = useGetPollQuery(pollId);
  const poll = query.currentData;
  if (!poll) return <FallbackScreen query={query} />;

  const { date, startsAt, endsAt } = poll.options.find(({ id }) => id === optionId) ?? {};
  const schedule = { allDay: Boolean(date), startDate: date, endDate: date, startsAt, endsAt };
  const defaultValues = buildEventValues(poll.communityId, schedule);
  return (
    <CreateForm draftKey={`event:${optionId}`} defaultValues={defaultValues} pollId={pollId} />
  );
}

/** A duplicate has a draft of its own, so it cannot overwrite that of another new event. */
function DuplicateFormLoader({ sourceEventId, extendsSeries }: DuplicateFormProps) {
  const query = useGetEventQuery(sourceEventId);
  const event = query.currentData;
  if (!event) return <FallbackScreen query={query} />;
  if (extendsSeries && event.series) {
    return (
      <CreateForm
        draftKey={`event:${event.communityId}:extension:${event.series.id}`}
        defaultValues={buildExtensionValues(event, event.series)}
        seriesId={event.series.id}
      />
    );
  }
  return (
    <CreateForm
      draftKey={`event:${event.communityId}:duplicate:${event.id}`}
      defaultValues={buildDuplicateValues(event)}
    />
  );
}

function EditForm({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useEditForm({
    draftKey: `event:${event.id}`,
    resource: useEventResource(),
    item: event,
    onSaved: () => closeScreen(navigation),
  });
  return <EventEditor title={t('events.edit')} form={form} event={event} />;
}

function EditFormLoader({ eventId }: { eventId: string }) {
  const query = useGetEventQuery(eventId);
  if (!query.currentData) return <FallbackScreen query={query} />;
  return <EditForm event={query.currentData} />;
}

export function EventEditorScreen({ route: { params } }: ScreenProps<'EventEditor'>) {
  if ('eventId' in params) return <EditFormLoader {...params} />;
  if ('sourceEventId' in params) return <DuplicateFormLoader {...params} />;
  if ('pollId' in params) return <SlotFormLoader {...params} />;
  const defaultValues = buildEventValues(params.communityId, { startDate: params.startDate });
  return <CreateForm draftKey={`event:${params.communityId}`} defaultValues={defaultValues} />;
}
