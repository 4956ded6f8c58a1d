import { useTranslation } from 'react-i18next';
import type { HistogramBin } from '../../../../api/schema';
import { Card } from '../../../../components/layout/Card';
import { AppText } from '../../../../components/text/AppText';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { ColumnChart } from '../../results/ColumnChart';
import type { ChartProps } from '../definition';

function formatBin({ start, end }: HistogramBin): string {
  if (start === end) return formatNumber(start);
  const fractionDigits = Math.min(6, Math.max(0, 1 - Math.floor(Math.log10(end - start))));
  return `${formatNumber(start, fractionDigits)} – ${formatNumber(end, fractionDigits)}`;
}

export function EstimateResult({ tally }: ChartProps<'numeric_estimate'>) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="label">{t('results.distribution')}</AppText>
      <ColumnChart
        height={110}
        columns={tally.histogram.map((bin) => ({ label: formatBin(bin), count: bin.count }))}
      />
    </Card>
  );
}
