import type { EstimateConfig } from '../../../../api/schema';
import { i18n } from '../../../../i18n';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { joinDetails } from '../../../../i18n/joinDetails';

export function formatRange({ min = null, max = null }: EstimateConfig): string {
  return joinDetails(
    min !== null && i18n.t('ballots.atLeast', { value: formatNumber(min) }),
    max !== null && i18n.t('ballots.atMost', { value: formatNumber(max) }),
  );
}
