import type { IncomingHttpHeaders } from 'node:http';

const loopbackHostPattern = /^(127\.0\.0\.1|localhost):\d+$/;

/** Other websites open in the developer's browser must not reach the keystore or the proxy. */
export function isOwnPageRequest(headers: IncomingHttpHeaders): boolean {
  // Checking `Host` defeats DNS rebinding.
  if (!loopbackHostPattern.test(headers.host ?? '')) return false;
  // A WebSocket handshake has only `Origin`, and a same-origin GET only `Sec-Fetch-Site`.
  return headers.origin === `http://${headers.host}` || headers['sec-fetch-site'] === 'same-origin';
}
