import type { TransportRequest } from '../../src/platform';
import { createTestPlatform } from './createTestPlatform';
import { createLoopbackOrigins } from './loopbackOrigins';
import { startLoopbackServer } from './startLoopbackServer';

function createRequest(url: string): TransportRequest {
  return {
    url,
    method: 'GET',
    headers: {},
    body: undefined,
    responseType: 'event_stream',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    onHead: jest.fn(),
    onEvent: jest.fn(),
  };
}

test('has no URL for a hosted origin that is not mapped', () => {
  const { resolveUrl } = createLoopbackOrigins();

  expect(() => resolveUrl('https://provider.invalid/v1')).toThrow('expected a loopback one');
});

test('keeps the path when it maps a hosted origin', () => {
  const { mapOrigin, resolveUrl } = createLoopbackOrigins();

  mapOrigin('https://provider.invalid', 'http://127.0.0.1:8080');

  expect(resolveUrl('https://provider.invalid/v1?a=1')).toBe('http://127.0.0.1:8080/v1?a=1');
});

test('cuts an open stream when the phone goes offline', async () => {
  const server = await startLoopbackServer(response => response.write('data: first\n\n'));
  const { httpTransport, network } = createTestPlatform();

  const response = httpTransport.sendRequest({
    ...createRequest(server.origin),
    onEvent: () => network.setOffline(true),
  });

  await expect(response).rejects.toThrow('offline');
});
