import { appendUrlPath } from '../../http';

/** Documentation often shows the address of an endpoint, which people paste as the base URL. */
export function removeEndpointPath(url: string): string {
  return removePathSuffix(url, ['/chat/completions', '/api/chat', '/api/generate']);
}

export function removeApiPath(baseUrl: string): string {
  return removePathSuffix(baseUrl, ['/v1', '/api']);
}

/** Runners show their address without a path, although they serve the API under `/v1`. */
export function addDefaultApiPath(baseUrl: string): string {
  return new URL(baseUrl).pathname === '/' ? appendUrlPath(baseUrl, '/v1') : baseUrl;
}

function removePathSuffix(url: string, suffixes: string[]): string {
  const { pathname, search } = new URL(url);
  const suffix = suffixes.find(candidate => pathname.endsWith(candidate));
  return suffix ? url.slice(0, -(suffix + search).length) + search : url;
}
