import { i18n } from '../../src/i18n';
import {
  formatAge,
  formatDateTime,
  formatLongDate,
  formatShortDate,
  formatTimeLeft,
  formatTimeRange,
} from '../../src/i18n/formatDates';

afterEach(() => i18n.changeLanguage('en'));

describe('formatDateTime', () => {
  it.each([
    ['en', 'Jan\u00a014, 7:00\u00a0PM'],
    ['es', '14\u00a0ene, 19:00'],
    ['ar', '14\u00a0يناير، 7:00\u00a0م'],
    ['fr', '14\u00a0janv., 19:00'],
    ['ru', '14\u00a0янв., 19:00'],
  ])('formats an instant in the device time zone in %s', async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatDateTime('2027-01-15T00:00:00Z')).toBe(expected);
  });
});

describe('formatLongDate', () => {
  it.each([
    ['en', 'Wednesday, March 10'],
    ['es', 'Miércoles, 10 de marzo'],
    ['ar', 'الأربعاء، 10 مارس'],
    ['fr', 'Mercredi 10 mars'],
    ['ru', 'Среда, 10 марта'],
  ])('keeps the day of a calendar date west of UTC in %s', async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatLongDate('2027-03-10')).toBe(expected);
  });
});

describe('formatShortDate', () => {
  it('omits the current year', () => {
    expect(formatShortDate('2027-12-31')).toBe('Dec\u00a031');
  });

  it('includes the year when the local date is in another year', () => {
    expect(formatShortDate('2027-01-01T03:00:00Z')).toBe('Dec\u00a031,\u00a02026');
  });
});

describe('formatTimeRange', () => {
  it('omits the date of a range within one local day', () => {
    expect(formatTimeRange('2027-01-14T23:00:00Z', '2027-01-15T01:30:00Z')).toBe(
      '6\u00a0PM – 8:30\u00a0PM',
    );
  });

  it('keeps the minutes of a full hour on a 24-hour clock', async () => {
    await i18n.changeLanguage('fr');

    expect(formatTimeRange('2027-01-14T23:00:00Z', '2027-01-15T01:30:00Z')).toBe('18:00 – 20:30');
  });

  it('includes both dates of a range that crosses local midnight', () => {
    expect(formatTimeRange('2027-01-15T03:00:00Z', '2027-01-15T06:00:00Z')).toBe(
      'Jan\u00a014, 10:00\u00a0PM – Jan\u00a015, 1:00\u00a0AM',
    );
  });
});

describe('formatAge at 2027-01-08T15:00:00Z', () => {
  it.each([
    ['2027-01-08T14:59:01Z', 'Just now'],
    ['2027-01-08T14:59:00Z', '1 min ago'],
    ['2027-01-08T14:00:01Z', '59 min ago'],
    ['2027-01-08T14:00:00Z', '1 h ago'],
    ['2027-01-07T15:00:01Z', '23 h ago'],
    ['2027-01-07T15:00:00Z', 'Yesterday'],
    ['2027-01-07T04:59:00Z', 'Jan\u00a06'],
  ])('formats %s as "%s"', (instant, expected) => {
    expect(formatAge(instant)).toBe(expected);
  });

  it('shows no negative age when the device clock is behind the server', () => {
    expect(formatAge('2027-01-08T15:05:00Z')).toBe('Just now');
  });

  it.each([
    ['es', 'Hace\u00a02\u00a0h'],
    ['ar', 'قبل ساعتين'],
    ['fr', 'Il\u00a0y\u00a0a\u00a02\u00a0h'],
    ['ru', '2\u00a0ч\u00a0назад'],
  ])('formats an age of two hours in %s', async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatAge('2027-01-08T13:00:00Z')).toBe(expected);
  });
});

describe('formatTimeLeft at 2027-01-08T15:00:00Z', () => {
  it.each([
    ['2027-01-08T15:00:10Z', '1 min left'],
    ['2027-01-08T15:59:59Z', '59 min left'],
    ['2027-01-08T16:00:00Z', '1 h left'],
    ['2027-01-08T20:59:00Z', '5 h left'],
  ])('formats %s as "%s"', (deadline, expected) => {
    expect(formatTimeLeft(deadline)).toBe(expected);
  });
});
