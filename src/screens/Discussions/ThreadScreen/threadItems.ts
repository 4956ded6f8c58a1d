import type { PostResponse } from '../../../api/schema';
import type { Message, OutboxItem, QueuedPost } from '../../../reducers/outbox';

const MAX_DEPTH = 3;

export type ThreadItem = { id: string; depth: number } & (
  { post: PostResponse; queued?: undefined } | { post?: undefined; queued: QueuedPost }
);

export function convertToMessage({ body, mentions, images }: PostResponse): Message {
  return { body: body ?? '', mentions, photos: images };
}

export function listQueuedPosts(outbox: OutboxItem[], threadId: string): QueuedPost[] {
  return outbox.filter((item) => item.kind === 'post').filter((post) => post.threadId === threadId);
}

/**
 * Inserts each queued reply where the server will: after its parent's other replies. While those
 * continue on the next page, it precedes them, because each loaded page would push it out of view.
 */
export function mergeQueuedPosts(
  posts: PostResponse[],
  queuedPosts: QueuedPost[],
  hasNextPage: boolean,
): ThreadItem[] {
  const items: ThreadItem[] = posts.map((post) => ({ id: post.id, depth: post.depth, post }));

  for (const queued of queuedPosts) {
    if (items.some(({ id }) => id === queued.id)) continue;
    const parentIndex = items.findIndex(({ id }) => id === queued.parentId);
    const parent = items[parentIndex];
    const depth = parent ? Math.min(parent.depth + 1, MAX_DEPTH) : 0;
    const findIndexAfterParent = (predicate: (item: ThreadItem) => boolean) =>
      items.findIndex((item, index) => index > parentIndex && predicate(item));
    const endIndex = findIndexAfterParent((item) => item.depth < depth);
    const nextIndex =
      endIndex === -1 && hasNextPage ? findIndexAfterParent((item) => !item.queued) : endIndex;
    items.splice(nextIndex === -1 ? items.length : nextIndex, 0, { id: queued.id, depth, queued });
  }
  return items;
}
