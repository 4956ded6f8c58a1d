import { i18n } from '../../src/i18n';
import { formatFileSize, formatNumber, formatPercent } from '../../src/i18n/formatNumbers';

beforeAll(() => {
  // Hermes on iOS keeps the default rounding mode of NSNumberFormatter.
  const { NumberFormat } = Intl;
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (locales, options) => new NumberFormat(locales, { ...options, roundingMode: 'halfEven' }),
    );
});

afterEach(() => i18n.changeLanguage('en'));

describe('formatNumber', () => {
  it.each([
    ['en', '12,345.5'],
    ['es', '12.345,5'],
    ['ar', '12,345.5'],
    ['fr', '12\u00a0345,5'],
    ['ru', '12\u00a0345,5'],
  ])('uses the separators of %s', async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatNumber(12345.5)).toBe(expected);
  });

  it('rounds a half up', () => {
    expect(formatNumber(3.125, 2)).toBe('3.13');
  });

  it('keeps every digit of a large estimate', () => {
    expect(formatNumber(999_999_999_999.123)).toBe('999,999,999,999.123');
  });
});

describe('formatPercent', () => {
  it.each([
    ['en', '66.7%'],
    ['es', '66,7\u00a0%'],
    ['ar', '66.7\u200e%\u200e'],
    ['fr', '66,7\u00a0%'],
    ['ru', '66,7\u00a0%'],
  ])('formats two thirds in %s', async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatPercent(2 / 3, 1)).toBe(expected);
  });

  it.each([
    [200, 201, '99.5%'],
    [1, 201, '0.5%'],
    [49_999, 50_000, '99.998%'],
    [201, 201, '100%'],
    [0, 201, '0%'],
  ])('formats %d of %d as %s', (count, total, expected) => {
    expect(formatPercent(count / total)).toBe(expected);
  });

  it('rounds a half up', () => {
    expect(formatPercent(1 / 8)).toBe('13%');
  });
});

describe('formatFileSize', () => {
  it.each([
    [0, '0 B'],
    [1023, '1,023 B'],
    [1024, '1 KB'],
    [188_416, '184 KB'],
    [1_572_864, '1.5 MB'],
    [52_428_800, '50 MB'],
    [5_368_709_120, '5 GB'],
  ])('formats %d bytes as "%s"', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });

  it.each([
    ['es', '1,5\u00a0MB'],
    ['ar', '1.5 م.ب'],
    ['fr', '1,5\u00a0Mo'],
    ['ru', '1,5\u00a0МБ'],
  ])('uses the unit of %s', async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatFileSize(1_572_864)).toBe(expected);
  });
});
