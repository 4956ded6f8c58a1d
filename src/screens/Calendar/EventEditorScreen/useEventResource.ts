import {
  useCreateEventMutation,
  useLazyGetEventQuery,
  useUpdateEventMutation,
} from '../../../api/events';
import type { EventDetail } from '../../../api/schema';
import type { CreatableResource } from '../../../hooks/useCreateForm';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import { omitTextValues } from '../../../utils/translationValues';
import {
  buildEventMergeFields,
  convertToEventValues,
  EVENT_SCHEMA,
  type EventValues,
} from './eventForm';
import { buildEventTextContent } from './eventTranslations';

function buildContent(values: EventValues) {
  return {
    ...omitTextValues(values),
    ...buildEventTextContent(values),
    capacity: parseNonNegativeInteger(values.capacity).value ?? null,
  };
}

/** A created event is linked to the date poll `pollId`. */
export function useEventResource(pollId?: string): CreatableResource<EventValues, EventDetail> {
  const [getEvent] = useLazyGetEventQuery();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  return {
    schema: EVENT_SCHEMA,
    mergeFields: buildEventMergeFields(),
    buildValues: convertToEventValues,
    scopeName: 'communityId',
    fetchItem: (id) => getEvent(id).unwrap(),
    createItem: (id, values) => createEvent({ id, pollId, ...buildContent(values) }).unwrap(),
    updateItem: ({ id, version }, values) =>
      updateEvent({ id, expectedVersion: version, ...buildContent(values) }).unwrap(),
  };
}
