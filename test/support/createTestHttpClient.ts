import { createHttpClient, createXhrTransport, type HttpClientOptions } from '../../src/http';

/** An online client on the real transport, for `origin` on loopback or with a mock `transport`. */
export function createTestHttpClient(origin: string, options: Partial<HttpClientOptions> = {}) {
  return createHttpClient({
    origin,
    transport: createXhrTransport({ nativeTimeoutMs: 0 }),
    networkStatus: { isOffline: async () => false, onOffline: () => () => {} },
    onRequestFinished: () => {},
    ...options,
  });
}
