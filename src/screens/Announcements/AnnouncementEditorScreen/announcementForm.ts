import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import type { AnnouncementDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import type { MergeFields } from '../../../utils/merge';
import { buildTextSchema } from '../../../utils/validation';

export const ANNOUNCEMENT_SCHEMA = z.object({
  communityId: z.string(),
  title: buildTextSchema(LIMITS.AnnouncementCreate.title),
  body: buildTextSchema(LIMITS.AnnouncementCreate.body),
  requiresAck: z.boolean(),
  resetAcknowledgements: z.boolean(),
  // Changes instead of the whole list, so that another organizer's attachments stay.
  addedAttachments: z.array(z.object({ id: z.string(), name: z.string(), sizeBytes: z.number() })),
  removedAttachmentIds: z.array(z.string()),
});

export type AnnouncementValues = z.infer<typeof ANNOUNCEMENT_SCHEMA>;

export function buildAnnouncementValues(
  communityId: string,
  announcement?: AnnouncementDetail,
): AnnouncementValues {
  const { title = '', body = '', requiresAck = true } = announcement ?? {};
  return {
    communityId,
    title,
    body,
    requiresAck,
    resetAcknowledgements: false,
    addedAttachments: [],
    removedAttachmentIds: [],
  };
}

export function buildAnnouncementMergeFields(): MergeFields<AnnouncementValues> {
  return {
    communityId: null,
    title: { label: i18n.t('common.title'), formatValue: ({ title }) => title },
    body: { label: i18n.t('common.message'), formatValue: ({ body }) => body },
    requiresAck: {
      label: i18n.t('announcements.requiresAck'),
      formatValue: ({ requiresAck }) => requiresAck,
    },
    resetAcknowledgements: null,
    addedAttachments: null,
    removedAttachmentIds: null,
  };
}
