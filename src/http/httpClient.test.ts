import { createTestHttpClient } from '../../test/support/createTestHttpClient';
import { startLoopbackServer, type RequestHandler } from '../../test/support/startLoopbackServer';
import { parseJsonBody } from './response';
import type { HttpClientOptions, HttpRequest } from './types';

async function startEndpoint(handler: RequestHandler, options?: Partial<HttpClientOptions>) {
  const server = await startLoopbackServer(handler);
  const request: HttpRequest = {
    url: `${server.origin}/chat`,
    method: 'POST',
    purpose: 'chat',
    json: { text: '你好' },
  };
  return { server, request, client: createTestHttpClient(server.origin, options) };
}

function createRedirectHandler(status: number, location: string): RequestHandler {
  return (response, { url }) =>
    url === '/chat' ? response.writeHead(status, { location }).end() : response.end('arrived');
}

describe('requests', () => {
  test('sends JSON with the endpoint headers and forbids caching', async () => {
    const headers = { Authorization: 'Bearer sk-secret' };
    const { server, client, request } = await startEndpoint(response => response.end(), {
      headers,
    });

    await client.requestText(request);

    expect(server.requests).toMatchObject([
      {
        body: '{"text":"你好"}',
        headers: {
          authorization: 'Bearer sk-secret',
          'content-type': 'application/json',
          'cache-control': 'no-store',
        },
      },
    ]);
  });

  test('sends the user info of a URL as Basic authorization', async () => {
    const { server, client, request } = await startEndpoint(response => response.end());

    await client.requestText({ ...request, url: request.url.replace('//', '//ada:p%40ss@') });

    expect(server.requests[0]?.headers.authorization).toBe('Basic YWRhOnBAc3M=');
  });

  test('resolves with the status, headers and body of an error response', async () => {
    const { client, request } = await startEndpoint(response =>
      response.writeHead(429, { 'Retry-After': '7' }).end('slow down')
    );

    expect(await client.requestText(request)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '7' },
      text: 'slow down',
    });
  });

  test('returns binary bodies unchanged', async () => {
    const { client, request } = await startEndpoint(response =>
      response.end(Buffer.from([0x89, 0x00, 0xff]))
    );

    const { bytes } = await client.requestBinary(request);

    expect([...bytes]).toEqual([0x89, 0x00, 0xff]);
  });

  test('logs the origin, status and size of a request, but not its path', async () => {
    const onRequestFinished = jest.fn();
    const { server, client, request } = await startEndpoint(response => response.end('好'), {
      onRequestFinished,
    });

    await client.requestText(request);

    expect(onRequestFinished.mock.calls).toEqual([
      [
        {
          origin: server.origin,
          purpose: 'chat',
          status: 200,
          byteCount: 20,
          durationMs: expect.any(Number),
          createdAt: expect.any(Number),
        },
      ],
    ]);
  });

  test('sends nothing when the signal is already aborted', async () => {
    const { server, client, request } = await startEndpoint(response => response.end());

    await expect(
      client.requestText({ ...request, signal: AbortSignal.abort() })
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(server.requests).toEqual([]);
  });

  test('reports a loopback port that refuses the connection', async () => {
    const { server, client, request } = await startEndpoint(response => response.end());
    server.close();

    await expect(client.requestText(request)).rejects.toMatchObject({ code: 'localhost_refused' });
  });

  test('reports a connection that is cut before the response as lost', async () => {
    const { client, request } = await startEndpoint(response => response.destroy());

    await expect(client.requestText(request)).rejects.toMatchObject({ code: 'connection_lost' });
  });

  test.each([
    ['html_response', '<!DOCTYPE html><title>Sign in</title>'],
    ['invalid_json_response', 'Ollama is running'],
  ])('reports %s for the body %s in place of JSON', async (code, body) => {
    const { client, request } = await startEndpoint(response => response.end(body));

    await expect(client.requestText(request).then(parseJsonBody)).rejects.toMatchObject({ code });
  });
});

describe('origin binding', () => {
  test('refuses a URL on another origin without sending anything', async () => {
    const otherServer = await startLoopbackServer(response => response.end());
    const { client, request } = await startEndpoint(response => response.end());

    await expect(client.requestText({ ...request, url: otherServer.origin })).rejects.toMatchObject(
      { code: 'origin_not_allowed' }
    );
    expect(otherServer.requests).toEqual([]);
  });

  test.each([301, 302, 307, 308])('keeps the body on a same-origin %d redirect', async status => {
    const { server, client, request } = await startEndpoint(
      createRedirectHandler(status, '/chat/')
    );

    await client.requestText(request);

    expect(server.requests[1]).toMatchObject({
      method: 'POST',
      url: '/chat/',
      body: '{"text":"你好"}',
    });
  });

  test('does not repeat the POST after a 303', async () => {
    const { server, client, request } = await startEndpoint(createRedirectHandler(303, '/result'));

    await client.requestText(request);

    expect(server.requests[1]).toMatchObject({ method: 'GET', url: '/result', body: '' });
  });

  test('refuses a redirect to another origin', async () => {
    const otherServer = await startLoopbackServer(response => response.end());
    const { client, request } = await startEndpoint(createRedirectHandler(307, otherServer.origin));

    await expect(client.requestText(request)).rejects.toMatchObject({ code: 'redirect_refused' });
    expect(otherServer.requests).toEqual([]);
  });

  test('ends a redirect loop', async () => {
    const { client, request } = await startEndpoint(createRedirectHandler(307, '/chat'));

    await expect(client.requestText(request)).rejects.toMatchObject({ code: 'too_many_redirects' });
  });
});
