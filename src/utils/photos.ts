import { z } from 'zod';

export const DRAFT_PHOTOS_SCHEMA = z.array(
  z.object({
    id: z.string(),
    width: z.number(),
    height: z.number(),
    description: z.string(),
    /** The photo is in the photo store. Its upload gives the server's image the same id. */
    isLocal: z.boolean().optional(),
  }),
);

export type DraftPhoto = z.infer<typeof DRAFT_PHOTOS_SCHEMA>[number];

export function buildImageSelection(photos: DraftPhoto[]) {
  return {
    imageIds: photos.map(({ id }) => id),
    imageDescriptions: photos.map(({ id, description }) => ({ imageId: id, text: description })),
  };
}
