import { useTranslation } from 'react-i18next';
import type { PostResponse } from '../../../api/schema';
import { useConfirm } from '../../../context/ConfirmContext';
import { useDraft } from '../../../hooks/useDraft';
import { useAppStore } from '../../../hooks/useStore';
import { formatUserName } from '../../../i18n/formatNames';
import { draftDeleted, draftSaved, selectDraft } from '../../../reducers/drafts';
import type { Message } from '../../../reducers/outbox';

type ReplyDraft = Required<Message> & { parent: { id: string; authorName: string } | null };
/** Separate from the reply, so that editing a post does not replace an unsent reply. */
type EditDraft = Required<Message> & { postId: string | null };

const EMPTY_MESSAGE = { body: '', mentions: [], photos: [] };
const EMPTY_REPLY: ReplyDraft = { ...EMPTY_MESSAGE, parent: null };
const EMPTY_EDIT: EditDraft = { ...EMPTY_MESSAGE, postId: null };

const getReplyKey = (threadId: string) => `reply:${threadId}`;
const getEditKey = (threadId: string) => `postEdit:${threadId}`;

export function useComposerDrafts(threadId: string) {
  const reply = useDraft(getReplyKey(threadId), EMPTY_REPLY);
  const edit = useDraft(getEditKey(threadId), EMPTY_EDIT);
  return { reply, edit, activeDraft: edit.values.postId ? edit : reply };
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
    startEdit: (postId: string, { body, mentions = [], photos = [] }: Message) =>
      openDraft(editKey, { postId, body, mentions, photos }),
  };
}
