import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { discussionsApi } from '../../../api/discussions';
import type { PostResponse, ThreadDetail } from '../../../api/schema';
import { useAppDispatch } from '../../../hooks/useStore';

/** A post is new if it was unread on opening or arrived later. It stays so until the screen closes. */
export function useNewPosts(thread: ThreadDetail) {
  const dispatch = useAppDispatch();
  const [threadAtOpening, setThreadAtOpening] = useState(thread);

  // The screen can open from the cache, whose read state the first response then replaces.
  useEffect(() => {
    const options = { subscribe: false, forceRefetch: true };
    void dispatch(discussionsApi.endpoints.getThread.initiate(thread.id, options)).then(
      ({ data }) => data && setThreadAtOpening(data),
    );
  }, [dispatch, thread.id]);

  const { unreadPostIds, lastActivityAt, lastPostNumber } = threadAtOpening;
  return {
    firstNewPostId: unreadPostIds[0],
    initialPostCount: lastPostNumber,
    isNewPost: ({ id, isOwn, createdAt }: PostResponse) =>
      unreadPostIds.includes(id) || (!isOwn && dayjs(createdAt).isAfter(lastActivityAt)),
  };
}
