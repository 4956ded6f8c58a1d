import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';
import { ChartCanvas } from '../../../../components/graphics/ChartCanvas';
import { Column, Row } from '../../../../components/layout/Flex';
import { AppText } from '../../../../components/text/AppText';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { useColors } from '../../../../theme/themes';
import { getShare } from '../../../../utils/numbers';

type ColumnChartProps = { columns: { label: string; count: number }[]; height: number };

export function ColumnChart({ columns, height }: ColumnChartProps) {
  const colors = useColors();
  const highestCount = Math.max(...columns.map(({ count }) => count));
  return (
    <Row gap={6} style={styles.chart}>
      {columns.map(({ label, count }, index) => {
        const barHeight = Math.max(2, getShare(count, highestCount) * height);
        return (
          <Column key={index} accessible aria-label={`${label}: ${count}`} gap={2} fill>
            <AppText variant="badge" align="center" maxFontSizeMultiplier={1.5}>
              {formatNumber(count)}
            </AppText>
            <ChartCanvas height={barHeight}>
              <Rect
                width="100%"
                height={barHeight}
                rx={4}
                fill={colors.primary}
                fillOpacity={count === highestCount ? 0.9 : 0.35}
              />
            </ChartCanvas>
            <AppText variant="tab" color="neutral" align="center" maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
});
