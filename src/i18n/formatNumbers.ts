import { formatIntlNumber } from './intl';
import { i18n } from './index';

const BYTE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;

/** Hermes rounds a half to even on iOS and up on Android, so 1 of 8 would be 12% or 13%. */
function roundHalfUp(value: number, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  const scaledValue = Math.round(value * scale);
  return Number.isSafeInteger(scaledValue) ? scaledValue / scale : value;
}

export function formatNumber(value: number, maximumFractionDigits = 6): string {
  const roundedValue = roundHalfUp(value, maximumFractionDigits);
  return formatIntlNumber(i18n.language, roundedValue, { maximumFractionDigits });
}

/** Adds fraction digits where rounding would turn a part into 0% or 100%. */
export function formatPercent(share: number, maximumFractionDigits = 0): string {
  const roundedShare = roundHalfUp(share, maximumFractionDigits + 2);
  if (roundedShare !== share && (roundedShare === 0 || roundedShare === 1)) {
    return formatPercent(share, maximumFractionDigits + 1);
  }
  return formatIntlNumber(i18n.language, roundedShare, { style: 'percent', maximumFractionDigits });
}

export function formatFileSize(sizeBytes: number): string {
  const exponent = Math.min(3, Math.floor(Math.log2(Math.max(1, sizeBytes)) / 10));
  const size = formatNumber(sizeBytes / 1024 ** exponent, exponent >= 2 ? 1 : 0);
  return i18n.t(`units.${BYTE_UNITS[exponent] ?? 'bytes'}`, { size });
}
