import { z } from 'zod';

/** Changes instead of the whole list, so that another organizer's attachments stay. */
export const ATTACHMENT_CHANGES_SCHEMA = z.object({
  addedAttachments: z.array(z.object({ id: z.string(), name: z.string(), sizeBytes: z.number() })),
  removedAttachmentIds: z.array(z.string()),
});

export type AttachmentChanges = z.infer<typeof ATTACHMENT_CHANGES_SCHEMA>;
type SavedFiles = { id: string }[];

export function listUnsavedAttachments(changes: AttachmentChanges, savedFiles: SavedFiles) {
  return changes.addedAttachments.filter((file) => !savedFiles.some(({ id }) => id === file.id));
}

export function listRemovedAttachmentIds(changes: AttachmentChanges, savedFiles: SavedFiles) {
  return savedFiles.map(({ id }) => id).filter((id) => changes.removedAttachmentIds.includes(id));
}
