import { useMarkNotificationReadMutation } from '../api/notifications';
import type { NotificationResponse } from '../api/schema';
import type { RootStackParams } from '../constants/routes';
import { usePushScreen } from './usePushScreen';

type NotificationTarget = Pick<NotificationResponse, 'id' | 'refType' | 'refId'> &
  Partial<Pick<NotificationResponse, 'postId' | 'itemCount' | 'communityId'>>;

type Route = {
  [Name in keyof RootStackParams]: [name: Name, params: RootStackParams[Name]];
}[keyof RootStackParams];

function getRoute(target: NotificationTarget): Route {
  const { refType, refId, postId, communityId, itemCount = 1 } = target;
  switch (refType) {
    case 'announcement':
      return ['Announcement', { announcementId: refId }];
    case 'poll':
      return ['Poll', { pollId: refId }];
    case 'event':
      return ['Event', { eventId: refId }];
    case 'thread':
      // Without a postId, a thread opens at the first of its unread posts.
      return [
        'Thread',
        { threadId: refId, postId: postId && itemCount === 1 ? postId : undefined },
      ];
    case 'file':
      return communityId && itemCount > 1
        ? ['Community', { communityId, initialTab: 'Files' }]
        : ['File', { fileId: refId }];
    case 'moderation_action':
      return ['Decisions', { refId }];
    case 'community':
      return ['Community', { communityId: refId }];
    case 'own_join_request':
      return ['AwaitingApproval', { communityId: refId }];
    case 'join_requests':
      return ['JoinRequests', { communityId: refId }];
    case 'reports':
    case 'appeals':
      return ['Moderation', { communityId: refId, initialSection: refType }];
  }
}

/** Returns a function that opens the subject of an inbox alert or a tapped push. */
export function useOpenNotification() {
  const pushScreen = usePushScreen();
  const [markRead] = useMarkNotificationReadMutation();

  return function openNotification(target: NotificationTarget): void {
    const [name, params] = getRoute(target);
    void markRead(target.id);
    pushScreen(name, params);
  };
}
