import { useState } from 'react';
import { baseApi } from '../../../api/baseApi';
import { useListPostsInfiniteQuery } from '../../../api/discussions';
import { flattenPages } from '../../../api/paging';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { type QueuedPost, selectOutbox } from '../../../reducers/outbox';
import { mergeQueuedPosts } from './threadItems';

/** Lists the posts and queued replies of a thread, and loads the focused post if it is missing. */
export function useThreadItems(threadId: string, initialPostId?: string) {
  const dispatch = useAppDispatch();
  const [fromPostId, setFromPostId] = useState<string>();
  const [focusedPostId, setFocusedPostId] = useState(initialPostId);
  const query = useListPostsInfiniteQuery({ threadId, fromPostId });
  const queuedPosts = useAppSelector(selectOutbox).filter(
    (item): item is QueuedPost => item.kind === 'post' && item.threadId === threadId,
  );
  const items = mergeQueuedPosts(flattenPages(query.currentData), queuedPosts, query.hasNextPage);
  const focusedItem = items.find(({ id }) => id === focusedPostId);

  // A reply takes the focus when it is sent or retried.
  const pendingPostId = queuedPosts.filter(({ failureCode }) => !failureCode).at(-1)?.id;
  const [previousPendingPostId, setPreviousPendingPostId] = useState(pendingPostId);
  if (pendingPostId !== previousPendingPostId) {
    setPreviousPendingPostId(pendingPostId);
    if (pendingPostId) setFocusedPostId(pendingPostId);
  }
  // A refused reply can be discarded, and the server would reject its id as fromPostId.
  if (focusedItem?.queued?.failureCode) setFocusedPostId(pendingPostId);

  // A post outside the loaded pages is reached by restarting the list at that post.
  const hasUnloadedPosts =
    query.isSuccess && !query.isFetching && (query.hasNextPage || query.hasPreviousPage);
  if (focusedPostId && !focusedItem && hasUnloadedPosts && fromPostId !== focusedPostId) {
    setFromPostId(focusedPostId);
  }

  async function loadEarlierPosts() {
    // RTK Query drops a request for another page while a refetch runs.
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    await query.fetchPreviousPage().unwrap();
  }

  function showFromStart() {
    setFocusedPostId(undefined);
    setFromPostId(undefined);
  }

  return {
    query,
    items,
    focusedItem,
    focusPost: setFocusedPostId,
    loadEarlierPosts,
    showFromStart,
  };
}
