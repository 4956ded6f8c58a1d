import { useTranslation } from 'react-i18next';
import { OutboxStatus } from '../../../components/content/OutboxStatus';
import { useSession } from '../../../context/SessionContext';
import type { QueuedPost } from '../../../reducers/outbox';
import { MessageLayout } from './MessageLayout';

export function QueuedPostView({ post }: { post: QueuedPost }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  return (
    <MessageLayout avatarName={profile?.displayName} name={t('common.you')} body={post.body}>
      <OutboxStatus item={post} />
    </MessageLayout>
  );
}
