import { i18n } from './index';
import { getNumberFormat } from './intl';

const BYTE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;

export function formatNumber(value: number, maximumFractionDigits = 6): string {
  return getNumberFormat(i18n.language, { maximumFractionDigits }).format(value);
}

export function formatPercent(share: number, maximumFractionDigits = 0): string {
  return getNumberFormat(i18n.language, { style: 'percent', maximumFractionDigits }).format(share);
}

export function formatFileSize(sizeBytes: number): string {
  const exponent = Math.min(3, Math.floor(Math.log2(Math.max(1, sizeBytes)) / 10));
  const size = formatNumber(sizeBytes / 1024 ** exponent, exponent >= 2 ? 1 : 0);
  return i18n.t(`units.${BYTE_UNITS[exponent] ?? 'bytes'}`, { size });
}
