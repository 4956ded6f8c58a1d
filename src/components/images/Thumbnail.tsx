import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import type { DraftPhoto } from '../../utils/photos';
import { Icon } from '../graphics/Icon';
import { StoredImage } from './StoredImage';

type ThumbnailProps = { image: DraftPhoto; style: StyleProp<ViewStyle> };

/** `style` reserves the size, so that nothing moves when the image arrives. */
export function Thumbnail({ image, style }: ThumbnailProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.neutralContainer }, style]}>
      <Icon name="image-outline" color="neutral" size={28} />
      <StoredImage image={image} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
  },
});
