import { StyleSheet, View } from 'react-native';
import { Circle, Rect, Svg } from 'react-native-svg';
import type { TonedIcon } from '../../constants/icons';
import { useColors } from '../../theme/themes';
import { Icon } from './Icon';
import { Tile } from './Tile';

export function Illustration({ icon, tone }: TonedIcon) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 180 150" style={StyleSheet.absoluteFill}>
        <Circle cx={90} cy={75} r={72} fill={colors.primaryContainer} />
        <Rect
          x={42}
          y={37}
          width={96}
          height={68}
          rx={13}
          fill={colors.primary}
          opacity={0.18}
          transform="rotate(-9 90 75)"
        />
        <Rect x={42} y={40} width={96} height={70} rx={13} fill={colors.surface} />
        <Circle cx={158} cy={26} r={8} fill={colors.highlight} />
        <Circle cx={16} cy={114} r={5} fill={colors.primary} />
      </Svg>
      <Tile isRound size={44} background={tone}>
        <Icon name={icon} color="surface" size={26} />
      </Tile>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 180, height: 150, alignItems: 'center', justifyContent: 'center' },
});
