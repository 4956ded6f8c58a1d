import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { IsOnCoverContext } from '../../context/IsOnCoverContext';
import type { ColorName } from '../../theme/colors';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Icon } from '../graphics/Icon';
import { GuardedTouchable } from './GuardedTouchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
};

const COVER_COLORS = { color: 'onBrand', background: 'scrim' } as const;

export function IconButton({ icon, label, onPress, isDisabled, ...colorProps }: IconButtonProps) {
  const colors = useColors();
  const { color = 'text', background } = useContext(IsOnCoverContext) ? COVER_COLORS : colorProps;
  return (
    <GuardedTouchable
      actionKey={label}
      aria-label={label}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
      onPress={onPress}
    >
      <View style={[styles.circle, background && { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={color} size={background ? 22 : 24} />
      </View>
    </GuardedTouchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 4 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.35 },
});
