import { parseAppLink, parseServerAddress } from '../../src/utils/serverLinks';

const SETTINGS = { allowsHttp: false, legacyApiUrl: 'https://convoca.example' };
const SERVER = 'server=https%3A%2F%2Felm.example';

describe('parseAppLink', () => {
  it.each([
    [`convoca://join?${SERVER}&code=ELM4K7QX`, { type: 'join', code: 'ELM4K7QX' }],
    [
      `convoca://sign-in?${SERVER}&email=dana%2Belm%40example.org&code=04561298`,
      { type: 'signIn', email: 'dana+elm@example.org', code: '04561298' },
    ],
    [`convoca://open?${SERVER}&type=poll&id=repairs`, { type: 'poll', id: 'repairs' }],
    [`convoca://open?${SERVER}`, null],
    [`convoca://open?${SERVER}&type=unknown&id=repairs`, null],
    [`convoca://open?${SERVER}&type=poll&id=..%2Fme`, null],
  ])('reads %s', (url, target) => {
    expect(parseAppLink(url, SETTINGS)).toEqual({ apiUrl: 'https://elm.example', target });
  });

  it.each([
    'convoca://join?code=ELM4K7QX',
    'convoca://join/?code=ELM4K7QX',
    'convoca://join?code=ELM4K7QX#_=_',
    'convoca://join?source=100%&code=ELM4K7QX',
  ])('assigns the released link %s to legacyApiUrl', (url) => {
    expect(parseAppLink(url, SETTINGS)).toEqual({
      apiUrl: 'https://convoca.example',
      target: { type: 'join', code: 'ELM4K7QX' },
    });
  });

  it.each([
    'convoca://',
    'convoca://join',
    'convoca://settings?code=ELM4K7QX',
    'convoca://join?server=&code=ELM4K7QX',
    'convoca://join?server=http%3A%2F%2Felm.example&code=ELM4K7QX',
    'https://convoca.example/join?code=ELM4K7QX',
  ])('returns null for %s', (url) => {
    expect(parseAppLink(url, SETTINGS)).toBeNull();
  });
});

describe('parseServerAddress', () => {
  it.each([
    ['elm.example', 'https://elm.example'],
    [' Elm. Example. ', 'https://elm.example'],
    ['HTTPS://ELM.EXAMPLE:443/', 'https://elm.example'],
    ['\u200fhttps://elm.example\u200e', 'https://elm.example'],
    ['elm.example/about/privacy?language=es', 'https://elm.example'],
    ['elm.example:٨٤٤٣/api/', 'https://elm.example:8443/api'],
  ])('reads "%s" as %s', (text, apiUrl) => {
    expect(parseServerAddress(text, SETTINGS)).toEqual({ apiUrl, target: null });
  });

  it.each([
    'https://elm.example/links/invite/K7MQ4XPD',
    'Elm.example/Links/Invite/K7MQ 4XPD',
    'Enter the code K7MQ4XPD or open https://elm.example/links/invite/K7MQ4XPD. See you!',
  ])('keeps the invite code of "%s"', (text) => {
    expect(parseServerAddress(text, SETTINGS)).toEqual({
      apiUrl: 'https://elm.example',
      target: { type: 'join', code: 'K7MQ4XPD' },
    });
  });

  it.each(['?', '#'])('reads a sign-in page with its parameters after "%s"', (separator) => {
    const url = `https://elm.example/links/sign-in${separator}email=sam%40example.org&code=04561298`;

    expect(parseServerAddress(url, SETTINGS)?.target).toEqual({
      type: 'signIn',
      email: 'sam@example.org',
      code: '04561298',
    });
  });

  it.each([
    '',
    'K7MQ 4XPD',
    'http://elm.example',
    'http://elm.example/links/invite/K7MQ4XPD',
    'ftp://elm.example',
    'maria@example.org',
    'https://elm.example@other.example',
    `${'a'.repeat(200)}.example`,
  ])('rejects "%s"', (text) => {
    expect(parseServerAddress(text, SETTINGS)).toBeNull();
  });
});
