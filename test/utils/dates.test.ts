import {
  buildEveningSpan,
  formatCalendarDate,
  getUtcOffsetMinutes,
  isWithinNextDay,
  moveSpan,
} from '../../src/utils/dates';

it('keeps a calendar date west of UTC', () => {
  expect(formatCalendarDate('2027-03-10')).toBe('2027-03-10');
});

it('converts an instant to its local calendar date', () => {
  expect(formatCalendarDate('2027-03-10T02:00:00Z')).toBe('2027-03-09');
});

it('returns a negative UTC offset west of UTC', () => {
  expect(getUtcOffsetMinutes()).toBe(-300);
});

it.each([
  ['2027-01-08T14:59:59Z', false],
  ['2027-01-09T14:59:59Z', true],
  ['2027-01-09T15:00:00Z', false],
])('tells whether %s is less than 24 hours away', (instant, expected) => {
  expect(isWithinNextDay(instant)).toBe(expected);
});

it.each([
  ['2027-03-13', '2027-03-14T00:00:00.000Z', '2027-03-14T01:30:00.000Z'],
  ['2027-03-14', '2027-03-14T23:00:00.000Z', '2027-03-15T00:30:00.000Z'],
])('builds the evening span with the UTC offset of %s', (date, startsAt, endsAt) => {
  expect(buildEveningSpan(date)).toEqual({ startsAt, endsAt });
});

it('keeps the duration of a moved span', () => {
  const span = { startsAt: '2027-01-13T00:00:00.000Z', endsAt: '2027-01-13T02:00:00.000Z' };

  expect(moveSpan(span, '2027-03-14T06:30:00.000Z')).toEqual({
    startsAt: '2027-03-14T06:30:00.000Z',
    endsAt: '2027-03-14T08:30:00.000Z',
  });
});
