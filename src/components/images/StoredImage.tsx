import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { useAuthorizedSource } from '../../hooks/useAuthorizedSource';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../reducers/connectivity';
import type { DraftPhoto } from '../../utils/photos';

export type ImageVariant = 'thumbnail' | 'full';

type StoredImageProps = Omit<ImageProps, 'source'> & {
  image: Pick<DraftPhoto, 'id' | 'isLocal'>;
  variant?: ImageVariant;
};

/** An image of the photo store, or of the server, which is cached on disk for use offline. */
export function StoredImage({ image, variant = 'thumbnail', ...imageProps }: StoredImageProps) {
  const { photoStore } = useAdapters();
  const isOnline = useAppSelector(selectIsOnline);
  const [hasFailed, setHasFailed] = useState(false);
  const path = `/images/${image.id}`;
  const serverSource = useAuthorizedSource(variant === 'full' ? path : `${path}/thumbnail`);

  return (
    <Image
      // After a failure, each change of connectivity loads the image again.
      key={String(hasFailed && isOnline)}
      source={image.isLocal ? photoStore.getPhotoUri(image.id) : serverSource}
      recyclingKey={image.id}
      cachePolicy={image.isLocal ? 'memory' : 'memory-disk'}
      onError={() => setHasFailed(true)}
      {...imageProps}
    />
  );
}
