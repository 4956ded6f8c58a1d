import { fireEvent, screen } from '@testing-library/react-native';
import type { NotificationResponse } from '../../../src/api/schema';
import { buildPage } from '../../builders/common';
import { buildNotification } from '../../builders/notifications';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pullToRefresh } from '../../support/pullToRefresh';
import { advanceTime, pressControl, renderScreen } from '../../support/renderApp';

// Metro bundles this source. Jest would load the CommonJS build, whose callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const READ_URL = '/notifications/notification-1/read';

function serveNotifications(...notifications: NotificationResponse[]) {
  const count = notifications.filter(({ readAt }) => readAt === null).length;
  server.onGet('/notifications').reply(200, buildPage(notifications));
  server.onGet('/notifications/unread-count').reply(200, { count });
}

function renderInbox(...notifications: NotificationResponse[]) {
  serveNotifications(...notifications);
  server.onPut(/\/read$/).reply(204, '');
  return renderScreen('Tabs', { screen: 'Inbox' });
}

it('explains an empty inbox', async () => {
  await renderInbox();

  expect(screen.getByText('No alerts')).toBeOnTheScreen();
});

it.each([
  ['2027-01-08T05:00:00Z', 'Today'],
  ['2027-01-08T04:59:00Z', 'Earlier'],
])('lists an alert of %s under "%s" in New York', async (createdAt, expectedHeading) => {
  await renderInbox(buildNotification({ createdAt }));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it.each<[Partial<NotificationResponse>, string]>([
  [{ kind: 'announcement_published' }, 'New announcement'],
  [{ kind: 'reply_posted', authorName: 'Dana' }, 'Reply from Dana'],
  [{ kind: 'reply_posted', authorName: 'Dana', itemCount: 3 }, '3 new replies'],
  [{ kind: 'member_mentioned', authorName: 'Dana' }, 'Dana mentioned you'],
  [{ kind: 'thread_created', authorName: 'Dana' }, 'New discussion'],
  [{ kind: 'file_uploaded', title: '', itemCount: 40 }, '40 new files'],
  [{ kind: 'member_muted', title: '' }, 'You were muted'],
])('describes %j as "%s"', async (overrides, expectedText) => {
  await renderInbox(buildNotification(overrides));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each<[Partial<NotificationResponse>, string, object | undefined]>([
  [{ refType: 'announcement' }, 'Announcement', { announcementId: 'target' }],
  [{ refType: 'thread', postId: 'reply' }, 'Thread', { threadId: 'target', postId: 'reply' }],
  [{ refType: 'file' }, 'File', { fileId: 'target' }],
  [{ refType: 'file', itemCount: 40 }, 'Files', undefined],
])('opens %j in the %s screen', async (overrides, name, params) => {
  const { navigation } = await renderInbox(buildNotification({ ...overrides, refId: 'target' }));

  await pressControl(/Water off Tuesday/);

  expect(navigation.getCurrentRoute()).toMatchObject({ name, params });
});

it.each([
  ['Mark as read', READ_URL],
  ['Mark all read', '/notifications/read'],
])('clears the unread state and the badge on "%s"', async (label, expectedUrl) => {
  await renderInbox(buildNotification());
  await screen.findByHintText('1 unread');
  serveNotifications(buildNotification({ readAt: '2027-01-08T15:00:00Z' }));

  await pressControl(label);

  expect(listRequestBodies('put', expectedUrl)).toHaveLength(1);
  expect(screen.queryByLabelText('Mark as read')).not.toBeOnTheScreen();
  expect(screen.queryByHintText('1 unread')).not.toBeOnTheScreen();
});

it.each(['press', 'swipeableOpen'])('marks an alert read on %s', async (eventName) => {
  await renderInbox(buildNotification());

  fireEvent(await screen.findByText('Water off Tuesday'), eventName);
  await advanceTime();

  expect(listRequestBodies('put', READ_URL)).toHaveLength(1);
});

it('updates the badge on refresh', async () => {
  await renderInbox();
  serveNotifications(buildNotification());

  await pullToRefresh();

  expect(screen.getByHintText('1 unread')).toBeOnTheScreen();
});
