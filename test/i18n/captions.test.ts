import { i18n } from '../../src/i18n';
import { formatThreadTitle, formatUserName } from '../../src/i18n/formatNames';
import { joinDetails } from '../../src/i18n/joinDetails';

afterEach(() => i18n.changeLanguage('en'));

describe('joinDetails', () => {
  it('skips empty parts', () => {
    expect(joinDetails('Elm St', false, '', null, 'Ranked')).toBe('Elm St · Ranked');
  });

  it('returns a single part unchanged', () => {
    expect(joinDetails(undefined, 'أمل')).toBe('أمل');
  });

  it('keeps left-to-right order around an Arabic part', () => {
    expect(joinDetails('أمل', '2 h ago')).toBe('\u200e\u2068أمل\u2069 · \u20682 h ago\u2069');
  });

  it('keeps right-to-left order around a Latin part in Arabic', async () => {
    await i18n.changeLanguage('ar');

    expect(joinDetails('Elm St', 'أمس')).toBe('\u200f\u2068Elm St\u2069 · \u2068أمس\u2069');
  });
});

it.each([
  [{ displayName: 'Dana Reyes' }, 'Dana Reyes'],
  [{ displayName: '' }, 'Member'],
  [null, 'Deleted member'],
])('formats the user %j as "%s"', (user, expected) => {
  expect(formatUserName(user)).toBe(expected);
});

it.each([
  ['Laundry', 'Laundry'],
  ['', 'Discussion without a title'],
])('formats the thread title "%s" as "%s"', (title, expected) => {
  expect(formatThreadTitle(title)).toBe(expected);
});

it.each([
  ["O'Neil & <Co>", "Reply from O'Neil & <Co>"],
  ['$t(roles.organizer)', 'Reply from $t(roles.organizer)'],
  ['$& {{name}}', 'Reply from $& {{name}}'],
])('interpolates the name %s verbatim', (name, expected) => {
  expect(i18n.t('notifications.replyFrom', { name })).toBe(expected);
});
