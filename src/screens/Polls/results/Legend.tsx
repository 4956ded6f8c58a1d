import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { useColors } from '../../../theme/themes';
import type { ResultRow } from './resultRows';
import type { Segment } from './segments';
import { ValueRow } from './ValueRow';

export function Legend({ entries }: { entries: (ResultRow & Segment)[] }) {
  const colors = useColors();
  return (
    <Column gap={8} style={styles.legend}>
      {entries.map(({ id, label, valueText, color, opacity }) => (
        <Row key={id} gap={8}>
          <View style={[styles.swatch, { backgroundColor: colors[color], opacity }]} />
          <Column fill>
            <ValueRow value={<AppText variant="control">{valueText}</AppText>}>
              <AppText>{label}</AppText>
            </ValueRow>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1, flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
