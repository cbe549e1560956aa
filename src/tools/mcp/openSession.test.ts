import { createTestMcpClient, startScriptedServer } from '../../../test/support/mcpClients';
import { startLoopbackServer } from '../../../test/support/startLoopbackServer';

test('reports a server that needs OAuth', async () => {
  const { client } = await startScriptedServer({
    'server/discover': ({ response }) =>
      response.writeHead(401, { 'www-authenticate': 'Bearer resource_metadata="/oauth"' }).end(),
  });

  await expect(client.connect()).rejects.toMatchObject({ code: 'tool_server_sign_in_required' });
});

test.each([
  [200, 'text/html'],
  [404, 'text/html'],
  [200, 'text/plain'],
])('reports a %d %s page as not a tool server', async (status, contentType) => {
  const server = await startLoopbackServer(response =>
    response.writeHead(status, { 'content-type': contentType }).end('Welcome')
  );

  await expect(createTestMcpClient(server.origin).connect()).rejects.toMatchObject({
    code: 'tool_server_not_mcp',
  });
});

test('names the revision of a server that supports only a newer one', async () => {
  const { client } = await startScriptedServer({
    'server/discover': ({ sendError }) =>
      sendError(400, {
        code: -32022,
        message: 'Unsupported',
        data: { supported: ['2030-01-01'] },
      }),
  });

  await expect(client.connect()).rejects.toMatchObject({
    code: 'tool_server_version_unsupported',
    values: { version: '2030-01-01' },
  });
});

test('sends nothing to an HTTP+SSE endpoint on another origin', async () => {
  const otherServer = await startLoopbackServer(response => response.end());
  const { client } = await startScriptedServer({
    initialize: ({ response }) => response.writeHead(405).end(),
    GET: ({ response }) =>
      response.write(`event: endpoint\ndata: ${otherServer.origin}/message\n\n`),
  });

  await expect(client.connect()).rejects.toMatchObject({ code: 'origin_not_allowed' });
  expect(otherServer.requests).toEqual([]);
});
