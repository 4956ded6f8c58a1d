import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { IconName } from '../../constants/icons';
import { CONTROL_HEIGHT, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Flex';
import { AppText } from '../text/AppText';
import { GuardedTouchable } from './GuardedTouchable';

const BUTTON_COLORS = {
  filled: { background: 'primary', content: 'onAccent' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  highlight: { background: 'highlight', content: 'brand' },
  danger: { background: 'redContainer', content: 'red' },
  text: { background: undefined, content: 'primary' },
  disabled: { background: 'neutralContainer', content: 'neutral' },
} as const;

type ButtonFaceProps = {
  label: string;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
};

/** The appearance of a button, for the call to action inside a card that is pressable as a whole. */
export function ButtonFace({
  label,
  variant = 'filled',
  icon,
  isCompact,
  isBusy,
}: ButtonFaceProps) {
  const colors = useColors();
  const { background, content } = BUTTON_COLORS[variant];
  return (
    <Row
      gap={8}
      style={[
        styles.face,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[content]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={content} size={20} />}
      <AppText variant={isCompact ? 'label' : 'button'} color={content} align="center">
        {label}
      </AppText>
    </Row>
  );
}

type ButtonProps = ButtonFaceProps & {
  onPress(): void;
  isDisabled?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
};

export function Button({ onPress, isDisabled, fill, variant, ...faceProps }: ButtonProps) {
  // Each press restarts the guard: the same label can lead further, as Next does.
  const [pressCount, setPressCount] = useState(0);

  function handlePress() {
    setPressCount(pressCount + 1);
    onPress();
  }

  return (
    <GuardedTouchable
      actionKey={`${faceProps.label}/${pressCount}`}
      aria-busy={faceProps.isBusy}
      disabled={isDisabled}
      hitSlop={2}
      style={fill ? styles.fill : styles.bounded}
      onPress={handlePress}
    >
      <ButtonFace variant={isDisabled ? 'disabled' : variant} {...faceProps} />
    </GuardedTouchable>
  );
}

const styles = StyleSheet.create({
  face: {
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: 44, paddingHorizontal: 16, borderRadius: RADIUS.field },
  fill: { flexGrow: 1, flexShrink: 1 },
  bounded: { maxWidth: '100%' },
});
