import type { HttpHeaders, ResponseHead } from '../../platform';

export function readResponseHead(xhr: XMLHttpRequest): ResponseHead {
  const headers: HttpHeaders = {};
  for (const line of xhr.getAllResponseHeaders().split('\r\n')) {
    const colonIndex = line.indexOf(':');
    if (colonIndex > 0) headers[line.slice(0, colonIndex)] = line.slice(colonIndex + 1).trim();
  }
  return { url: xhr.responseURL, status: xhr.status, headers };
}

/** React Native puts the OS's error message in `responseText`, which a binary request lacks. */
export function readConnectionError(xhr: XMLHttpRequest): Error {
  const message = xhr.responseType === 'arraybuffer' ? '' : xhr.responseText;
  return new Error(message || 'Network request failed');
}
