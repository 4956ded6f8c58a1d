import { convertDigitsToAscii } from './text';
import { normalizeApiUrl, type UrlPolicy } from './urls';

const CONTENT_TYPES = ['announcement', 'poll', 'event', 'meeting'] as const;

export type ContentTarget = {
  type: (typeof CONTENT_TYPES)[number];
  id: string;
  /** A meeting's check-in code. */
  code?: string;
};
export type LinkTarget =
  { type: 'signIn'; email: string; code: string } | { type: 'join'; code: string } | ContentTarget;

/** A link without a target only opens its server. */
export type ServerLink = { apiUrl: string; target: LinkTarget | null };

const APP_LINK = /^convoca:\/\/(join|sign-in|open)\/?\?([^#]*)/;
const PAGE_LINK = /(https?:\/\/\S+?)\/links\/([a-z-]+)\/?([\w-]*)[?#]?(\S*)/i;
const BLANK_CHARACTER = /[\s\p{Default_Ignorable_Code_Point}]/gu;
/** An id becomes a segment of a request's path. */
const CONTENT_ID = /^[\w-]+$/;

function parseContentTarget(typeName: string | null, id: string | null): LinkTarget | null {
  const type = CONTENT_TYPES.find((contentType) => contentType === typeName);
  return type && id && CONTENT_ID.test(id) ? { type, id } : null;
}

function parseTarget(action: string, parameters: URLSearchParams): LinkTarget | null {
  const code = parameters.get('code');
  const email = parameters.get('email');
  if (action === 'sign-in' && code && email) return { type: 'signIn', email, code };
  if (action === 'join' && code) return { type: 'join', code };
  const target = parseContentTarget(parameters.get('type'), parameters.get('id'));
  return target?.type === 'meeting' && code ? { ...target, code } : target;
}

export function isAppLink(url: string): boolean {
  return APP_LINK.test(url);
}

/** Reads a `convoca://` link. Those of version 0.1.0 name no server, and mean `legacyApiUrl`. */
export function parseAppLink(
  url: string,
  settings: UrlPolicy & { legacyApiUrl: string | null },
): ServerLink | null {
  const [, action, query] = APP_LINK.exec(url) ?? [];
  const parameters = new URLSearchParams(query);
  const apiUrl = normalizeApiUrl(parameters.get('server') ?? settings.legacyApiUrl ?? '', settings);
  return action && apiUrl ? { apiUrl, target: parseTarget(action, parameters) } : null;
}

/** Finds the URL of a server's link page in pasted text. */
export function findPageLink(text: string, policy: UrlPolicy): ServerLink | null {
  const [, url = '', pageName = '', id = '', query] = PAGE_LINK.exec(text) ?? [];
  const apiUrl = normalizeApiUrl(url, policy);
  if (!apiUrl) return null;

  const page = pageName.toLowerCase();
  if (page === 'invite' && id) return { apiUrl, target: { type: 'join', code: id } };
  if (page === 'sign-in') return { apiUrl, target: parseTarget(page, new URLSearchParams(query)) };
  return { apiUrl, target: parseContentTarget(page, id) };
}

/** Reads a pasted message, or an address or link typed in any case, with spaces or no scheme. */
export function parseServerAddress(text: string, policy: UrlPolicy): ServerLink | null {
  const address = convertDigitsToAscii(text).replace(BLANK_CHARACTER, '').replace(/\.$/, '');
  // An invite code on its own would otherwise be looked up as a host.
  if (!/[.:]/.test(address)) return null;

  const url = address.includes('://') ? address : `https://${address}`;
  const pageLink = findPageLink(text, policy) ?? findPageLink(url, policy);
  if (pageLink) return pageLink;

  const apiUrl = normalizeApiUrl(url, policy);
  return apiUrl ? { apiUrl, target: null } : null;
}
