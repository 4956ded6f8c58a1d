import { useDerivedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 220;

/** Moves between 0 and 1. With reduced motion, Reanimated skips the transition. */
export function useAnimatedFlag(isSet: boolean) {
  return useDerivedValue<number>(() => withTiming(isSet ? 1 : 0, { duration: DURATION_MS }));
}
