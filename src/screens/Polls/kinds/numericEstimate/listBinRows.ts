import type { HistogramBin } from '../../../../api/schema';
import { i18n } from '../../../../i18n';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { getShare } from '../../../../utils/numbers';
import type { ResultRow } from '../../results/resultRows';

function formatBin({ start, end }: HistogramBin): string {
  if (start === end) return formatNumber(start);
  const fractionDigits = Math.min(6, Math.max(0, 1 - Math.floor(Math.log10(end - start))));
  return i18n.t('results.range', {
    start: formatNumber(start, fractionDigits),
    end: formatNumber(end, fractionDigits),
  });
}

export function listBinRows(histogram: HistogramBin[], ballotCount: number): ResultRow[] {
  return histogram.map((bin) => ({
    id: String(bin.start),
    label: formatBin(bin),
    valueText: i18n.t('results.answerCount', { count: bin.count }),
    share: getShare(bin.count, ballotCount),
  }));
}
