import { i18n } from '../../../../i18n';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { parseDecimal } from '../../../../utils/numbers';

/** Returns neither a value nor an `errorMessage` for blank `text`. */
export function parseEstimate(
  text: string,
  { minimum, maximum }: { minimum: number; maximum: number },
): { value?: number; errorMessage?: string } {
  if (!text.trim()) return {};
  const { value, error } = parseDecimal(text);
  if (error) return { errorMessage: i18n.t(`validation.${error}`) };
  if (value < minimum) {
    return { errorMessage: i18n.t('ballots.atLeast', { value: formatNumber(minimum) }) };
  }
  if (value > maximum) {
    return { errorMessage: i18n.t('ballots.atMost', { value: formatNumber(maximum) }) };
  }
  return { value };
}
