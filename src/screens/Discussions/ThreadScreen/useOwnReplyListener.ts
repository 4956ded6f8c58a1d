import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../../../hooks/useStore';
import type { ClientState } from '../../../reducers/clientState';
import { selectOutbox, selectOutboxEntry } from '../../../reducers/outbox';
import { listQueuedPosts } from './threadItems';

function selectLastPendingId(state: ClientState, threadId: string): string | undefined {
  const queuedPosts = listQueuedPosts(selectOutbox(state), threadId);
  return queuedPosts.filter(({ failureCode }) => !failureCode).at(-1)?.id;
}

/** Calls `onProgress` when the user's latest reply is queued or retried, and when it is delivered. */
export function useOwnReplyListener(threadId: string, onProgress: (postId: string) => void) {
  const store = useAppStore();
  const reportProgress = useEffectEvent(onProgress);

  useEffect(() => {
    let pendingId = selectLastPendingId(store.getState(), threadId);
    return store.subscribe(() => {
      const previousId = pendingId;
      pendingId = selectLastPendingId(store.getState(), threadId);
      if (pendingId === previousId) return;
      if (pendingId) return reportProgress(pendingId);
      // A reply that was refused or discarded still has an entry.
      if (previousId && !selectOutboxEntry(store.getState(), previousId)) {
        reportProgress(previousId);
      }
    });
  }, [store, threadId]);
}
