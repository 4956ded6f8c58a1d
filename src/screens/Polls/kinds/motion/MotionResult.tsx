import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import type { MotionConfig } from '../../../../api/schema';
import { Card } from '../../../../components/layout/Card';
import { Column, Row } from '../../../../components/layout/Flex';
import { AppText, Caption } from '../../../../components/text/AppText';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import { formatPercent } from '../../../../i18n/formatNumbers';
import type { ColorName } from '../../../../theme/colors';
import { useColors } from '../../../../theme/themes';
import { Legend } from '../../results/Legend';
import { stackSegments } from '../../results/segments';
import type { ChartProps } from '../definition';

const CHOICE_COLORS: ColorName[] = ['green', 'red', 'neutral'];
const DONUT_SIZE = 128;
const DONUT_RADIUS = 54;
const CIRCUMFERENCE = 2 * Math.PI * DONUT_RADIUS;
const ARC_GAP = 3;

export function MotionResult({ tally, rows }: ChartProps<MotionConfig['kind']>) {
  const { t } = useTranslation();
  const colors = useColors();
  const ChartLayout = useIsNarrow() ? Column : Row;
  const entries = rows.map((row, index) => ({ ...row, color: CHOICE_COLORS[index] ?? 'neutral' }));

  return (
    <Card>
      <ChartLayout gap={24}>
        <View style={styles.donut}>
          <Svg aria-hidden viewBox="-64 -64 128 128" style={StyleSheet.absoluteFill}>
            {stackSegments(entries).map(({ start, share, color }) => (
              <Circle
                key={color}
                r={DONUT_RADIUS}
                fill="none"
                stroke={colors[color]}
                strokeWidth={16}
                strokeDasharray={[
                  Math.max(0, share * CIRCUMFERENCE - (share < 1 ? ARC_GAP : 0)),
                  CIRCUMFERENCE,
                ]}
                transform={`rotate(${start * 360 - 90})`}
              />
            ))}
          </Svg>
          <AppText variant="headline" role={undefined} allowFontScaling={false}>
            {tally.yesShare === null ? '–' : formatPercent(tally.yesShare, 1)}
          </AppText>
          <Caption allowFontScaling={false}>{t('results.inFavor')}</Caption>
        </View>
        <Legend entries={entries} />
      </ChartLayout>
      {tally.thresholdBase === 'eligible_voters' ? (
        <Caption>{t('thresholdBases.eligibleShare')}</Caption>
      ) : (
        tally.abstainCount > 0 && <Caption>{t('results.abstentions')}</Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  donut: {
    alignSelf: 'center',
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
