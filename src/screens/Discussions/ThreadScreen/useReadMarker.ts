import { useFocusEffect } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useRef, useState } from 'react';
import { baseApi } from '../../../api/baseApi';
import { discussionsApi, UNREAD_COUNT_TAGS } from '../../../api/discussions';
import { LIMITS } from '../../../api/limits';
import { useAppDispatch } from '../../../hooks/useStore';
import { readMarkerQueued } from '../../../reducers/outbox';

const SEND_INTERVAL_MS = 2000;
const MAX_BATCH_SIZE = LIMITS.ReadMarkerUpdate.postIds.maxItems;

/** Collects the posts that were on screen, and sends them at intervals and when the user leaves. */
export function useReadMarker(threadId: string) {
  const dispatch = useAppDispatch();
  const [readPostIds, setReadPostIds] = useState<ReadonlySet<string>>(new Set());
  const unsentPostIds = useRef(new Set<string>());

  useFocusEffect(
    useCallback(() => {
      async function sendReadPosts() {
        if (unsentPostIds.current.size === 0) return;
        const postIds = [...unsentPostIds.current].slice(0, MAX_BATCH_SIZE);
        postIds.forEach((id) => unsentPostIds.current.delete(id));
        const { error } = await dispatch(
          discussionsApi.endpoints.markPostsRead.initiate({ threadId, postIds }, { track: false }),
        );
        if (!error) return;
        dispatch(readMarkerQueued({ kind: 'readMarker', id: randomUUID(), threadId, postIds }));
      }

      async function refreshUnreadCounts() {
        await Promise.all([sendReadPosts(), ...dispatch(baseApi.util.getRunningMutationsThunk())]);
        dispatch(baseApi.util.invalidateTags(UNREAD_COUNT_TAGS));
      }

      const timer = setInterval(sendReadPosts, SEND_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        void refreshUnreadCounts();
      };
    }, [dispatch, threadId]),
  );

  function markPostsRead(postIds: string[]) {
    const addedIds = postIds.filter((id) => !readPostIds.has(id));
    if (addedIds.length === 0) return;
    addedIds.forEach((id) => unsentPostIds.current.add(id));
    setReadPostIds((earlierIds) => new Set([...earlierIds, ...addedIds]));
  }

  return { readPostIds, markPostsRead };
}
