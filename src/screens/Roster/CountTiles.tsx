import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/layout/Flex';
import { AppText, Caption } from '../../components/text/AppText';
import { formatNumber } from '../../i18n/formatNumbers';
import type { Tone } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';

type CountTile = { count: number; label: string; tone: Tone };

export function CountTiles({ tiles }: { tiles: CountTile[] }) {
  const colors = useColors();
  return (
    <Row wrap gap={8}>
      {tiles.map(({ count, label, tone }) => (
        <Column
          key={label}
          accessible
          aria-label={`${formatNumber(count)} ${label}`}
          gap={0}
          style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}
        >
          <AppText variant="headline" role="none" color={tone}>
            {formatNumber(count)}
          </AppText>
          <Caption color={tone}>{label}</Caption>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A long label widens its tile, and moves the next one to a second line.
  tile: { flexGrow: 1, minWidth: '31%', padding: 12, borderRadius: RADIUS.card },
});
