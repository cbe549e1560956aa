import http, {
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import https from 'node:https';

import { proxyHeaders } from '../endpoints';

/** Headers that the browser or the proxy adds, and that a phone would not send. */
const browserHeaderPattern =
  /^(accept-encoding|accept-language|connection|cookie|host|origin|referer|sec-.*|x-preview-.*)$/;

// A browser reports new text at most every 50 ms and discards unreported text when a request fails.
const DISCONNECT_DELAY_MS = 200;

/** Sends the page's request from Node, where CORS does not apply, and streams the response back. */
export async function proxyRequest(
  request: IncomingMessage,
  response: ServerResponse,
  resolveUpstreamUrl: (url: string) => string
): Promise<void> {
  const pageConnection = new AbortController();
  response.on('close', () => pageConnection.abort());
  try {
    const url = decodeURIComponent(String(request.headers[proxyHeaders.upstreamUrl]));
    const upstream = await sendUpstream(request, resolveUpstreamUrl(url), pageConnection.signal);
    forwardResponse(upstream, response);
  } catch (error) {
    // When every address of a host refuses the connection, Node's error has only a code.
    const { message, code = '' } = error as NodeJS.ErrnoException;
    response.setHeader(proxyHeaders.upstreamError, encodeURIComponent(message || code));
    response.writeHead(502).end();
  }
}

function sendUpstream(
  request: IncomingMessage,
  url: string,
  signal: AbortSignal
): Promise<IncomingMessage> {
  const client = url.startsWith('https:') ? https : http;
  const headers = removeBrowserHeaders(request.headers);
  return new Promise((resolve, reject) => {
    const options = { method: request.method, headers, signal, agent: false };
    request.pipe(client.request(url, options, resolve).on('error', reject));
  });
}

function removeBrowserHeaders(headers: IncomingHttpHeaders): IncomingHttpHeaders {
  return Object.fromEntries(
    Object.entries(headers).filter(([name]) => !browserHeaderPattern.test(name))
  );
}

function forwardResponse(upstream: IncomingMessage, response: ServerResponse): void {
  const headers = Object.fromEntries(
    Object.entries(upstream.headersDistinct).map(([name, values]) => [name, values?.join(', ')])
  );
  for (const name of ['content-type', 'content-encoding']) {
    if (headers[name]) response.setHeader(name, headers[name]);
  }
  response.writeHead(upstream.statusCode ?? 502, {
    [proxyHeaders.upstreamHeaders]: encodeURIComponent(JSON.stringify(headers)),
    'cache-control': 'no-store',
    // Sniffing would hold back the first kilobyte of a stream.
    'x-content-type-options': 'nosniff',
  });
  response.flushHeaders();
  upstream.on('error', () => setTimeout(() => response.destroy(), DISCONNECT_DELAY_MS));
  upstream.pipe(response);
}
