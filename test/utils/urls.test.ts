import { parseUrlSetting } from '../../src/utils/urls';

it.each([
  ['https://Convoca.example:443', 'https://convoca.example'],
  ['https://convoca.example:8443/api/', 'https://convoca.example:8443/api'],
  ['', null],
  ['none', null],
  [undefined, null],
])('reads the setting "%s" as %s', (value, expected) => {
  expect(parseUrlSetting('EXPO_PUBLIC_API_URL', value)).toBe(expected);
});

it.each(['http://convoca.example', 'convoca.example', 'https://'])(
  'rejects "%s" with an error that names the setting',
  (value) => {
    expect(() => parseUrlSetting('EXPO_PUBLIC_API_URL', value)).toThrow(
      'EXPO_PUBLIC_API_URL must start with https://',
    );
  },
);
