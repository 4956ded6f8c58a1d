import { convertDigitsToAscii } from './text';

type ParsedNumber =
  | { value: number; error?: undefined }
  | { value?: undefined; error: 'notANumber' | 'ambiguousNumber' | 'notAWholeNumber' };

/** Reads as a decimal in some countries and as thousands in others: 1,234 and 1.234. */
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const COMMA_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
/** Groups thousands only before exactly three digits: `12'5` and `2 5` are not 125 and 25. */
const THOUSANDS_SEPARATOR = /(\d)(?:\s+|['’٬])(?=\d{3}(?!\d))/g;
/** The exponent is for `formatDecimalInput`, because `String(0.0000001)` is `1e-7`. */
const PLAIN_NUMBER = /^-?(\d+\.?\d*|\.\d+)(e-\d+)?$/;

function cleanNumberText(text: string): string {
  return convertDigitsToAscii(text)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim()
    .replace(/^\+\s*/, '')
    .replace(/^[-−–]\s*/, '-')
    .replace(/،/g, ',')
    .replace(/\s*([.,٫])\s*/g, '$1')
    .replace(THOUSANDS_SEPARATOR, '$1');
}

function removeGroupSeparators(text: string): string {
  if (COMMA_GROUPED_NUMBER.test(text)) return text.replace(/,/g, '');
  if (POINT_GROUPED_NUMBER.test(text)) return text.replace(/\./g, '');
  return text;
}

function parseCleanText(text: string): ParsedNumber {
  const plainText = removeGroupSeparators(text).replace(/[,٫]/, '.');
  return PLAIN_NUMBER.test(plainText) ? { value: Number(plainText) } : { error: 'notANumber' };
}

export function parseDecimal(text: string): ParsedNumber {
  const cleanText = cleanNumberText(text);
  return AMBIGUOUS_NUMBER.test(cleanText)
    ? { error: 'ambiguousNumber' }
    : parseCleanText(cleanText);
}

export function parseNonNegativeInteger(text: string): ParsedNumber {
  const { value } = parseCleanText(cleanNumberText(text));
  return value !== undefined && Number.isInteger(value) && value >= 0
    ? { value }
    : { error: 'notAWholeNumber' };
}

/** Returns text that `parseDecimal` reads back as `value`. */
export function formatDecimalInput(value: number | null | undefined): string {
  const text = String(value ?? '');
  return AMBIGUOUS_NUMBER.test(text) ? `${text}0` : text;
}

export function getShare(part: number, total: number): number {
  return total > 0 ? part / total : 0;
}

export function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, value) => sum + value, 0);
}
