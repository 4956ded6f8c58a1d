import { getLocales } from 'expo-localization';

/** Keeps the device's region if its language matches. Digits are Latin and dates Gregorian. */
function getLocaleTag(language: string): string {
  const deviceLocale = getLocales().find(({ languageCode }) => languageCode === language);
  const region = deviceLocale?.regionCode ? `-${deviceLocale.regionCode}` : '';
  return `${language}${region}-u-ca-gregory-nu-latn`;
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

export const getNumberFormat = cacheFormatters(
  (localeTag, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(localeTag, options),
);

export const getDateTimeFormat = cacheFormatters(
  (localeTag, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(localeTag, options),
);
