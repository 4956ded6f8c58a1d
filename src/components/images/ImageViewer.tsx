import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useAdapters, useIsRtl } from '../../context/AdaptersContext';
import { useAction } from '../../hooks/useAction';
import { useAuthorizedSource } from '../../hooks/useAuthorizedSource';
import { useOverlay } from '../../hooks/useOverlay';
import { useRawRequest } from '../../hooks/useRawRequest';
import { useColors } from '../../theme/themes';
import type { DraftPhoto } from '../../utils/photos';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Flex';
import { AppText } from '../text/AppText';
import { formatImageLabel, formatImagePosition } from './formatImageLabel';
import { StoredImage } from './StoredImage';

/** The thumbnail, which is already in memory, shows until the full image covers it. */
function FullImage({ image, label }: { image: DraftPhoto; label: string }) {
  const size = fitContainer(image.width / image.height || 1, useWindowDimensions());
  return (
    <View accessible role="img" aria-label={label} style={size}>
      <StoredImage image={image} style={StyleSheet.absoluteFill} />
      <StoredImage
        image={image}
        variant="full"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function ShareButton({ imageId }: { imageId: string }) {
  const { t } = useTranslation();
  const { fileSharing } = useAdapters();
  const sendRawRequest = useRawRequest();
  const { uri, headers } = useAuthorizedSource(`/images/${imageId}`);
  const share = useAction(async () => {
    // The native download reports no cause, so this request detects being offline or a deletion.
    await sendRawRequest({ url: `/images/${imageId}/thumbnail`, responseType: 'arraybuffer' });
    const file = { name: `${t('photos.photo')}.jpg`, mimeType: 'image/jpeg' };
    await fileSharing.shareDownload(file, uri, headers);
  });

  return (
    <IconButton
      icon="share-variant-outline"
      color="onBrand"
      label={t('photos.share')}
      isDisabled={share.isBusy}
      onPress={share.run}
    />
  );
}

type ImageViewerProps = { images: DraftPhoto[]; initialIndex: number; onClose(): void };

export function ImageViewer({ images, initialIndex, onClose }: ImageViewerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isRtl = useIsRtl();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];
  const barStyle = [styles.bar, { backgroundColor: colors.scrim }];
  useOverlay(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  function renderStepButton(step: 1 | -1) {
    if (images.length === 1) return null;
    return (
      <IconButton
        icon={step === 1 ? 'chevron-right' : 'chevron-left'}
        color="onBrand"
        label={step === 1 ? t('photos.next') : t('photos.previous')}
        isDisabled={!images[index + step]}
        onPress={() => galleryRef.current?.setIndex(index + step)}
      />
    );
  }

  return (
    <Portal>
      <StatusBar style="light" />
      <View
        role="dialog"
        aria-modal
        style={[styles.viewer, { backgroundColor: colors.viewerBackground }]}
        onAccessibilityEscape={onClose}
      >
        <Gallery
          ref={galleryRef}
          data={images}
          initialIndex={initialIndex}
          rtl={isRtl}
          keyExtractor={({ id }) => id}
          renderItem={(item, itemIndex) => (
            <FullImage image={item} label={formatImageLabel(images, itemIndex)} />
          )}
          onIndexChange={setIndex}
        />
        <Row gap={0} style={[barStyle, styles.topBar, { paddingTop: insets.top }]}>
          <IconButton icon="close" color="onBrand" label={t('common.close')} onPress={onClose} />
          <AppText variant="title" role="heading" color="onBrand" fill>
            {formatImagePosition(images, index)}
          </AppText>
          {image && !image.isLocal && <ShareButton imageId={image.id} />}
        </Row>
        <Row style={[barStyle, styles.bottomBar, { paddingBottom: insets.bottom }]}>
          {renderStepButton(-1)}
          <AppText fill align="center" color="onBrand" numberOfLines={4} style={styles.description}>
            {image?.description}
          </AppText>
          {renderStepButton(1)}
        </Row>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  bar: { position: 'absolute', start: 0, end: 0, paddingHorizontal: 4 },
  topBar: { top: 0 },
  bottomBar: { bottom: 0 },
  description: { padding: 12 },
});
