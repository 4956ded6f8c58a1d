import type { PostResponse } from '../../../api/schema';
import type { QueuedPost } from '../../../reducers/outbox';

const MAX_DEPTH = 3;

export type ThreadItem = { id: string; depth: number } & (
  { post: PostResponse; queued?: undefined } | { post?: undefined; queued: QueuedPost }
);

/** Places each queued reply where the server will put it: after its parent's other replies. */
export function mergeQueuedPosts(posts: PostResponse[], queuedPosts: QueuedPost[]): ThreadItem[] {
  const items: ThreadItem[] = posts.map((post) => ({ id: post.id, depth: post.depth, post }));

  for (const queued of queuedPosts) {
    if (items.some(({ id }) => id === queued.id)) continue;
    const parentIndex = items.findIndex(({ id }) => id === queued.parentId);
    const parent = items[parentIndex];
    const depth = parent ? Math.min(parent.depth + 1, MAX_DEPTH) : 0;
    const nextIndex = items.findIndex((item, index) => index > parentIndex && item.depth < depth);
    items.splice(nextIndex === -1 ? items.length : nextIndex, 0, { id: queued.id, depth, queued });
  }
  return items;
}
