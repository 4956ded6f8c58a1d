import type * as I18nModule from '../../src/i18n';
import type * as DatesModule from '../../src/i18n/formatDates';
import type * as NumbersModule from '../../src/i18n/formatNumbers';

/** Loads the i18n modules as at an app start on a device that prefers `localeTags`, in order. */
function loadModules(...localeTags: string[]) {
  jest.resetModules();
  const locales = localeTags.map((tag) => {
    const [languageCode, regionCode = null] = tag.split('-');
    return { languageCode, regionCode };
  });
  jest.requireMock('expo-localization').getLocales.mockReturnValue(locales);
  return {
    ...jest.requireActual<typeof I18nModule>('../../src/i18n'),
    ...jest.requireActual<typeof DatesModule>('../../src/i18n/formatDates'),
    ...jest.requireActual<typeof NumbersModule>('../../src/i18n/formatNumbers'),
  };
}

it.each([
  [['es-MX'], 'es'],
  [['ar-EG'], 'ar'],
  [['fr'], 'fr'],
  [['uk-UA', 'ru-UA', 'en-US'], 'ru'],
])('starts in the first supported language of %j', (localeTags, expected) => {
  expect(loadModules(...localeTags).i18n.language).toBe(expected);
});

it('starts in English when no device language is supported', () => {
  expect(loadModules('de-DE').i18n.language).toBe('en');
});

it.each([
  ['en-US', 'Mar\u00a010, 7:00\u00a0PM'],
  ['en-GB', '10\u00a0Mar, 19:00'],
  ['en', 'Mar\u00a010, 7:00\u00a0PM'],
])('formats a date and time for the region of %s', (localeTag, expected) => {
  expect(loadModules(localeTag).formatDateTime('2027-03-10T19:00')).toBe(expected);
});

it('follows the 24-hour setting of the device', () => {
  const { formatTime } = loadModules('en-US');
  jest.requireMock('expo-localization').getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(formatTime('2027-03-10T19:00')).toBe('19:00');
});

it('ignores the device region when the app has another language', async () => {
  const { i18n, formatNumber } = loadModules('en-MX');

  await i18n.changeLanguage('es');

  expect(formatNumber(12.5)).toBe('12,5');
});

it.each(['ar-EG', 'ar-SA'])('formats a Gregorian date with Latin digits on %s', (localeTag) => {
  expect(loadModules(localeTag).formatShortDate('2026-03-10')).toBe('10\u00a0مارس\u00a02026');
});

it.each(['en-AF', 'en-IR', 'en-TH'])('keeps the Gregorian calendar on %s', (localeTag) => {
  expect(loadModules(localeTag).formatShortDate('2026-03-10')).toBe('Mar\u00a010,\u00a02026');
});

it('formats a number with Latin digits and separators on ar-EG', () => {
  expect(loadModules('ar-EG').formatNumber(1234.5)).toBe('1,234.5');
});

it('formats a percentage with the Latin sign on ar-EG', () => {
  expect(loadModules('ar-EG').formatPercent(0.75)).toContain('75%');
});

it('interpolates a count with Latin digits on ar-EG', () => {
  expect(loadModules('ar-EG').i18n.t('dashboard.taskCount', { count: 3 })).toBe('3 أمور بانتظارك');
});
