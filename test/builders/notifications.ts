import type { NotificationResponse } from '../../src/api/schema';

export function buildNotification(
  overrides: Partial<NotificationResponse> = {},
): NotificationResponse {
  return {
    id: 'notification-1',
    kind: 'announcement_published',
    category: 'announcements',
    refType: 'announcement',
    refId: 'water',
    postId: null,
    itemCount: 1,
    communityId: 'elm',
    communityName: 'Elm St Tenants',
    title: 'Water off Tuesday',
    authorName: null,
    taskTitles: [],
    createdAt: '2027-01-08T13:00:00Z',
    readAt: null,
    ...overrides,
  };
}
