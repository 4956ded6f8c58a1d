import { createContext } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

type ScrollRef = AnimatedRef<KeyboardAwareScrollViewRef>;

/** The screen's scroll view, which a dragged item scrolls when it reaches an edge. */
export const ScrollRefContext = createContext<ScrollRef | undefined>(undefined);
