import { RowGroup } from '../../../../components/layout/Card';
import { OptionPanel } from '../../OptionPanel';
import { LabeledBar } from '../../results/BarChart';
import type { ChartProps } from '../definition';
import { ColumnChart } from './ColumnChart';

export function ScoringResult({ tally, rows }: ChartProps<'scoring'>) {
  return (
    <RowGroup>
      {rows.map((row, index) => (
        <OptionPanel key={row.id}>
          <LabeledBar row={row} isWinner={tally.winnerIds.includes(row.id)} />
          <ColumnChart
            height={24}
            columns={
              tally.options[index]?.distribution.map((count, score) => ({
                label: String(score),
                count,
              })) ?? []
            }
          />
        </OptionPanel>
      ))}
    </RowGroup>
  );
}
