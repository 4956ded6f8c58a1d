import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { IconButton } from '../../../../components/buttons/IconButton';
import { Touchable } from '../../../../components/buttons/Touchable';
import { Icon } from '../../../../components/graphics/Icon';
import { Tile } from '../../../../components/graphics/Tile';
import { Row } from '../../../../components/layout/Flex';
import { AppText } from '../../../../components/text/AppText';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import { GAP, RADIUS, TOUCH_TARGET } from '../../../../theme/metrics';
import { useColors } from '../../../../theme/themes';

type RankedOptionProps = {
  label: string;
  index: number;
  isLast: boolean;
  onMove(newIndex: number): void;
  onRemove(): void;
};

export function RankedOption({ label, index, isLast, onMove, onRemove }: RankedOptionProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  return (
    <Row
      wrap={isNarrow}
      gap={0}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.primary }]}
    >
      <Touchable accessibilityHint={t('ballots.unrank')} style={styles.label} onPress={onRemove}>
        <Tile isRound size={32} background="primary">
          <AppText variant="label" color="onAccent" allowFontScaling={false}>
            {index + 1}
          </AppText>
        </Tile>
        <AppText variant="label">{label}</AppText>
      </Touchable>
      <Row gap={0} style={styles.controls}>
        <View style={styles.arrow}>
          <IconButton
            icon="chevron-up"
            color="neutral"
            label={t('ballots.moveUp', { name: label })}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
        </View>
        <View style={styles.arrow}>
          <IconButton
            icon="chevron-down"
            color="neutral"
            label={t('ballots.moveDown', { name: label })}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
        </View>
        <Sortable.Handle>
          <View style={styles.handle}>
            <Icon name="drag-horizontal-variant" color="neutral" />
          </View>
        </Sortable.Handle>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: 13,
    paddingEnd: 4,
  },
  controls: { marginStart: 'auto' },
  arrow: { marginHorizontal: -4 },
  handle: { width: 44, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
