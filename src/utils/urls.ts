export type AppLink =
  { type: 'signIn'; email: string; code: string } | { type: 'join'; code: string };

export function requireHttpsUrl(url: string | undefined): string {
  if (!url || !/^https:\/\/[^\s/]/.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// and a host, but it is ${url}`);
  }
  return url.replace(/\/+$/, '');
}

export function parseAppLink(url: string): AppLink | null {
  const [, path, query] = /^convoca:\/\/([a-z-]+)\/?\?([^#]*)/.exec(url) ?? [];
  const parameters = new URLSearchParams(query);
  const code = parameters.get('code');
  const email = parameters.get('email');
  if (path === 'sign-in' && code && email) return { type: 'signIn', email, code };
  if (path === 'join' && code) return { type: 'join', code };
  return null;
}
