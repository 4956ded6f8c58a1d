import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePhotoPicker } from '../../hooks/usePhotos';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import type { DraftCover } from '../../utils/covers';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Flex';
import { AppText } from '../text/AppText';
import { CoverImage } from './CoverImage';
import { SCENE_NAMES } from './scenes';

type CoverPickerProps = { value: DraftCover | null; onChange(cover: DraftCover): void };

export function CoverPicker({ value, onChange }: CoverPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const photoPicker = usePhotoPicker(1, ([photo]) =>
    onChange({ imageId: photo?.id, isLocal: true }),
  );

  return (
    <>
      <Row wrap gap={8}>
        {photoPicker.actions.map((action) => (
          <Button
            key={action.label}
            fill
            isCompact
            variant="tonal"
            isDisabled={photoPicker.isBusy}
            {...action}
          />
        ))}
      </Row>
      <Row wrap gap={8} role="radiogroup" style={styles.grid}>
        {SCENE_NAMES.map((scene) => {
          const isSelected = scene === value?.scene;
          const borderColor = isSelected ? colors.primary : colors.outline;
          return (
            <Touchable
              key={scene}
              role="radio"
              aria-checked={isSelected}
              style={[styles.tile, { borderColor, backgroundColor: colors.surface }]}
              onPress={() => onChange({ scene, imageId: null })}
            >
              <CoverImage cover={{ scene }} />
              <Row gap={4} style={styles.label}>
                <AppText
                  variant="control"
                  color={isSelected ? 'primary' : 'text'}
                  fill
                  maxFontSizeMultiplier={1.3}
                >
                  {t(`covers.scenes.${scene}`)}
                </AppText>
                {isSelected && <Icon name="check-circle" color="primary" size={18} />}
              </Row>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    borderWidth: 2,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  label: { paddingHorizontal: 10, paddingVertical: 6 },
});
