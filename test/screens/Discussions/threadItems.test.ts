import { mergeQueuedPosts } from '../../../src/screens/Discussions/ThreadScreen/threadItems';
import { buildPost, buildQueuedPost, buildRootPost } from '../../builders/discussions';

const POSTS = [
  buildRootPost(),
  buildPost({ id: 'first' }),
  buildPost({ id: 'child', parentId: 'first', depth: 2 }),
  buildPost({ id: 'grandchild', parentId: 'child', depth: 3 }),
  buildPost({ id: 'second' }),
];

it.each([
  { parentId: 'boiler', hasNextPage: false, index: 5, depth: 1 },
  { parentId: 'boiler', hasNextPage: true, index: 1, depth: 1 },
  { parentId: 'first', hasNextPage: true, index: 4, depth: 2 },
  { parentId: 'grandchild', hasNextPage: false, index: 4, depth: 3 },
  { parentId: null, hasNextPage: false, index: 5, depth: 0 },
])(
  'inserts a reply to $parentId at index $index and depth $depth when hasNextPage=$hasNextPage',
  ({ parentId, hasNextPage, index, depth }) => {
    const items = mergeQueuedPosts(POSTS, [buildQueuedPost({ parentId })], hasNextPage);

    expect(items[index]).toMatchObject({ id: 'queued', depth });
  },
);

it.each([false, true])('keeps queued replies in order when hasNextPage=%s', (hasNextPage) => {
  const queuedPosts = [buildQueuedPost({ id: 'earlier' }), buildQueuedPost({ id: 'later' })];

  const items = mergeQueuedPosts(POSTS, queuedPosts, hasNextPage);

  expect(items.flatMap(({ queued }) => queued?.id ?? [])).toEqual(['earlier', 'later']);
});

it('omits a queued reply that the server already lists', () => {
  expect(mergeQueuedPosts(POSTS, [buildQueuedPost({ id: 'second' })], false)).toHaveLength(5);
});
