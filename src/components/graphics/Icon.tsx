import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useIsRtl } from '../../context/AdaptersContext';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themes';

const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-left',
  'chevron-left',
  'chevron-right',
  'logout',
  'reply-outline',
  'send',
  'text',
];

type IconProps = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = 'text', size = 22 }: IconProps) {
  const colors = useColors();
  const isMirrored = useIsRtl() && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
