import { randomUUID } from 'expo-crypto';
import { useEditPostMutation } from '../../../api/discussions';
import type { ThreadDetail } from '../../../api/schema';
import { useAction } from '../../../hooks/useAction';
import { usePhotoUpload } from '../../../hooks/usePhotos';
import { useAppStore } from '../../../hooks/useStore';
import {
  itemQueued,
  type Message,
  queuedPostEdited,
  selectOutboxEntry,
} from '../../../reducers/outbox';
import { useComposerDrafts } from './composerDrafts';

/** Saves the thread's open edit, or else queues its reply. */
export function useSendMessage(thread: ThreadDetail) {
  const { id: threadId, communityId } = thread;
  const { dispatch, getState } = useAppStore();
  const { reply, edit, activeDraft } = useComposerDrafts(threadId);
  const [editPost] = useEditPostMutation();
  const uploadPhotos = usePhotoUpload();

  async function saveEdit(id: string, message: Required<Message>) {
    if (selectOutboxEntry(getState(), id)?.kind === 'post') {
      dispatch(queuedPostEdited({ id, communityId, ...message }));
      return;
    }
    await uploadPhotos(message.photos, communityId);
    await editPost({ id, threadId, ...message }).unwrap();
  }

  function queueReply(message: Message) {
    // The root post of a general thread has the thread's id.
    const rootPostId = thread.subjectType === 'general' ? threadId : null;
    dispatch(
      itemQueued({
        kind: 'post',
        id: randomUUID(),
        threadId,
        communityId,
        subjectTitle: thread.title,
        parentId: reply.values.parent?.id ?? rootPostId,
        ...message,
      }),
    );
  }

  return useAction(async () => {
    const { body, mentions, photos } = activeDraft.values;
    const message = { body: body.trim(), mentions, photos };
    if (edit.values.postId) await saveEdit(edit.values.postId, message);
    else queueReply(message);
    activeDraft.clearValues();
  });
}
