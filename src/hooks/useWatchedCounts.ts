import { useEffect, useId } from 'react';
import type { Watch } from '../api/schema';
import { watchAdded, watchRemoved } from '../reducers/socket';
import { useAppDispatch } from './useStore';

/** Receives a community's counters of one type, or only those of `refId`, while mounted. */
export function useWatchedCounts(type: Watch['type'], communityId?: string, refId?: string) {
  const dispatch = useAppDispatch();
  const componentId = useId();

  useEffect(() => {
    if (!communityId) return undefined;
    dispatch(watchAdded({ componentId, watch: { type, communityId, refId } }));
    return () => {
      dispatch(watchRemoved(componentId));
    };
  }, [dispatch, componentId, type, communityId, refId]);
}
