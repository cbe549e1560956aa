import ipaddr from 'ipaddr.js';

export type HostScope = 'loopback' | 'private' | 'public';

const LOOPBACK_RANGES = ['loopback', 'unspecified'];
// Tailscale assigns addresses in the carrier-grade NAT range and names under ts.net.
const PRIVATE_RANGES = ['private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];
const PRIVATE_SUFFIXES = ['.local', '.lan', '.internal', '.home.arpa', '.ts.net'];

export function getOrigin(url: string): string {
  return new URL(url).origin;
}

/** Returns the host name with its port, as error messages and lists show it. */
export function getHost(url: string): string {
  return new URL(url).host;
}

export function classifyHost(url: string): HostScope {
  const hostname = new URL(url).hostname.replace(/^\[|\]$|\.$/g, '');
  if (ipaddr.isValid(hostname)) {
    const range = ipaddr.process(hostname).range();
    if (LOOPBACK_RANGES.includes(range)) return 'loopback';
    return PRIVATE_RANGES.includes(range) ? 'private' : 'public';
  }
  if (hostname === 'localhost' || hostname.endsWith('.localhost')) return 'loopback';
  const isPrivate =
    !hostname.includes('.') || PRIVATE_SUFFIXES.some(suffix => hostname.endsWith(suffix));
  return isPrivate ? 'private' : 'public';
}

/** Whether a request to `url` would cross the internet unencrypted. */
export function isPublicCleartextUrl(url: string): boolean {
  return new URL(url).protocol === 'http:' && classifyHost(url) === 'public';
}

/** Removes the user info and the query string. */
export function removeUrlSecrets(url: string): string {
  const { origin, pathname } = new URL(url);
  return pathname === '/' ? origin : origin + pathname;
}

/** Returns the decoded user info and query values. */
export function listUrlSecrets(url: string): string[] {
  const { username, password } = getUserInfo(url);
  const secrets = [username, password];
  new URL(url).searchParams.forEach(value => secrets.push(value));
  return secrets.filter(secret => secret !== '');
}

export function getUserInfo(url: string): { username: string; password: string } {
  const { username, password } = new URL(url);
  return { username: decodeURIComponent(username), password: decodeURIComponent(password) };
}

export function removeUserInfo(url: string): string {
  const { origin, pathname, search } = new URL(url);
  return origin + pathname + search;
}

/** Appends `path`, which starts with a slash, and keeps the query strings of both. */
export function appendUrlPath(baseUrl: string, path: string): string {
  const [basePath, baseQuery] = splitQuery(baseUrl);
  const [addedPath, addedQuery] = splitQuery(path);
  const query = [baseQuery, addedQuery].filter(part => part !== '').join('&');
  return basePath.replace(/\/+$/, '') + addedPath + (query && `?${query}`);
}

function splitQuery(url: string): [path: string, query: string] {
  const index = url.indexOf('?');
  return index === -1 ? [url, ''] : [url.slice(0, index), url.slice(index + 1)];
}
