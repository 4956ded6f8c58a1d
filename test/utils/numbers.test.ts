import {
  formatDecimalInput,
  getShare,
  parseDecimal,
  parseNonNegativeInteger,
  sumNumbers,
} from '../../src/utils/numbers';

describe('parseDecimal', () => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 12, 5 ', 12.5],
    ['١٢٫٥', 12.5],
    ['١٢،٥', 12.5],
    ['۱۲٫۵', 12.5],
    [',5', 0.5],
    ['12.', 12],
    ['+7', 7],
    ['- 7', -7],
    ['−7', -7],
    ['\u200e-7', -7],
    ['1 500', 1500],
    ['1\u00a0500', 1500],
    ['1\u202f500', 1500],
    ['1’500', 1500],
    ['١٬٥٠٠', 1500],
    ['١٫٥٠٠', 1.5],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1 234,567', 1234.567],
    ['1 234 567', 1234567],
    ['1.234.567', 1234567],
    ['1,234,567', 1234567],
    ['0,125', 0.125],
    ['1,2340', 1.234],
  ])('parses "%s" as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  it.each(['1,234', '1.234', '-12,500', '١،٢٣٤'])('rejects "%s" as ambiguous', (text) => {
    expect(parseDecimal(text)).toEqual({ error: 'ambiguousNumber' });
  });

  it.each(['', '-', '.', 'ten', '12 kg', '1,2,3', '1.23,4', '10-20', '0x10', '1e3', 'Infinity'])(
    'rejects "%s" as not a number',
    (text) => {
      expect(parseDecimal(text)).toEqual({ error: 'notANumber' });
    },
  );

  it.each(['2 5', '12 50', "12'5", '١٢٬٥', '1 5000'])(
    'does not concatenate the digits of "%s"',
    (text) => {
      expect(parseDecimal(text)).toEqual({ error: 'notANumber' });
    },
  );
});

describe('parseNonNegativeInteger', () => {
  it.each([
    ['0', 0],
    [' 060 ', 60],
    ['٦٠', 60],
    ['60,0', 60],
    ['1 500', 1500],
    ['1,500', 1500],
    ['1.500', 1500],
  ])('parses "%s" as %d', (text, value) => {
    expect(parseNonNegativeInteger(text)).toEqual({ value });
  });

  it.each(['', '-1', '12,5', '6 0', 'many'])('rejects "%s"', (text) => {
    expect(parseNonNegativeInteger(text)).toEqual({ error: 'notAWholeNumber' });
  });
});

describe('formatDecimalInput', () => {
  it.each([0, 1500, 1.234, -12.345, 0.0000001, 1e12])('returns text that parses as %d', (value) => {
    expect(parseDecimal(formatDecimalInput(value))).toEqual({ value });
  });

  it.each([null, undefined])('returns empty text for %s', (value) => {
    expect(formatDecimalInput(value)).toBe('');
  });
});

describe('getShare', () => {
  it('divides the part by the total', () => {
    expect(getShare(1, 4)).toBe(0.25);
  });

  it('returns 0 for a total of 0', () => {
    expect(getShare(0, 0)).toBe(0);
  });
});

describe('sumNumbers', () => {
  it.each([
    [[], 0],
    [[60, 30], 90],
  ])('sums %j to %d', (numbers, expected) => {
    expect(sumNumbers(numbers)).toBe(expected);
  });
});
