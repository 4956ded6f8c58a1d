import {
  useCreateEventMutation,
  useLazyGetEventQuery,
  useUpdateEventMutation,
} from '../../../api/events';
import type { EventCreate, EventDetail } from '../../../api/schema';
import { useCoverUpload } from '../../../hooks/useCovers';
import type { CreatableResource } from '../../../hooks/useCreateForm';
import { listRemovedAttachmentIds, listUnsavedAttachments } from '../../../utils/attachments';
import { formatCalendarDate } from '../../../utils/dates';
import { getLocalStart } from '../../../utils/events';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import { omitTextValues } from '../../../utils/translationValues';
import {
  buildEventMergeFields,
  convertToEventValues,
  EVENT_SCHEMA,
  type EventValues,
  moveEventValues,
} from './eventForm';
import { buildEventTextContent } from './eventTranslations';
import { useRecurrenceBuilder } from './recurrenceValues';

function buildContent(values: EventValues) {
  const { recurrence, editScope, addedAttachments, removedAttachmentIds, ...otherValues } =
    omitTextValues(values);
  return {
    ...otherValues,
    ...buildEventTextContent(values),
    capacity: parseNonNegativeInteger(values.capacity).value ?? null,
    maxGuestsPerMember: parseNonNegativeInteger(values.maxGuestsPerMember).value ?? 0,
    tasks: values.tasks.map(({ taskId, title, slotCount }) => ({
      id: taskId,
      title,
      slotCount: parseNonNegativeInteger(slotCount).value ?? 1,
    })),
    attachmentIds: addedAttachments.map(({ id }) => id),
  };
}

/** The date poll that a created event results from, or the series that it extends. */
export type EventLinks = Pick<EventCreate, 'pollId' | 'seriesId'>;

export function useEventResource(links?: EventLinks): CreatableResource<EventValues, EventDetail> {
  const [getEvent] = useLazyGetEventQuery();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const uploadCover = useCoverUpload();
  const buildRecurrence = useRecurrenceBuilder();
  return {
    schema: EVENT_SCHEMA,
    mergeFields: buildEventMergeFields(),
    buildValues: convertToEventValues,
    scopeName: 'communityId',
    fieldsByFailure: {
      too_many_occurrences: 'recurrence.until',
      no_occurrences: 'recurrence.until',
      series_limit_exceeded: 'recurrence.until',
    },
    detachValues: (values, { attachments }) => ({
      addedAttachments: listUnsavedAttachments(values, attachments),
    }),
    fetchItem: (id) => getEvent(id).unwrap(),
    createItem: async (id, values) =>
      createEvent({
        id,
        ...links,
        recurrence: buildRecurrence(values.recurrence),
        ...buildContent(values),
        cover: await uploadCover(values.cover, values.communityId),
      }).unwrap(),
    async updateItem(event, values, _requestId, baseValues) {
      // Publishing a series again after a lost response corrects the occurrences that it created.
      // They keep their dates, of which the first need not be the form's start.
      const isSeriesRetry = values.recurrence.frequency !== 'none';
      const scope = isSeriesRetry ? 'batch' : values.editScope;
      const savedDate = formatCalendarDate(getLocalStart(event));
      await uploadCover(values.cover, values.communityId);
      const buildUpdate = (source: EventValues) => ({
        ...buildContent(isSeriesRetry ? moveEventValues(source, savedDate) : source),
        cover: { scene: source.cover?.scene, imageId: source.cover?.imageId },
      });
      return updateEvent({
        id: event.id,
        expectedVersion: event.version,
        scope,
        removedAttachmentIds: listRemovedAttachmentIds(values, event.attachments),
        ...buildUpdate(values),
        baseContent: scope === 'this' ? undefined : buildUpdate(baseValues),
      }).unwrap();
    },
  };
}
