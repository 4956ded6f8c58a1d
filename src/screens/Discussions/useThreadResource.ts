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
import { buildTextSchema } from '../../utils/validation';

const SCHEMA = z.object({
  communityId: z.string(),
  title: buildTextSchema(LIMITS.ThreadCreate.title),
  body: buildTextSchema(LIMITS.ThreadCreate.body),
});

export function useThreadResource(): CreatableResource<z.infer<typeof SCHEMA>, ThreadDetail> {
  const [getThread] = useLazyGetThreadQuery();
  const [createThread] = useCreateThreadMutation();
  const [editThread] = useEditThreadMutation();
  const [editPost] = useEditPostMutation();
  return {
    schema: SCHEMA,
    // Nobody else writes the first message, so nothing is merged and its saved text is not needed.
    mergeFields: { communityId: null, title: null, body: null },
    buildValues: ({ communityId, title }) => ({ communityId, title, body: '' }),
    scopeName: 'communityId',
    fetchItem: (id) => getThread(id).unwrap(),
    createItem: (id, values) => createThread({ id, ...values }).unwrap(),
    async updateItem({ id }, { title, body }) {
      await editThread({ id, title }).unwrap();
      await editPost({ id, threadId: id, body }).unwrap();
    },
  };
}
