import { normalizeCode } from '../../src/utils/codes';

it.each([
  ' h5r7-vuak ',
  'н5r7 vuак',
  'H 5 R 7 V U A K',
  'Code: H5R7 VUAK',
  'Код: H5R7 VUAK',
  'الرمز: \u2068H5R7VUAK\u2069',
  'They want H5R7 VUAK, attached. Call 5555 2345.',
  'type that h5r7 vuak then',
  'Join us: https://convoca.example/links/invite/H5R7VUAK.',
  'convoca://join?code=H5R7VUAK',
])('reads the invite code in "%s"', (text) => {
  expect(normalizeCode(text, 'letters')).toBe('H5R7VUAK');
});

it.each([
  '٠٤٥٦١٢٩٨',
  '0456 1298',
  'For 10 minutes, your code is 04561298',
  'https://convoca.example/links/sign-in?email=sam1990%40example.org&code=04561298',
])('reads the sign-in code in "%s"', (text) => {
  expect(normalizeCode(text, 'digits')).toBe('04561298');
});

it('keeps a code that is still being typed', () => {
  expect(normalizeCode('h5r', 'letters')).toBe('H5R');
});
