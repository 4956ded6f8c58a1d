export type UrlPolicy = { allowsHttp: boolean };

const MAX_URL_LENGTH = 200;
/** ASCII only, because letters of other scripts can imitate a trusted host. */
const HOSTNAME = /^([a-z\d-]+(\.[a-z\d-]+)*|\[[a-f\d:]+\])$/;
const PATH_PREFIX = /^[\w./~-]*$/;
const PAGE_PATH = /\/(links|about)\/.*$/i;

/** Returns the one spelling of a server's URL: its origin, and a path prefix if it has one. */
export function normalizeApiUrl(url: string, { allowsHttp }: UrlPolicy): string | null {
  if (url.length > MAX_URL_LENGTH || !URL.canParse(url)) return null;
  const { protocol, username, password, hostname, origin, pathname } = new URL(url);
  const isAllowedProtocol = protocol === 'https:' || (allowsHttp && protocol === 'http:');
  const pathPrefix = pathname.replace(PAGE_PATH, '').replace(/\/+$/, '');
  const isValid = HOSTNAME.test(hostname) && PATH_PREFIX.test(pathPrefix) && !username && !password;
  return isAllowedProtocol && isValid ? origin + pathPrefix : null;
}

/** Returns null for a build setting that is unset or "none". */
export function parseUrlSetting(name: string, value: string | undefined): string | null {
  if (!value || value === 'none') return null;
  const apiUrl = normalizeApiUrl(value, { allowsHttp: false });
  if (!apiUrl) throw new Error(`${name} must start with https:// and a host, but it is ${value}`);
  return apiUrl;
}

export function getHost(apiUrl: string): string {
  return new URL(apiUrl).host;
}

/** Adds a zero-width space after each dot, so that a long host wraps between its labels. */
export function formatWrappableHost(host: string): string {
  return host.replaceAll('.', '.\u200b');
}
