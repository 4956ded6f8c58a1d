import { useMemo, useState } from 'react';
import { z } from 'zod';
import { discussionsApi, POST_PAGE_SIZE } from '../../../api/discussions';
import { type OfflineResponses, selectOfflineResponses } from '../../../api/offlineCache';
import { useAppStore } from '../../../hooks/useStore';
import { selectIsOnline } from '../../../reducers/connectivity';

export type ListPosition = {
  /** The post around which the list is loaded. Without it, the list starts at the beginning. */
  fromPostId?: string;
  /** The post to scroll to. */
  postId?: string;
};

const POST_LIST_ARGUMENT = z.object({ threadId: z.string(), fromPostId: z.string().optional() });
const POST_LIST_DATA = z.object({
  pages: z.array(z.object({ items: z.array(z.object({ id: z.string() })) })),
});

function findLatestStoredList(responses: OfflineResponses, threadId: string) {
  return Object.values(responses)
    .filter(({ endpointName }) => endpointName === discussionsApi.endpoints.listPosts.name)
    .sort((first, second) => second.fetchTime - first.fetchTime)
    .map(({ arg, data }) => ({ ...POST_LIST_ARGUMENT.parse(arg), data }))
    .find((list) => list.threadId === threadId);
}

function containsPost(data: unknown, postId: string | undefined): boolean {
  const { pages } = POST_LIST_DATA.parse(data);
  return pages.some(({ items }) => items.some(({ id }) => id === postId));
}

/** Opens the list at `initialPostId`, or offline at the part of the thread that the phone has. */
export function useInitialPosition(
  threadId: string,
  initialPostId: string | undefined,
  postCount: number,
): ListPosition {
  const { getState } = useAppStore();
  const [offlineList] = useState(() =>
    selectIsOnline(getState())
      ? undefined
      : findLatestStoredList(selectOfflineResponses(getState()), threadId),
  );
  // The root post, at the beginning, has the thread's id.
  const postId = initialPostId === threadId ? undefined : initialPostId;
  const hasSeveralPages = postCount > POST_PAGE_SIZE;
  return useMemo(() => {
    if (!offlineList) return { fromPostId: hasSeveralPages ? postId : undefined, postId };
    const { fromPostId, data } = offlineList;
    return { fromPostId, postId: containsPost(data, postId) ? postId : fromPostId };
  }, [offlineList, hasSeveralPages, postId]);
}
