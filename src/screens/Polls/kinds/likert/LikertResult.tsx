import { Line } from 'react-native-svg';
import { Card } from '../../../../components/layout/Card';
import { useColors } from '../../../../theme/themes';
import { sumNumbers } from '../../../../utils/numbers';
import { Legend } from '../../results/Legend';
import type { Segment } from '../../results/segments';
import { StackedBar } from '../../results/StackedBar';
import type { ChartProps } from '../definition';

const LEVEL_STYLES: Omit<Segment, 'share'>[] = [
  { color: 'red' },
  { color: 'red', opacity: 0.55 },
  { color: 'neutral', opacity: 0.4 },
  { color: 'green', opacity: 0.55 },
  { color: 'green' },
];

/** A diverging bar: disagreement and agreement grow outward from the middle of the neutral answers. */
export function LikertResult({ tally, rows }: ChartProps<'likert'>) {
  const colors = useColors();
  const entries = rows.map((row, index) => ({
    ...row,
    color: 'neutral' as const,
    ...LEVEL_STYLES[index],
  }));
  const ballotCount = sumNumbers(tally.distribution);
  const neutralCount = ballotCount - tally.agreeCount - tally.disagreeCount;
  const shareBeforeCenter = (tally.disagreeCount + neutralCount / 2) / ballotCount;
  const scale = 0.5 / Math.max(shareBeforeCenter, 1 - shareBeforeCenter);

  return (
    <Card gap={16}>
      <StackedBar
        height={32}
        hasTrack={false}
        offset={0.5 - shareBeforeCenter * scale}
        segments={entries.map((entry) => ({ ...entry, share: entry.share * scale }))}
      >
        <Line x1="50%" x2="50%" y2="100%" stroke={colors.text} strokeWidth={2} />
      </StackedBar>
      <Legend entries={entries} />
    </Card>
  );
}
