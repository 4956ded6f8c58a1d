import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { FileMetadata } from '../../api/schema';
import { useAuthorizedSource } from '../../hooks/useAuthorizedSource';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../reducers/connectivity';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';

const PREVIEWABLE_TYPE = /^image\/(jpeg|png|gif|webp)$/;

/** Shows a stored picture, and nothing for other files. The picture is never cached on disk. */
export function ImagePreview({ file }: { file: FileMetadata }) {
  const colors = useColors();
  const source = useAuthorizedSource(`/files/${file.id}`);
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline || !PREVIEWABLE_TYPE.test(file.mime)) return null;
  return (
    <Image
      accessible
      accessibilityLabel={file.name}
      source={source}
      cachePolicy="memory"
      contentFit="contain"
      style={[styles.image, { backgroundColor: colors.neutralContainer }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.card },
});
