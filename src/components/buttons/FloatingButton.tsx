import { StyleSheet, View } from 'react-native';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Button } from './Button';

type FloatingButtonProps = { label: string; onPress(): void };

export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const colors = useColors();
  return (
    <View style={[styles.button, { boxShadow: `0 6px 16px ${colors.shadow}` }]}>
      <Button icon="plus" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    maxWidth: '85%',
    borderRadius: RADIUS.button,
  },
});
