import { useMarkNotificationReadMutation } from '../api/notifications';
import { useOpenContent } from './useOpenContent';
import { usePushScreen } from './usePushScreen';

type NotificationTarget = {
  id: string;
  kind: string;
  refId: string;
  postId?: string | null;
};

/** Returns a function that opens the subject of an inbox alert or a tapped push. */
export function useOpenNotification() {
  const pushScreen = usePushScreen();
  const openContent = useOpenContent();
  const [markRead] = useMarkNotificationReadMutation();

  function openTarget({ kind, refId, postId }: NotificationTarget) {
    if (kind.startsWith('announcement_')) return openContent('announcement', refId);
    if (kind.startsWith('poll_')) return openContent('poll', refId);
    if (kind.startsWith('event_')) return openContent('event', refId);

    switch (kind) {
      case 'reply_posted':
        return pushScreen('Thread', { threadId: refId, postId: postId ?? undefined });
      case 'file_uploaded':
        return openContent('file', refId);
      case 'join_requested':
        return pushScreen('JoinRequests', { communityId: refId });
      case 'join_approved':
        return pushScreen('Community', { communityId: refId });
      case 'report_filed':
      case 'content_auto_hidden':
        return pushScreen('Moderation', { communityId: refId });
      case 'appeal_filed':
        return pushScreen('Moderation', { communityId: refId, initialSection: 'appeals' });
      default:
        return pushScreen('Decisions', { refId });
    }
  }

  return function openNotification(target: NotificationTarget): void {
    void markRead(target.id);
    openTarget(target);
  };
}
