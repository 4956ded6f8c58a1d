import {
  useCreateAnnouncementMutation,
  useLazyGetAnnouncementQuery,
  useUpdateAnnouncementMutation,
} from '../../../api/announcements';
import type { AnnouncementDetail } from '../../../api/schema';
import type { CreatableResource } from '../../../hooks/useCreateForm';
import { usePhotoUpload } from '../../../hooks/usePhotos';
import { listRemovedAttachmentIds, listUnsavedAttachments } from '../../../utils/attachments';
import { buildImageSelection } from '../../../utils/photos';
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
    ...buildImageSelection(values.photos),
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
  const uploadPhotos = usePhotoUpload();
  return {
    schema: ANNOUNCEMENT_SCHEMA,
    mergeFields: buildAnnouncementMergeFields(),
    buildValues: (announcement) => buildAnnouncementValues(announcement.communityId, announcement),
    scopeName: 'communityId',
    detachValues: (values, { attachments, images }) => ({
      photos: values.photos.filter((photo) => !images.some(({ id }) => id === photo.id)),
      addedAttachments: listUnsavedAttachments(values, attachments),
    }),
    fetchItem: (id) => getAnnouncement(id).unwrap(),
    async createItem(id, values) {
      await uploadPhotos(values.photos, values.communityId);
      return createAnnouncement({
        id,
        communityId: values.communityId,
        ...buildContent(values),
      }).unwrap();
    },
    async updateItem({ id, version, attachments }, values, editId) {
      await uploadPhotos(values.photos, values.communityId);
      return updateAnnouncement({
        id,
        editId,
        expectedVersion: version,
        ...buildContent(values),
        resetAcknowledgements: values.resetAcknowledgements,
        removedAttachmentIds: listRemovedAttachmentIds(values, attachments),
      }).unwrap();
    },
  };
}
