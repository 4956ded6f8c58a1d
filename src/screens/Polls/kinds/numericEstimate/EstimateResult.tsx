import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/layout/Card';
import { AppText } from '../../../../components/text/AppText';
import { LabeledBar } from '../../results/BarChart';
import type { ChartProps } from '../definition';

/** The histogram's bars are horizontal, because a column is too narrow for a range of long numbers. */
export function EstimateResult({ rows }: ChartProps<'numeric_estimate'>) {
  const { t } = useTranslation();
  const highestShare = Math.max(...rows.map(({ share }) => share));
  return (
    <Card gap={14}>
      <AppText variant="label">{t('results.distribution')}</AppText>
      {rows.map((row) => (
        <LabeledBar key={row.id} row={row} isWinner={row.share === highestShare} />
      ))}
    </Card>
  );
}
