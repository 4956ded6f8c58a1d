import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import type { AnnouncementDetail } from '../../../api/schema';
import { buildTextSchema } from '../../../utils/validation';

export const ANNOUNCEMENT_SCHEMA = z.object({
  communityId: z.string(),
  title: buildTextSchema(LIMITS.AnnouncementCreate.title),
  body: buildTextSchema(LIMITS.AnnouncementCreate.body),
  requiresAck: z.boolean(),
  resetAcknowledgements: z.boolean(),
  attachments: z.array(z.object({ id: z.string(), name: z.string(), sizeBytes: z.number() })),
  /** The attachments when editing began. Only changes to these are sent. */
  initialAttachmentIds: z.array(z.string()),
});

export type AnnouncementValues = z.infer<typeof ANNOUNCEMENT_SCHEMA>;

export function buildAnnouncementValues(
  communityId: string,
  announcement?: AnnouncementDetail,
): AnnouncementValues {
  const { title = '', body = '', requiresAck = true, attachments = [] } = announcement ?? {};
  const initialAttachmentIds = attachments.map(({ id }) => id);
  return {
    communityId,
    title,
    body,
    requiresAck,
    attachments,
    initialAttachmentIds,
    resetAcknowledgements: false,
  };
}
