import { once } from 'node:events';

import { startLoopbackServer } from '../../test/support/startLoopbackServer';
import { proxyHeaders } from '../endpoints';
import { proxyRequest } from './httpProxy';

async function fetchThroughProxy(url: string, headers: Record<string, string> = {}) {
  const proxy = await startLoopbackServer(response =>
    proxyRequest(response.req, response, upstreamUrl => upstreamUrl)
  );
  return fetch(proxy.origin, {
    headers: { ...headers, [proxyHeaders.upstreamUrl]: encodeURIComponent(url) },
  });
}

test("forwards the app's headers but not the browser's", async () => {
  const server = await startLoopbackServer(response => response.end());

  await fetchThroughProxy(server.origin, { authorization: 'Bearer key', cookie: 'session=1' });

  const { authorization, cookie } = server.requests[0]?.headers ?? {};
  expect({ authorization, cookie }).toEqual({ authorization: 'Bearer key', cookie: undefined });
});

test('returns a redirect so that the browser does not follow it', async () => {
  const server = await startLoopbackServer(response =>
    response.writeHead(307, { location: '/next' }).end()
  );

  const response = await fetchThroughProxy(server.origin);

  expect(response.status).toBe(307);
  expect(response.headers.get(proxyHeaders.upstreamHeaders)).toContain('%2Fnext');
});

test('reports a refused connection with its cause', async () => {
  const server = await startLoopbackServer(response => response.end());
  server.close();

  const response = await fetchThroughProxy(server.origin);

  expect(response.headers.get(proxyHeaders.upstreamError)).toContain('ECONNREFUSED');
});

test('cuts the response when the server cuts its stream', async () => {
  const server = await startLoopbackServer(response =>
    response.write('partial', () => response.destroy())
  );

  const response = await fetchThroughProxy(server.origin);

  await expect(response.text()).rejects.toMatchObject({ message: 'terminated' });
});

test("closes the server's connection when the page stops reading", async () => {
  let closeEvent: Promise<unknown[]> | undefined;
  const server = await startLoopbackServer(response => {
    closeEvent = once(response, 'close');
    response.write('partial');
  });
  const response = await fetchThroughProxy(server.origin);

  await response.body?.cancel();

  await expect(closeEvent).resolves.toEqual([]);
});
