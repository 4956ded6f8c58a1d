import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { DraftPhoto } from '../../utils/photos';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Flex';
import { formatImageLabel } from './formatImageLabel';
import { ImageViewer } from './ImageViewer';
import { Thumbnail } from './Thumbnail';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

/** Rows hold two squares. A last odd image fills its row, and a single one keeps its shape. */
function getAspectRatio({ width, height }: DraftPhoto, index: number, count: number): number {
  if (count === 1) {
    return Math.min(Math.max(width / height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  }
  return count % 2 === 1 && index === count - 1 ? MAX_ASPECT_RATIO : 1;
}

export function ImageGrid({ images }: { images: DraftPhoto[] }) {
  const [viewedIndex, setViewedIndex] = useState<number>();
  if (images.length === 0) return null;

  return (
    <Row wrap gap={6} style={styles.grid}>
      {images.map((image, index) => (
        <Touchable
          key={image.id}
          aria-label={formatImageLabel(images, index)}
          style={styles.cell}
          onPress={() => setViewedIndex(index)}
        >
          <Thumbnail
            image={image}
            style={{ aspectRatio: getAspectRatio(image, index, images.length) }}
          />
        </Touchable>
      ))}
      {viewedIndex !== undefined && (
        <ImageViewer
          images={images}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginVertical: 6 },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
