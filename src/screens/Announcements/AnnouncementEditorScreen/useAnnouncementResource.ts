import {
  useCreateAnnouncementMutation,
  useLazyGetAnnouncementQuery,
  useUpdateAnnouncementMutation,
} from '../../../api/announcements';
import type { AnnouncementDetail } from '../../../api/schema';
import type { CreatableResource } from '../../../hooks/useCreateForm';
import {
  ANNOUNCEMENT_SCHEMA,
  type AnnouncementValues,
  buildAnnouncementMergeFields,
  buildAnnouncementValues,
} from './announcementForm';

function buildContent({ title, body, requiresAck, addedAttachments }: AnnouncementValues) {
  return { title, body, requiresAck, attachmentIds: addedAttachments.map(({ id }) => id) };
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
