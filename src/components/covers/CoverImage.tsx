import { memo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Svg } from 'react-native-svg';
import type { CoverScene } from '../../api/schema';
import { useColors } from '../../theme/themes';
import type { DraftCover } from '../../utils/covers';
import { type ImageVariant, StoredImage } from '../images/StoredImage';
import { SCENES } from './scenes';

/** A frame of this shape crops only the sky of a scene. */
const COVER_ASPECT_RATIO = 400 / 146;

const Scene = memo(function Scene({ name }: { name: CoverScene }) {
  // A newer server can name a scene that this app lacks.
  const Drawing = SCENES[name] ?? SCENES.street;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 180" preserveAspectRatio="xMidYMax slice">
      <Drawing />
    </Svg>
  );
});

type CoverImageProps = {
  cover: DraftCover;
  style?: StyleProp<ViewStyle>;
  /** A banner is about 1,200 pixels wide on a 3× screen, and a thumbnail at most 720. */
  variant?: ImageVariant;
};

/** Fills its frame, which is a full-width banner unless `style` gives another size. */
export function CoverImage({
  cover: { scene, imageId, isLocal },
  style = styles.banner,
  variant = 'full',
}: CoverImageProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.brand }, style]}>
      <View style={StyleSheet.absoluteFill}>
        {scene && <Scene name={scene} />}
        {imageId && (
          <StoredImage image={{ id: imageId, isLocal }} variant={variant} style={styles.photo} />
        )}
      </View>
    </View>
  );
}

export function CoverThumbnail({ cover }: { cover: DraftCover }) {
  return <CoverImage cover={cover} variant="thumbnail" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  banner: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
  thumbnail: { width: 42, height: 42, borderRadius: 13 },
  photo: { flex: 1 },
});
