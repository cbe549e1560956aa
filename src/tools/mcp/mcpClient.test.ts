import { once } from 'node:events';

import { createTextResult, defineFakeTool } from '../../../dev/fakeToolServer';
import {
  callEcho,
  createTestMcpClient,
  echoTool,
  startScriptedServer,
  startSdkServer,
} from '../../../test/support/mcpClients';

describe.each([
  { transport: 'stateless', protocolVersion: '2026-07-28' },
  { transport: 'streamable', protocolVersion: '2025-11-25' },
  { transport: 'sse', protocolVersion: '2025-11-25' },
] as const)('on the $transport transport of the official SDK', ({ transport, protocolVersion }) => {
  test('detects the transport and lists the tools', async () => {
    const { client } = await startSdkServer({ transport });

    expect(await client.connect()).toMatchObject([
      { name: 'echo', description: 'Repeats the text' },
    ]);
    expect(client.getStoredSession().protocolVersion).toBe(protocolVersion);
  });

  test('calls a tool once', async () => {
    const { server, client } = await startSdkServer({ transport });

    expect(await callEcho(client)).toMatchObject({ content: [{ type: 'text', text: '你好' }] });
    expect(server.calls).toEqual([{ name: 'echo', input: { text: '你好' } }]);
  });

  test('reports progress', async () => {
    const { client } = await startSdkServer({ transport });
    const onProgress = jest.fn();

    await callEcho(client, { onProgress });

    expect(onProgress.mock.calls).toEqual([[{ progress: 1, total: 2, message: 'Halfway' }]]);
  });

  test('cancels the tool on the server when the signal aborts', async () => {
    const controller = new AbortController();
    let serverAbort: Promise<unknown> | undefined;
    const stoppedTool = defineFakeTool({
      ...echoTool,
      runTool(_input, { signal }) {
        serverAbort = once(signal, 'abort');
        controller.abort();
        return serverAbort.then(() => createTextResult(''));
      },
    });
    const { client } = await startSdkServer({ transport, tools: [stoppedTool] });

    await expect(callEcho(client, { signal: controller.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
    await expect(serverAbort).resolves.toHaveLength(1);
  });

  test('reports a wrong auth header as refused', async () => {
    const { server } = await startSdkServer({ transport });

    await expect(createTestMcpClient(server.url).connect()).rejects.toMatchObject({
      code: 'tool_server_auth_refused',
    });
  });
});

describe('sessions', () => {
  test.each(['2024-11-05', '2025-03-26', '2025-06-18'])(
    'adopts revision %s when the SDK server chooses it',
    async version => {
      const { client } = await startSdkServer({ protocolVersion: version });

      await callEcho(client);

      expect(client.getStoredSession().protocolVersion).toBe(version);
    }
  );

  test.each(['streamable', 'sse'] as const)(
    'initializes again and runs the call once after a %s session has expired',
    async transport => {
      const { server, client } = await startSdkServer({ transport });
      await client.connect();
      server.expireSessions();

      await callEcho(client);

      expect(server.calls).toHaveLength(1);
    }
  );

  test('repeats a call only once when the server keeps answering 400 for the session', async () => {
    const { server, client } = await startScriptedServer({
      'tools/call': ({ sendError }) =>
        sendError(400, { code: -32000, message: 'No valid session ID' }),
    });

    await expect(callEcho(client)).rejects.toMatchObject({ code: 'tool_session_expired' });
    expect(server.countRequests('tools/call')).toBe(2);
  });

  test('shares one handshake between parallel calls', async () => {
    const { server, client } = await startScriptedServer({
      'tools/call': ({ sendResult }) => sendResult({}),
    });

    await Promise.all([callEcho(client), callEcho(client)]);

    expect(server.countRequests('initialize')).toBe(1);
  });
});

describe('redaction', () => {
  test('redacts the auth header from a JSON-RPC error', async () => {
    const { client } = await startScriptedServer({
      'tools/call': ({ sendError }) =>
        sendError(200, { code: -32602, message: 'secret-token has no scope' }),
    });

    await expect(callEcho(client)).rejects.toMatchObject({
      message: '[redacted] has no scope',
      values: { message: '[redacted] has no scope' },
    });
  });

  test('redacts the auth header from the error result of a tool', async () => {
    const { client } = await startScriptedServer({
      'tools/call': ({ sendResult }) =>
        sendResult({ ...createTextResult('secret-token has expired'), isError: true }),
    });

    expect(await callEcho(client)).toMatchObject({ content: [{ text: '[redacted] has expired' }] });
  });
});
