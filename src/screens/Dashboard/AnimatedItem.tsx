import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';
import { GAP } from '../../theme/metrics';

const EXITING = FadeOut.duration(300);
const LAYOUT = LinearTransition.duration(450);

/** Fades out once handled, and slides into the gap that another item leaves. */
export function AnimatedItem({ children }: PropsWithChildren) {
  return (
    <Animated.View exiting={EXITING} layout={LAYOUT} style={styles.item}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { gap: GAP },
});
