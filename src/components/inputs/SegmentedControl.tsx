import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';
import type { ChoiceProps } from './ChoiceList';

export function SegmentedControl<Value>({
  choices,
  value,
  onChange,
  label,
}: ChoiceProps<Value> & { label?: string }) {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };
  const minWidth = `${Math.floor(72 / choices.length)}%` as const;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.neutralContainer }]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            style={[styles.segment, { minWidth }, isSelected && selectedStyle]}
            onPress={() => onChange(choice.value)}
          >
            <AppText variant="control" color={isSelected ? 'text' : 'neutral'} align="center">
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADIUS.field },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 11,
  },
});
