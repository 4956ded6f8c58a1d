import { i18n } from '../../i18n';
import type { DraftPhoto } from '../../utils/photos';

export function formatImagePosition(images: DraftPhoto[], index: number): string {
  if (images.length === 1) return i18n.t('photos.photo');
  return i18n.t('photos.position', { position: index + 1, total: images.length });
}

export function formatImageLabel(images: DraftPhoto[], index: number): string {
  return images[index]?.description || formatImagePosition(images, index);
}
