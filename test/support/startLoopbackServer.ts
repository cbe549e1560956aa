import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { registerCleanup } from './cleanup';

export interface ReceivedRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export type RequestHandler = (response: ServerResponse, request: ReceivedRequest) => unknown;

/** Starts an HTTP server that records its requests and is closed after the test. */
export async function startLoopbackServer(handleRequest: RequestHandler) {
  const requests: ReceivedRequest[] = [];
  const server = createServer(async (message, response) => {
    const { method = '', url = '', headers } = message;
    const request = { method, url, headers, body: await text(message).catch(() => '') };
    requests.push(request);
    await handleRequest(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const close = () => server.close().closeAllConnections();
  registerCleanup(close);
  return { origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests, close };
}
