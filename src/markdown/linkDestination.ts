import { markdownIt } from './markdownIt';

export interface LinkDestination {
  /** Percent-encoded, with a Punycode host, so that no character can imitate another. */
  url: string;
  /** The host of a web link, or the address of an email link. */
  name: string;
  isEmail: boolean;
}

/** Returns `null` unless `link` is an http, https or mailto URL. */
export function getLinkDestination(link: string): LinkDestination | null {
  const url = markdownIt.normalizeLink(link);
  if (!markdownIt.validateLink(url)) return null;

  const [, address] = /^mailto:([^?]*)/i.exec(url) ?? [];
  if (address !== undefined) return { url, name: address, isEmail: true };
  const { hostname } = markdownIt.utils.lib.mdurl.parse(url);
  return hostname ? { url, name: hostname, isEmail: false } : null;
}
