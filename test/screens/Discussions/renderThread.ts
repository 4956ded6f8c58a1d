import { screen } from '@testing-library/react-native';
import type { PostResponse } from '../../../src/api/schema';
import { buildPage, MARIA } from '../../builders/common';
import { buildPost, buildRootPost, buildThread } from '../../builders/discussions';
import { server } from '../../support/fakeServer';
import { advanceTime, pressControl, renderScreen, typeText } from '../../support/renderApp';

export const MUTED_THREAD = buildThread({
  mute: { actionId: 'action', until: '2027-01-15T20:00:00Z' },
});
export const POSTS_URL = '/threads/boiler/posts';

export function buildReplies(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPost({ id: `post-${index + 1}`, body: `Post ${index + 1}` }),
  );
}

/** Serves the root post and `replies` in pages. An accepted reply is appended to `replies`. */
export function serveThread(
  replies: PostResponse[],
  thread = buildThread({ lastPostNumber: replies.length + 1 }),
) {
  server.onGet('/threads/boiler').reply(200, thread);
  server.onPut('/threads/boiler/read-marker').reply(204, '');
  server.onGet(POSTS_URL).reply(({ params: { cursor, fromPostId, leadingCount = 0, limit } }) => {
    const posts = [buildRootPost(), ...replies];
    const findPostIndex = (postId = 'boiler') => posts.findIndex(({ id }) => id === postId);
    if (findPostIndex(fromPostId) === -1) return [404, { code: 'not_found' }];
    const startIndex = Math.max(findPostIndex(fromPostId) - leadingCount, findPostIndex(cursor));
    const endIndex = startIndex + limit;
    const earlierPosts = cursor ? [] : posts.slice(0, startIndex).slice(-limit);
    const earlierPage = earlierPosts[0]
      ? { fromPostId: earlierPosts[0].id, limit: earlierPosts.length }
      : null;
    return [
      200,
      { ...buildPage(posts.slice(startIndex, endIndex), posts[endIndex]?.id), earlierPage },
    ];
  });
  server.onPost(POSTS_URL).reply(({ data }) => {
    const post = buildPost({ ...JSON.parse(data), author: MARIA, isOwn: true });
    replies.push(post);
    return [201, post];
  });
}

export async function renderThread(postId?: string) {
  const app = await renderScreen('Thread', { threadId: 'boiler', postId });
  await advanceTime();
  return app;
}

export async function sendReply(body: string) {
  await typeText('Write a reply', body);
  await pressControl('Send');
}

export const getComposer = () => screen.getByLabelText('Write a reply');
