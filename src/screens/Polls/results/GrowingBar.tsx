import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useIsRtl } from '../../../context/AdaptersContext';
import { useColors } from '../../../theme/themes';

const TIMING = { duration: 500, easing: Easing.out(Easing.cubic) };

/** Grows the bar in `children` along its track when it first appears. */
export function GrowingBar({ children }: PropsWithChildren) {
  const colors = useColors();
  const transformOrigin = useIsRtl() ? 'right' : 'left';
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));
  useEffect(() => scale.set(withTiming(1, TIMING)), [scale]);

  return (
    <View style={styles.frame}>
      <View style={[styles.track, { backgroundColor: colors.neutralContainer }]} />
      <Animated.View style={[{ transformOrigin }, scaleStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  track: { position: 'absolute', width: '100%', height: 8, borderRadius: 4 },
});
