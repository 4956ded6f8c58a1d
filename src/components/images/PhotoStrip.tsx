import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LIMITS } from '../../api/limits';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import type { DraftPhoto } from '../../utils/photos';
import { Button } from '../buttons/Button';
import { GuardedTouchable } from '../buttons/GuardedTouchable';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { TextField } from '../inputs/TextField';
import { BottomSheet } from '../overlays/BottomSheet';
import { Caption } from '../text/AppText';
import { formatImageLabel } from './formatImageLabel';
import { Thumbnail } from './Thumbnail';

type DescriptionSheetProps = { photo: DraftPhoto; onClose(description: string): void };

/** Closing the sheet in any way keeps the text. */
function DescriptionSheet({ photo, onClose }: DescriptionSheetProps) {
  const { t } = useTranslation();
  const [description, setDescription] = useState(photo.description);
  const closeSheet = () => onClose(description.trim());

  return (
    <BottomSheet title={t('photos.describeTitle')} onClose={closeSheet}>
      {/* Uncontrolled, because a portal renders one frame late and would move the cursor. */}
      <TextField
        autoFocus
        multiline
        label={t('photos.description')}
        hint={t('photos.describeHint')}
        defaultValue={photo.description}
        maxLength={LIMITS.ImageDescription.text.maxLength}
        onChangeText={setDescription}
      />
      <Button label={t('common.save')} onPress={closeSheet} />
    </BottomSheet>
  );
}

type PhotoStripProps = { photos: DraftPhoto[]; onChange(photos: DraftPhoto[]): void };

/** The photos of a draft, each of which can be described or removed. */
export function PhotoStrip({ photos, onChange }: PhotoStripProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [describedPhoto, setDescribedPhoto] = useState<DraftPhoto>();
  if (photos.length === 0) return null;

  function saveDescription(description: string) {
    onChange(
      photos.map((photo) => (photo.id === describedPhoto?.id ? { ...photo, description } : photo)),
    );
    setDescribedPhoto(undefined);
  }

  function renderPhoto(photo: DraftPhoto, index: number) {
    const name = formatImageLabel(photos, index);
    return (
      <View key={photo.id}>
        <Touchable
          aria-label={t('photos.describeNamed', { name })}
          style={styles.photo}
          onPress={() => setDescribedPhoto(photo)}
        >
          <Thumbnail image={photo} style={styles.thumbnail} />
          <Caption
            align="center"
            color={photo.description ? 'neutral' : 'primary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {photo.description || t('photos.describe')}
          </Caption>
        </Touchable>
        <GuardedTouchable
          actionKey={String(index)}
          aria-label={t('common.removeNamed', { name })}
          hitSlop={11}
          style={[styles.removal, { backgroundColor: colors.scrim }]}
          onPress={() => onChange(photos.filter(({ id }) => id !== photo.id))}
        >
          <Icon name="close" color="onBrand" size={18} />
        </GuardedTouchable>
      </View>
    );
  }

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {photos.map(renderPhoto)}
      </ScrollView>
      {describedPhoto && <DescriptionSheet photo={describedPhoto} onClose={saveDescription} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 8 },
  photo: { width: 80, gap: 2 },
  thumbnail: { aspectRatio: 1 },
  removal: { position: 'absolute', top: 4, end: 4, padding: 4, borderRadius: RADIUS.pill },
});
