import { useMemo, useState } from 'react';
import { baseApi } from '../../../api/baseApi';
import { discussionsApi, useListPostsInfiniteQuery } from '../../../api/discussions';
import { flattenPages } from '../../../api/paging';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { selectIsOnline } from '../../../reducers/connectivity';
import { selectOutbox, selectOutboxEntry } from '../../../reducers/outbox';
import { describeFailure } from '../../../utils/errors';
import { showErrorToast } from '../../../utils/feedback';
import { listQueuedPosts, mergeQueuedPosts } from './threadItems';
import type { ListPosition } from './useInitialPosition';
import { useOwnReplyListener } from './useOwnReplyListener';

/** Lists the posts around the current position, with the thread's queued replies. */
export function useThreadItems(threadId: string, initialPosition: ListPosition) {
  const { dispatch, getState } = useAppStore();
  const [requestedPosition, setRequestedPosition] = useState<ListPosition>();
  const position = requestedPosition ?? initialPosition;
  const { fromPostId } = position;
  const query = useListPostsInfiniteQuery({ threadId, fromPostId });
  const { currentData, hasNextPage } = query;
  const outbox = useAppSelector(selectOutbox);
  const items = useMemo(
    () =>
      mergeQueuedPosts(flattenPages(currentData), listQueuedPosts(outbox, threadId), hasNextPage),
    [currentData, hasNextPage, outbox, threadId],
  );

  /** Reads the store, which can be ahead of the rendered `items`. */
  function isInLoadedPages(postId: string): boolean {
    const list = discussionsApi.endpoints.listPosts.select({ threadId, fromPostId })(getState());
    const isWholeThread = list.data !== undefined && !list.hasNextPage && !list.hasPreviousPage;
    return isWholeThread || flattenPages(list.data).some(({ id }) => id === postId);
  }

  function restartList(postId?: string) {
    if (selectIsOnline(getState())) setRequestedPosition({ fromPostId: postId, postId });
    else showErrorToast(describeFailure('offline'));
  }

  function showPost(postId: string) {
    const isListed = selectOutboxEntry(getState(), postId) || isInLoadedPages(postId);
    if (isListed) setRequestedPosition({ fromPostId, postId });
    else restartList(postId);
  }

  async function loadEarlierPosts() {
    // RTK Query drops a request for another page while a refetch runs.
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    await query.fetchPreviousPage().unwrap();
  }

  useOwnReplyListener(threadId, showPost);
  return { query, items, position, showPost, loadEarlierPosts, showFromStart: () => restartList() };
}
