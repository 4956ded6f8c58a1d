import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import type { ThreadItem } from './threadItems';
import type { ListPosition } from './useInitialPosition';

/** How much of the preceding posts stays visible above the target. */
const CONTEXT_HEIGHT = 96;

async function scrollToItem(list: FlashListRef<ThreadItem>, items: ThreadItem[], index: number) {
  // The padding at the end leaves room for the actions of a refused reply.
  if (items[index]?.queued && index === items.length - 1) return list.scrollToEnd();

  // FlashList would otherwise count an offset past the end as reached, and misjudge what is visible.
  const remainingHeight =
    list.getChildContainerDimensions().height - (list.getLayout(index)?.y ?? 0);
  const heightAbove = Math.max(CONTEXT_HEIGHT, list.getWindowSize().height - remainingHeight);
  await list.scrollToIndex({ index, viewOffset: -heightAbove });
}

/** Scrolls to the post of `position` once it is listed. Returns true while that is under way. */
export function useScrollToPosition(
  listRef: RefObject<FlashListRef<ThreadItem> | null>,
  items: ThreadItem[],
  position: ListPosition,
): boolean {
  const [reachedPosition, setReachedPosition] = useState<ListPosition>();
  const index = items.findIndex(({ id }) => id === position.postId);
  const isListed = index !== -1;
  const isQueued = items[index]?.queued !== undefined;

  const scrollToPosition = useEffectEvent((list: FlashListRef<ThreadItem>) =>
    scrollToItem(list, items, index),
  );
  // Does not depend on `index`, so that a post arriving above does not scroll the list again.
  useEffect(() => {
    if (!isListed || !listRef.current) return;
    let isSuperseded = false;
    void scrollToPosition(listRef.current).then(() => {
      if (!isSuperseded) setReachedPosition(position);
    });
    return () => {
      isSuperseded = true;
    };
  }, [isListed, isQueued, listRef, position]);

  return isListed && reachedPosition !== position;
}
