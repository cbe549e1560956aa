import { AppError } from '../../core';
import { appendUrlPath, classifyHost, getUserInfo } from '../url';
import { cleanPastedText, findNonAsciiPosition } from './cleanPastedText';

const HTTP_SCHEME = /^(https?)(?::\/*|\/\/)/i;
const ANY_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HOST = /^(?:[^/?#]*@)?([^/?#]*)/;

/**
 * Normalizes a URL as people type or paste it. Without a scheme, a public host gets HTTPS and any
 * other gets HTTP. Errors never contain `text`, which can hold a key.
 */
export function parseUrlInput(text: string): string {
  // NFKC converts full-width forms, but not the ideographic full stop of Chinese keyboards.
  const input = cleanPastedText(text.normalize('NFKC')).replaceAll('。', '.');
  if (input === '') throw new AppError('url_required', 'URL is empty');

  const scheme = HTTP_SCHEME.exec(input)?.[1];
  const address = input.replace(HTTP_SCHEME, '');
  if (ANY_SCHEME.test(address)) {
    if (scheme) throw new AppError('url_invalid', 'URL has two schemes');
    throw new AppError('url_scheme_unsupported', 'URL scheme is neither http nor https');
  }
  if (/\s/.test(address)) throw new AppError('url_invalid', 'URL contains whitespace');

  const host = HOST.exec(address)?.[1] ?? '';
  // The URL polyfill has no IDNA conversion, so its origin would differ from the OS's.
  if (findNonAsciiPosition(host) > 0 || host.includes('%')) {
    throw new AppError('url_host_not_ascii', 'URL host contains a non-ASCII character');
  }
  // One bare word is more likely a key in the wrong field than a host, and must not reach DNS.
  if (!scheme && !/[.:]|^localhost$/i.test(host)) {
    throw new AppError('url_invalid', 'URL has no scheme, domain or port');
  }

  try {
    const defaultScheme = classifyHost(`http://${host}`) === 'public' ? 'https' : 'http';
    return serializeUrl(`${scheme ?? defaultScheme}://${address}`);
  } catch {
    throw new AppError('url_invalid', 'URL cannot be parsed');
  }
}

/** Like `parseUrlInput`, but without a trailing slash, so that paths can be appended. */
export function parseBaseUrlInput(text: string): string {
  return appendUrlPath(parseUrlInput(text), '');
}

/** Omits the fragment and an empty path. Throws when the user info cannot be decoded. */
function serializeUrl(url: string): string {
  const { protocol, host, pathname, search } = new URL(url);
  const { username, password } = getUserInfo(url);
  const userInfo = encodeURIComponent(username) + (password && `:${encodeURIComponent(password)}`);
  const path = pathname === '/' ? '' : pathname;
  return `${protocol}//${userInfo && `${userInfo}@`}${host}${path}${search}`;
}
