import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { GuardedTouchable } from '../buttons/GuardedTouchable';

type SelectableCardProps = PropsWithChildren<{
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
  isDisabled?: boolean;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}>;

export function SelectableCard({
  role = 'radio',
  isChecked,
  isDisabled,
  tone = 'primary',
  style,
  onPress,
  children,
}: SelectableCardProps) {
  const colors = useColors();
  const cardColors = isChecked
    ? {
        borderColor: colors[tone],
        outlineColor: colors[tone],
        backgroundColor: colors[`${tone}Container`],
      }
    : { borderColor: colors.outline, backgroundColor: colors.surface };
  return (
    <GuardedTouchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      style={[
        styles.card,
        cardColors,
        isChecked && styles.checked,
        isDisabled && !isChecked && styles.disabled,
        style,
      ]}
      onPress={onPress}
    >
      {children}
    </GuardedTouchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 56, padding: 12, borderWidth: 1, borderRadius: RADIUS.button },
  checked: { outlineWidth: 1, outlineStyle: 'solid' },
  disabled: { opacity: 0.55 },
});
