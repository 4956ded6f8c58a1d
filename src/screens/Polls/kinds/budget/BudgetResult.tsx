import { BarChart } from '../../results/BarChart';
import type { ChartProps } from '../definition';

export function BudgetResult({ tally, rows }: ChartProps<'budget'>) {
  return <BarChart rows={rows} winnerIds={tally.winnerIds} />;
}
