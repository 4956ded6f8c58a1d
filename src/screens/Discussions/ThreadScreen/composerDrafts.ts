import { useTranslation } from 'react-i18next';
import type { PostResponse } from '../../../api/schema';
import { useConfirm } from '../../../context/ConfirmContext';
import { useDraft } from '../../../hooks/useDraft';
import { useAppStore } from '../../../hooks/useStore';
import { formatUserName } from '../../../i18n/formatNames';
import { draftDeleted, draftSaved, selectDraft } from '../../../reducers/drafts';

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
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const confirm = useConfirm();
  const editKey = getEditKey(threadId);

  /** An open edit occupies the composer, so the user must agree to discard it first. */
  async function openDraft(key: string, values: Partial<ReplyDraft> | EditDraft) {
    if (selectDraft(getState(), editKey)) {
      const isConfirmed = await confirm({
        title: t('drafts.discardTitle'),
        message: t('drafts.discardMessage'),
        confirmLabel: t('drafts.discard'),
      });
      if (!isConfirmed) return;
      dispatch(draftDeleted(editKey));
    }
    dispatch(draftSaved({ key, values }));
  }

  return {
    startReply: ({ id, author }: PostResponse) =>
      openDraft(getReplyKey(threadId), { parent: { id, authorName: formatUserName(author) } }),
    startEdit: ({ id, body }: Pick<PostResponse, 'id' | 'body'>) =>
      openDraft(editKey, { postId: id, body: body ?? '' }),
  };
}
