import { act, screen } from '@testing-library/react-native';
import { buildPost, buildThread } from '../../builders/discussions';
import { restartApp } from '../../support/device';
import { listRequestBodies, server } from '../../support/fakeServer';
import '../../support/listLayout';
import { pullToRefresh } from '../../support/pullToRefresh';
import { advanceTime, pressControl, setOnline } from '../../support/renderApp';
import { buildReplies, renderThread, serveThread } from './renderThread';

const READ_MARKER_URL = '/threads/boiler/read-marker';

function serveUnreadPosts(...postNumbers: number[]) {
  const unreadPostIds = postNumbers.map((number) => `post-${number}`);
  serveThread(
    buildReplies(500),
    buildThread({ lastPostNumber: 501, lastPostId: 'post-500', unreadPostIds }),
  );
}

const waitForJump = () => advanceTime(300).then(() => advanceTime(300));
const listReadPostIds = () =>
  listRequestBodies('put', READ_MARKER_URL).flatMap(({ postIds }) => postIds);

async function openThread() {
  const app = await renderThread();
  await waitForJump();
  return app;
}

async function reopenThread({ navigation }: Awaited<ReturnType<typeof openThread>>) {
  await pressControl('Back');
  act(() => navigation.navigate('Thread', { threadId: 'boiler' }));
  await waitForJump();
}

async function pressJumpButton(label: string) {
  await pressControl(label);
  await waitForJump();
}

it('opens at a divider above the first unread post', async () => {
  serveUnreadPosts(301, 302);

  await openThread();

  const texts = screen.getAllByText(/^(New|Post 30[12])$/);
  expect(texts.map(({ props }) => String(props.children))).toEqual(['New', 'Post 301', 'Post 302']);
});

it('marks only the posts that were on screen as read', async () => {
  serveUnreadPosts(301, 400);
  await openThread();

  await pressControl('Back');

  expect(listReadPostIds()).toEqual(
    [300, 301, 302, 303, 304, 305].map((number) => `post-${number}`),
  );
});

it('sends the read posts again after a failure', async () => {
  serveThread([]);
  const statuses = [500, 204];
  server.onPut(READ_MARKER_URL).reply(() => [statuses.shift() ?? 404, '']);
  await openThread();

  await advanceTime(4000);

  expect(listReadPostIds()).toEqual(['boiler', 'boiler']);
});

it('sends the posts that were read offline at the next connection, after a restart', async () => {
  serveThread([]);
  const { adapters } = await openThread();
  await setOnline(false);
  await pressControl('Back');
  await restartApp(adapters);
  server.resetHistory();

  await setOnline(true);

  expect(listRequestBodies('put', READ_MARKER_URL)).toEqual([{ postIds: ['boiler'] }]);
});

it('keeps a post marked as new after the server has recorded it as read', async () => {
  serveUnreadPosts(301, 302);
  const { adapters } = await openThread();
  serveUnreadPosts();

  act(() =>
    adapters.socket.emitMessage({ type: 'post.updated', communityId: 'elm', refId: 'boiler' }),
  );
  await advanceTime(6000);

  expect(screen.getAllByLabelText('New message')).toHaveLength(2);
});

it('marks a post that arrives while the thread is open', async () => {
  serveThread([]);
  await openThread();
  serveThread([buildPost({ createdAt: '2027-01-08T14:01:00Z' })]);

  await pullToRefresh();

  expect(screen.getAllByLabelText('New message')).toHaveLength(1);
});

it('reaches each new post with "Next new", which then disappears', async () => {
  serveUnreadPosts(20, 250, 480);
  await openThread();

  await pressJumpButton('Next new');
  await pressJumpButton('Next new');

  expect(screen.getByText('Post 480')).toBeOnTheScreen();
  expect(screen.queryByText('Next new')).not.toBeOnTheScreen();
});

it('still offers the skipped new posts after "Go to end"', async () => {
  serveUnreadPosts(20, 250);
  await openThread();

  await pressJumpButton('Go to end');

  expect(screen.getByText('Post 500')).toBeOnTheScreen();
  expect(screen.getByText('Next new')).toBeOnTheScreen();
});

it('reopens at the first unread post of the server, not of the cache', async () => {
  serveUnreadPosts(20, 250);
  const app = await openThread();
  serveUnreadPosts(480);

  await reopenThread(app);

  expect(screen.getByText('Post 480')).toBeOnTheScreen();
});

it('reopens offline at the posts that the phone has', async () => {
  serveUnreadPosts(250, 480);
  const app = await openThread();
  await setOnline(false);

  await reopenThread(app);

  expect(screen.getByText('Post 250')).toBeOnTheScreen();
});
