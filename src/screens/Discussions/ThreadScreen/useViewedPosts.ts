import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { type RefObject, useEffect, useState } from 'react';
import type { ThreadDetail } from '../../../api/schema';
import type { ThreadItem } from './threadItems';
import { useReadMarker } from './useReadMarker';

/** This share of the list's height holds a post's author and first line. */
export const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 7, minimumViewTime: 0 };
const NEAR_END_ITEM_COUNT = 4;

type ViewedPostsOptions = {
  listRef: RefObject<FlashListRef<ThreadItem> | null>;
  thread: ThreadDetail;
  items: ThreadItem[];
  hasNextPage: boolean;
  /** A jump lays out the posts on its way, and the user sees none of them. */
  isJumping: boolean;
};

/** Marks the posts on screen as read, and returns the targets of "Next new" and "Go to end". */
export function useViewedPosts({
  listRef,
  thread,
  items,
  hasNextPage,
  isJumping,
}: ViewedPostsOptions) {
  const { readPostIds, markPostsRead } = useReadMarker(thread.id);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const isReading = useIsFocused() && !isJumping;

  // FlashList reports only changed indexes, but the post at an index can change too.
  useEffect(() => {
    const frame = requestAnimationFrame(() => listRef.current?.recomputeViewableItems());
    return () => cancelAnimationFrame(frame);
  }, [isReading, items, listRef]);

  function handleViewableItems({ viewableItems }: { viewableItems: ViewToken<ThreadItem>[] }) {
    if (!isReading) return;
    const viewableIds = viewableItems.map(({ key }) => key);
    markPostsRead(viewableIds);
    const lastItems = hasNextPage ? [] : items.slice(-NEAR_END_ITEM_COUNT);
    setIsNearEnd(lastItems.some(({ id }) => viewableIds.includes(id)));
  }

  const hasShownPosts = readPostIds.size > 0;
  return {
    handleViewableItems,
    nextNewPostId: hasShownPosts ? thread.unreadPostIds.find((id) => !readPostIds.has(id)) : null,
    lastPostId: isNearEnd ? null : thread.lastPostId,
  };
}
