import { Card } from '../../../../components/layout/Card';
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

export function LikertResult({ rows }: ChartProps<'likert'>) {
  const entries = rows.map((row, index) => ({
    ...row,
    color: 'neutral' as const,
    ...LEVEL_STYLES[index],
  }));
  return (
    <Card gap={16}>
      <StackedBar height={32} segments={entries} />
      <Legend entries={entries} />
    </Card>
  );
}
