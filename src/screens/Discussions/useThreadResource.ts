import { z } from 'zod';
import {
  useCreateThreadMutation,
  useEditPostMutation,
  useEditThreadMutation,
  useLazyGetThreadQuery,
} from '../../api/discussions';
import { LIMITS } from '../../api/limits';
import type { ThreadDetail } from '../../api/schema';
import type { CreatableResource } from '../../hooks/useCreateForm';
import { usePhotoUpload } from '../../hooks/usePhotos';
import { DRAFT_PHOTOS_SCHEMA } from '../../utils/photos';
import { buildTextSchema } from '../../utils/validation';

const SCHEMA = z.object({
  communityId: z.string(),
  title: buildTextSchema(LIMITS.ThreadCreate.title),
  body: buildTextSchema(LIMITS.ThreadCreate.body),
  mentions: z.array(z.object({ userId: z.string(), name: z.string() })),
  photos: DRAFT_PHOTOS_SCHEMA,
});

export function useThreadResource(): CreatableResource<z.infer<typeof SCHEMA>, ThreadDetail> {
  const [getThread] = useLazyGetThreadQuery();
  const [createThread] = useCreateThreadMutation();
  const [editThread] = useEditThreadMutation();
  const [editPost] = useEditPostMutation();
  const uploadPhotos = usePhotoUpload();
  return {
    schema: SCHEMA,
    // Nobody else writes the first message, so nothing is merged and its saved text is not needed.
    mergeFields: { communityId: null, title: null, body: null, mentions: null, photos: null },
    buildValues: ({ communityId, title }) => ({
      communityId,
      title,
      body: '',
      mentions: [],
      photos: [],
    }),
    scopeName: 'communityId',
    fetchItem: (id) => getThread(id).unwrap(),
    detachValues: () => ({ photos: [] }),
    async createItem(id, values) {
      await uploadPhotos(values.photos, values.communityId);
      return createThread({ id, ...values }).unwrap();
    },
    async updateItem({ id }, { title, ...message }) {
      await editThread({ id, title }).unwrap();
      await editPost({ id, threadId: id, ...message }).unwrap();
    },
  };
}
