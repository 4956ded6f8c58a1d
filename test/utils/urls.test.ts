import { parseAppLink, requireHttpsUrl } from '../../src/utils/urls';

describe('requireHttpsUrl', () => {
  it.each([
    ['https://convoca.example', 'https://convoca.example'],
    ['https://convoca.example:8443/api/', 'https://convoca.example:8443/api'],
  ])('returns %s without a trailing slash', (url, expected) => {
    expect(requireHttpsUrl(url)).toBe(expected);
  });

  it.each(['http://convoca.example', 'convoca.example', 'https://', '', undefined])(
    'rejects "%s" with an error that names the setting',
    (url) => {
      expect(() => requireHttpsUrl(url)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
    },
  );
});

describe('parseAppLink', () => {
  it('decodes the address and the code of a sign-in link', () => {
    expect(parseAppLink('convoca://sign-in?email=dana%2Belm%40example.org&code=04561298')).toEqual({
      type: 'signIn',
      email: 'dana+elm@example.org',
      code: '04561298',
    });
  });

  it.each([
    'convoca://join?code=ELM4K7QX',
    'convoca://join/?code=ELM4K7QX',
    'convoca://join?code=ELM4K7QX#_=_',
    'convoca://join?source=100%&code=ELM4K7QX',
  ])('reads the invite code of %s', (url) => {
    expect(parseAppLink(url)).toEqual({ type: 'join', code: 'ELM4K7QX' });
  });

  it.each([
    'convoca://',
    'convoca://join',
    'convoca://join?code=',
    'convoca://sign-in?code=04561298',
    'convoca://sign-in?email=dana%40example.org',
    'convoca://settings?code=ELM4K7QX',
    'https://convoca.example/join?code=ELM4K7QX',
  ])('returns null for %s', (url) => {
    expect(parseAppLink(url)).toBeNull();
  });
});
