import {
  useCreateEventMutation,
  useLazyGetEventQuery,
  useUpdateEventMutation,
} from '../../../api/events';
import type { EventDetail } from '../../../api/schema';
import { useCoverUpload } from '../../../hooks/useCovers';
import type { CreatableResource } from '../../../hooks/useCreateForm';
import { listRemovedAttachmentIds, listUnsavedAttachments } from '../../../utils/attachments';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import { omitTextValues } from '../../../utils/translationValues';
import {
  buildEventMergeFields,
  convertToEventValues,
  EVENT_SCHEMA,
  type EventValues,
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

/** A created event is linked to the date poll `pollId`. */
export function useEventResource(pollId?: string): CreatableResource<EventValues, EventDetail> {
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
    },
    detachValues: (values, { attachments }) => ({
      addedAttachments: listUnsavedAttachments(values, attachments),
    }),
    fetchItem: (id) => getEvent(id).unwrap(),
    createItem: async (id, values) =>
      createEvent({
        id,
        pollId,
        recurrence: buildRecurrence(values.recurrence),
        ...buildContent(values),
        cover: await uploadCover(values.cover, values.communityId),
      }).unwrap(),
    updateItem: async ({ id, version, attachments }, values) =>
      updateEvent({
        id,
        expectedVersion: version,
        // Publishing a series again after a lost response corrects all its occurrences.
        scope: values.recurrence.frequency === 'none' ? values.editScope : 'following',
        removedAttachmentIds: listRemovedAttachmentIds(values, attachments),
        ...buildContent(values),
        cover: await uploadCover(values.cover, values.communityId),
      }).unwrap(),
  };
}
