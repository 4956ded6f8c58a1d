import type * as I18nModule from '../../src/i18n';

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

let i18n: typeof I18nModule.i18n;

beforeAll(() => {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL_MEMBERS.includes(name)) Reflect.deleteProperty(Intl, name);
  }
  // Hermes has this method on Android only.
  Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
  jest.isolateModules(() => {
    ({ i18n } = jest.requireActual<typeof I18nModule>('../../src/i18n'));
  });
});

describe('without a native Intl.PluralRules', () => {
  it.each([
    ['ru', 1, '1 голос'],
    ['ru', 2, '2 голоса'],
    ['ru', 5, '5 голосов'],
    ['ru', 11, '11 голосов'],
    ['ru', 21, '21 голос'],
    ['ar', 0, 'لا أصوات'],
    ['ar', 1, 'صوت واحد'],
    ['ar', 2, 'صوتان'],
    ['ar', 3, '3 أصوات'],
    ['ar', 11, '11 صوتًا'],
    ['ar', 100, '100 صوت'],
    ['en', 0, '0 votes'],
    ['en', 1, '1 vote'],
    ['en', 1500, '1,500 votes'],
    ['es', 1, '1 voto'],
    ['es', 2, '2 votos'],
    ['es', 1_000_000, '1.000.000 de votos'],
  ])('selects the %s plural form for %d', (language, count, expected) => {
    expect(i18n.t('results.voteCount', { lng: language, count })).toBe(expected);
  });

  it.each([
    [0, '0 point'],
    [1, '1 point'],
    [2, '2 points'],
    [1_000_000, '1\u00a0000\u00a0000 de points'],
  ])('selects the fr plural form for %d', (count, expected) => {
    expect(i18n.t('results.pointCount', { lng: 'fr', count })).toBe(expected);
  });
});
