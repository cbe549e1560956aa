import { createTestHttpClient } from '../../test/support/createTestHttpClient';
import { createEmitter } from '../core';
import type { HttpTransport, TransportRequest } from '../platform';
import type { HttpClientOptions } from './types';

const PUBLIC_ORIGIN = 'https://api.example.com';
const LAN_ORIGIN = 'http://192.168.1.20:11434';

function sendRequest(
  origin: string,
  transport: HttpTransport,
  options?: Partial<HttpClientOptions>
) {
  const client = createTestHttpClient(origin, { transport, ...options });
  return client.streamEvents({ url: origin, method: 'POST', purpose: 'chat', onEvent: () => {} });
}

function createFailingTransport(message: string): HttpTransport {
  return { sendRequest: () => Promise.reject(new Error(message)) };
}

/** A transport whose request stays open until it is aborted. */
function createOpenTransport(onRequest: (request: TransportRequest) => void): HttpTransport {
  return {
    sendRequest: request =>
      new Promise((_resolve, reject) => {
        request.signal.addEventListener('abort', () => reject(new Error('aborted')));
        onRequest(request);
      }),
  };
}

afterEach(() => jest.useRealTimers());

test.each([
  [PUBLIC_ORIGIN, 'Unable to resolve host "api.example.com"', 'host_unreachable'],
  ['https://reset.example.com', 'Unable to resolve host "reset.example.com"', 'host_unreachable'],
  [LAN_ORIGIN, 'Failed to connect to /192.168.1.20:11434', 'private_host_unreachable'],
  [LAN_ORIGIN, 'The Internet connection appears to be offline.', 'private_host_unreachable'],
  [PUBLIC_ORIGIN, 'The network connection was lost.', 'connection_lost'],
  [PUBLIC_ORIGIN, 'unexpected end of stream on https://api.example.com/...', 'connection_lost'],
  [PUBLIC_ORIGIN, 'Trust anchor for certification path not found.', 'certificate_invalid'],
  [PUBLIC_ORIGIN, '此服务器的证书无效。', 'certificate_invalid'],
  [
    'http://example.com',
    'the App Transport Security policy requires the use of a secure connection',
    'https_required',
  ],
])('reports %s failing with "%s" as %s', async (origin, message, code) => {
  await expect(sendRequest(origin, createFailingTransport(message))).rejects.toMatchObject({
    code,
  });
});

test('reports any connection failure as lost while the device is offline', async () => {
  const networkStatus = { isOffline: async () => true, onOffline: () => () => {} };

  const response = sendRequest(PUBLIC_ORIGIN, createFailingTransport('Unable to resolve host'), {
    networkStatus,
  });

  await expect(response).rejects.toMatchObject({ code: 'connection_lost' });
});

test('redacts secrets from the message of a connection failure', async () => {
  const transport = createFailingTransport('Unexpected char in value: Bearer sk-secret');

  const response = sendRequest(PUBLIC_ORIGIN, transport, {
    headers: { Authorization: 'Bearer sk-secret' },
  });

  await expect(response).rejects.toThrow(/^Unexpected char in value: \[redacted\]$/);
});

test.each([
  [PUBLIC_ORIGIN, 'connection_lost'],
  ['http://127.0.0.1:8080', 'request_timeout'],
])('going offline leaves an open request to %s to end with %s', async (origin, code) => {
  jest.useFakeTimers();
  const offlineEvents = createEmitter<void>();
  const networkStatus = { isOffline: async () => true, onOffline: offlineEvents.subscribe };
  const transport = createOpenTransport(() => {
    offlineEvents.emit();
    jest.runAllTimers();
  });

  await expect(sendRequest(origin, transport, { networkStatus })).rejects.toMatchObject({ code });
});

test.each([
  { byteCount: 0, seconds: 300 },
  { byteCount: 1, seconds: 120 },
])('times out $seconds s after receiving $byteCount bytes', async ({ byteCount, seconds }) => {
  jest.useFakeTimers();
  const transport = createOpenTransport(request => {
    request.onProgress(byteCount);
    jest.advanceTimersByTime(seconds * 1000);
  });

  await expect(sendRequest(PUBLIC_ORIGIN, transport)).rejects.toMatchObject({
    code: 'request_timeout',
    values: { seconds },
  });
});

test('aborts a response that exceeds 64 MB', async () => {
  const transport = createOpenTransport(request => request.onProgress(64 * 1024 * 1024 + 1));

  await expect(sendRequest(PUBLIC_ORIGIN, transport)).rejects.toMatchObject({
    code: 'response_too_large',
  });
});

test('rejects a response from another origin, to which iOS followed a redirect', async () => {
  const transport = createOpenTransport(request =>
    request.onHead({ url: 'https://other.example.com/chat?key=secret', status: 200, headers: {} })
  );

  await expect(sendRequest(PUBLIC_ORIGIN, transport)).rejects.toMatchObject({
    code: 'redirect_followed',
    values: { target: 'https://other.example.com' },
  });
});

test('logs the origin to which iOS followed a redirect', async () => {
  const loggedOrigins: string[] = [];
  const transport = createOpenTransport(request =>
    request.onHead({ url: 'https://other.example.com/chat', status: 200, headers: {} })
  );

  await Promise.allSettled([
    sendRequest(PUBLIC_ORIGIN, transport, {
      onRequestFinished: entry => loggedOrigins.push(entry.origin),
    }),
  ]);

  expect(loggedOrigins).toEqual(['https://api.example.com', 'https://other.example.com']);
});
