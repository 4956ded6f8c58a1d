import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import type { AnnouncementDetail, AnnouncementTextResponse } from '../../../api/schema';
import { formatImageLabel } from '../../../components/images/formatImageLabel';
import { i18n } from '../../../i18n';
import { ATTACHMENT_CHANGES_SCHEMA } from '../../../utils/attachments';
import type { MergeField, MergeFields } from '../../../utils/merge';
import { buildImageSelection, DRAFT_PHOTOS_SCHEMA } from '../../../utils/photos';
import {
  checkTranslations,
  buildTranslationMergeFields,
  NEW_TEXT_VALUES,
  readTextValues,
  restoreOriginal,
  TEXT_SCHEMA_FIELDS,
  type TranslatedField,
} from '../../../utils/translationValues';
import { buildTextSchema } from '../../../utils/validation';

export function listAnnouncementTextFields({
  title,
  body,
}: AnnouncementTextResponse): TranslatedField[] {
  const limits = LIMITS.AnnouncementTranslationRequest;
  return [
    {
      key: 'title',
      kind: 'title',
      label: i18n.t('common.title'),
      original: title,
      limits: limits.title,
    },
    {
      key: 'body',
      kind: 'formatted',
      label: i18n.t('common.message'),
      original: body,
      limits: limits.body,
    },
  ];
}

export const ANNOUNCEMENT_SCHEMA = z
  .object({
    communityId: z.string(),
    title: buildTextSchema(LIMITS.AnnouncementCreate.title),
    body: buildTextSchema(LIMITS.AnnouncementCreate.body),
    requiresAck: z.boolean(),
    resetAcknowledgements: z.boolean(),
    ...ATTACHMENT_CHANGES_SCHEMA.shape,
    photos: DRAFT_PHOTOS_SCHEMA,
    ...TEXT_SCHEMA_FIELDS,
  })
  .superRefine((values, context) =>
    checkTranslations(values, listAnnouncementTextFields(values), context),
  );

export type AnnouncementValues = z.infer<typeof ANNOUNCEMENT_SCHEMA>;

export function buildAnnouncementValues(
  communityId: string,
  announcement?: AnnouncementDetail,
): AnnouncementValues {
  const original = announcement && restoreOriginal(announcement);
  const { title = '', body = '', requiresAck = true } = original ?? {};
  const textValues = original
    ? readTextValues(original, listAnnouncementTextFields(original), (text) => ({
        title: text.title,
        body: text.body,
      }))
    : NEW_TEXT_VALUES;
  return {
    ...textValues,
    communityId,
    title,
    body,
    requiresAck,
    resetAcknowledgements: false,
    addedAttachments: [],
    removedAttachmentIds: [],
    photos: announcement?.images ?? [],
  };
}

export function buildAnnouncementMergeFields(): MergeFields<AnnouncementValues> {
  const message: MergeField<AnnouncementValues> = {
    label: i18n.t('common.message'),
    formatValue: ({ body }) => body,
    getContent: ({ body, textFormat }) => [body, textFormat],
  };
  return {
    communityId: null,
    title: { label: i18n.t('common.title'), formatValue: ({ title }) => title },
    body: message,
    textFormat: message,
    ...buildTranslationMergeFields(),
    requiresAck: {
      label: i18n.t('announcements.requiresAck'),
      formatValue: ({ requiresAck }) => requiresAck,
    },
    resetAcknowledgements: null,
    addedAttachments: null,
    removedAttachmentIds: null,
    photos: {
      label: i18n.t('photos.title'),
      formatValue: ({ photos }) =>
        photos.map((_photo, index) => formatImageLabel(photos, index)).join('\n'),
      getContent: ({ photos }) => buildImageSelection(photos),
    },
  };
}
