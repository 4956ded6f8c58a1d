import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ScrollStateContext } from '../../context/ScrollStateContext';
import { useAnimatedFlag } from '../../hooks/useAnimatedFlag';
import {
  CONTROL_HEIGHT,
  MAX_FLOATING_FONT_SCALE,
  RADIUS,
  SCREEN_MARGIN,
} from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Icon } from '../graphics/Icon';
import { AppText } from '../text/AppText';
import { GuardedTouchable } from './GuardedTouchable';

const MAX_LABEL_WIDTH = 236;

type FloatingButtonProps = { label: string; onPress(): void };

/** Shrinks to its icon while the list below it is scrolled. */
export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const colors = useColors();
  const expansion = useAnimatedFlag(!useContext(ScrollStateContext).isScrolled);
  const labelStyle = useAnimatedStyle(() => ({
    maxWidth: MAX_LABEL_WIDTH * expansion.value,
    opacity: expansion.value,
  }));
  const colorStyle = { backgroundColor: colors.primary, boxShadow: `0 6px 16px ${colors.shadow}` };
  return (
    <View style={styles.anchor}>
      <GuardedTouchable
        actionKey={label}
        aria-label={label}
        style={[styles.button, colorStyle]}
        onPress={onPress}
      >
        <Icon name="plus" color="onAccent" size={22} />
        <Animated.View style={[styles.labelFrame, labelStyle]}>
          <AppText
            variant="button"
            color="onAccent"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </Animated.View>
      </GuardedTouchable>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', end: SCREEN_MARGIN, bottom: SCREEN_MARGIN },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 15,
    borderRadius: RADIUS.button,
  },
  labelFrame: { overflow: 'hidden' },
  label: { paddingStart: 8, paddingEnd: 4 },
});
