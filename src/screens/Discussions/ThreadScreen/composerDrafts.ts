import type { PostResponse } from '../../../api/schema';
import { useDraft } from '../../../hooks/useDraft';
import { useAppDispatch } from '../../../hooks/useStore';
import { formatUserName } from '../../../i18n/formatNames';
import { draftSaved } from '../../../reducers/drafts';

type ReplyDraft = { body: string; parent: { id: string; authorName: string } | null };
/** Separate from the reply, so that editing a post does not replace an unsent reply. */
type EditDraft = { body: string; postId: string | null };

const EMPTY_REPLY: ReplyDraft = { body: '', parent: null };
const EMPTY_EDIT: EditDraft = { body: '', postId: null };

const getReplyKey = (threadId: string) => `reply:${threadId}`;
const getEditKey = (threadId: string) => `postEdit:${threadId}`;

export function useComposerDrafts(threadId: string) {
  return {
    reply: useDraft(getReplyKey(threadId), EMPTY_REPLY),
    edit: useDraft(getEditKey(threadId), EMPTY_EDIT),
  };
}

/** Writes the drafts without subscribing to them, so that typing does not re-render the posts. */
export function useComposerActions(threadId: string) {
  const dispatch = useAppDispatch();
  return {
    startReply({ id, author }: PostResponse) {
      const values: Partial<ReplyDraft> = { parent: { id, authorName: formatUserName(author) } };
      dispatch(draftSaved({ key: getReplyKey(threadId), values }));
    },
    startEdit({ id, body }: PostResponse) {
      const values: EditDraft = { postId: id, body: body ?? '' };
      dispatch(draftSaved({ key: getEditKey(threadId), values }));
    },
  };
}
