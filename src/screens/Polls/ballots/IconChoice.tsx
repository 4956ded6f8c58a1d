import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/graphics/Icon';
import type { TonedIcon } from '../../../constants/icons';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';

type IconChoiceProps = TonedIcon & {
  label: string;
  isChecked: boolean;
  fill?: boolean;
  onPress(): void;
};

export function IconChoice({ icon, tone, label, isChecked, fill, onPress }: IconChoiceProps) {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      hitSlop={2}
      style={[
        styles.choice,
        fill && styles.fill,
        { backgroundColor: colors[isChecked ? tone : 'neutralContainer'] },
      ]}
      onPress={onPress}
    >
      <Icon name={icon} color={isChecked ? 'surface' : 'neutral'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  fill: { flexGrow: 1 },
});
