import {
  useCreateAnnouncementMutation,
  useLazyGetAnnouncementQuery,
  useUpdateAnnouncementMutation,
} from '../../../api/announcements';
import type { AnnouncementDetail } from '../../../api/schema';
import type { CreatableResource } from '../../../hooks/useCreateForm';
import { buildTextContent } from '../../../utils/translationValues';
import {
  ANNOUNCEMENT_SCHEMA,
  type AnnouncementValues,
  buildAnnouncementMergeFields,
  buildAnnouncementValues,
  listAnnouncementTextFields,
} from './announcementForm';

function buildContent(values: AnnouncementValues) {
  const { title, body, requiresAck, addedAttachments } = values;
  const textContent = buildTextContent(values, listAnnouncementTextFields(values), (texts) => ({
    title: texts.title ?? '',
    body: texts.body ?? '',
  }));
  return {
    title,
    body,
    ...textContent,
    requiresAck,
    attachmentIds: addedAttachments.map(({ id }) => id),
  };
}

export function useAnnouncementResource(): CreatableResource<
  AnnouncementValues,
  AnnouncementDetail
> {
  const [getAnnouncement] = useLazyGetAnnouncementQuery();
  const [createAnnouncement] = useCreateAnnouncementMutation();
  const [updateAnnouncement] = useUpdateAnnouncementMutation();
  return {
    schema: ANNOUNCEMENT_SCHEMA,
    mergeFields: buildAnnouncementMergeFields(),
    buildValues: (announcement) => buildAnnouncementValues(announcement.communityId, announcement),
    scopeName: 'communityId',
    detachValues: ({ addedAttachments }, { attachments }) => ({
      addedAttachments: addedAttachments.filter(
        (file) => !attachments.some(({ id }) => id === file.id),
      ),
    }),
    fetchItem: (id) => getAnnouncement(id).unwrap(),
    createItem: (id, values) =>
      createAnnouncement({ id, communityId: values.communityId, ...buildContent(values) }).unwrap(),
    updateItem: ({ id, version, attachments }, values, editId) =>
      updateAnnouncement({
        id,
        editId,
        expectedVersion: version,
        ...buildContent(values),
        resetAcknowledgements: values.resetAcknowledgements,
        removedAttachmentIds: attachments
          .map((file) => file.id)
          .filter((fileId) => values.removedAttachmentIds.includes(fileId)),
      }).unwrap(),
  };
}
