import { useTranslation } from 'react-i18next';
import type { ThreadDetail } from '../../../api/schema';
import { OutboxStatus } from '../../../components/content/OutboxStatus';
import { useSession } from '../../../context/SessionContext';
import type { QueuedPost } from '../../../reducers/outbox';
import { useComposerActions } from './composerDrafts';
import { MessageLayout } from './MessageLayout';

export function QueuedPostView({ thread, post }: { thread: ThreadDetail; post: QueuedPost }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { startEdit } = useComposerActions(thread.id);
  return (
    <MessageLayout author={profile} name={t('common.you')} message={post}>
      <OutboxStatus item={post} onEdit={thread.mute ? undefined : () => startEdit(post.id, post)} />
    </MessageLayout>
  );
}
