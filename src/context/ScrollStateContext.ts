import { createContext, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const SCROLLED_OFFSET = 24;
/** More than a header frees by collapsing. Shorter content would then fit, and expand it again. */
const MIN_SCROLL_RANGE = 240;

type ScrollState = {
  isScrolled: boolean;
  onScroll?(event: NativeSyntheticEvent<NativeScrollEvent>): void;
};

/** Connects a screen's list to the header and the floating button that shrink when it scrolls. */
export const ScrollStateContext = createContext<ScrollState>({ isScrolled: false });

export function useScrollState(): ScrollState {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const scrollRange = contentSize.height - layoutMeasurement.height;
      if (contentOffset.y <= 0) setIsScrolled(false);
      if (contentOffset.y > SCROLLED_OFFSET && scrollRange > MIN_SCROLL_RANGE) setIsScrolled(true);
    },
  };
}
