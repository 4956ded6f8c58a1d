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

/** A stored list that lacks `postId` opens where it opened last. */
function findOfflinePosition(
  responses: OfflineResponses,
  threadId: string,
  postId: string | undefined,
): ListPosition | undefined {
  const list = findLatestStoredList(responses, threadId);
  if (!list) return undefined;
  const { pages } = POST_LIST_DATA.parse(list.data);
  const hasPost = pages.some(({ items }) => items.some(({ id }) => id === postId));
  return { fromPostId: list.fromPostId, postId: hasPost ? postId : list.fromPostId };
}

/** Opens the list at `initialPostId`, or offline at the part of the thread that the phone has. */
export function useInitialPosition(
  threadId: string,
  initialPostId: string | undefined,
  postCount: number,
): ListPosition {
  const { getState } = useAppStore();
  // The root post, at the beginning, has the thread's id.
  const postId = initialPostId === threadId ? undefined : initialPostId;
  const fromPostId = postCount > POST_PAGE_SIZE ? postId : undefined;
  const [offlinePosition] = useState(() =>
    selectIsOnline(getState())
      ? undefined
      : findOfflinePosition(selectOfflineResponses(getState()), threadId, postId),
  );
  return useMemo(
    () => offlinePosition ?? { fromPostId, postId },
    [offlinePosition, fromPostId, postId],
  );
}
