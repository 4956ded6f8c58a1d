import { getCalendars, getLocales } from 'expo-localization';
import { convertDigitsToAscii } from '../utils/text';

/** Hermes does not reliably apply `-u-ca-gregory`, so these regions stay out of the locale tag. */
const NON_GREGORIAN_REGIONS = ['AF', 'IR', 'SA', 'TH'];

/** Keeps the device's region if its language matches. */
export function getLocaleTag(language: string): string {
  const region = getLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
  return region && !NON_GREGORIAN_REGIONS.includes(region) ? `${language}-${region}` : language;
}

/** Constructing an Intl formatter takes milliseconds on Hermes, so each is built once. */
function cacheFormatters<Options, Formatter>(
  createFormatter: (localeTag: string, options: Options) => Formatter,
) {
  const formatters = new Map<string, Formatter>();
  return (language: string, options: Options): Formatter => {
    const key = JSON.stringify([language, options, new Date().getTimezoneOffset()]);
    const formatter = formatters.get(key) ?? createFormatter(getLocaleTag(language), options);
    formatters.set(key, formatter);
    return formatter;
  };
}

const getNumberFormat = cacheFormatters(
  (localeTag, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(localeTag, options),
);

const getDateTimeFormat = cacheFormatters(
  (localeTag, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(localeTag, options),
);

/** Hermes on iOS ignores `-u-nu-latn` and `numberingSystem`, and Rubik has no glyph for U+202F. */
function normalizeIntlOutput(text: string): string {
  return convertDigitsToAscii(text)
    .replace(/٫/g, '.')
    .replace(/٬/g, ',')
    .replace(/٪/g, '%')
    .replace(/\u202f/g, '\u00a0');
}

export function formatIntlNumber(
  language: string,
  value: number,
  options: Intl.NumberFormatOptions,
): string {
  return normalizeIntlOutput(getNumberFormat(language, options).format(value));
}

export function formatIntlDate(
  language: string,
  date: Date,
  options: Intl.DateTimeFormatOptions,
): string {
  const uses24HourClock = options.hour && getCalendars()[0].uses24hourClock;
  const format = getDateTimeFormat(
    language,
    uses24HourClock ? { ...options, hourCycle: 'h23' } : options,
  );
  return normalizeIntlOutput(format.format(date));
}
