import { once } from 'node:events';

import { z } from 'zod';

import {
  createTextResult,
  defineFakeTool,
  type FakeToolServerOptions,
} from '../../../dev/fakeToolServer';
import { registerCleanup } from '../../../test/support/cleanup';
import { createTestHttpClient } from '../../../test/support/createTestHttpClient';
import { startTestToolServer } from '../../../test/support/seedToolServer';
import { startLoopbackServer } from '../../../test/support/startLoopbackServer';
import {
  formatMessageEvent,
  startScriptedMcpServer,
  type McpScript,
  type ScriptedExchange,
} from '../../../test/support/startScriptedMcpServer';
import { getOrigin } from '../../http';
import { createMcpClient, type McpClient } from './mcpClient';
import type { RequestOptions } from './types';

const echoTool = defineFakeTool({
  name: 'echo',
  description: 'Repeats the text',
  inputSchema: z.object({ text: z.string() }),
  async runTool({ text }, { reportProgress }) {
    await reportProgress({ progress: 1, total: 2, message: 'Halfway' });
    return createTextResult(text);
  },
});

function createClient(url: string, authValue = 'Bearer secret-token'): McpClient {
  const httpClient = createTestHttpClient(getOrigin(url), {
    headers: { Authorization: authValue },
  });
  const client = createMcpClient(httpClient, url, { protocolVersion: null, sessionId: null });
  registerCleanup(client.close);
  return client;
}

async function startSdkServer(options: FakeToolServerOptions) {
  const server = await startTestToolServer({ tools: [echoTool], ...options });
  return { server, client: createClient(server.url, server.authValue) };
}

async function startScriptedServer(script: McpScript) {
  const server = await startScriptedMcpServer(script);
  return { server, client: createClient(server.url) };
}

function callEcho(client: McpClient, options: Partial<RequestOptions> = {}) {
  const tool = { name: 'echo', description: '', inputSchema: {} };
  return client.callTool(
    tool,
    { text: '你好' },
    { signal: new AbortController().signal, ...options }
  );
}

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

    await expect(createClient(server.url).connect()).rejects.toMatchObject({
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

describe('detection', () => {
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

    await expect(createClient(server.origin).connect()).rejects.toMatchObject({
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
});

describe('listing', () => {
  test('follows cursors, including an empty one', async () => {
    const { client } = await startScriptedServer({
      'tools/list': ({ params, sendResult }) =>
        sendResult(
          params.cursor === ''
            ? { tools: [{ name: 'second' }], nextCursor: null }
            : { tools: [{ name: 'first' }], nextCursor: '' }
        ),
    });

    expect(await client.connect()).toMatchObject([{ name: 'first' }, { name: 'second' }]);
  });

  test('gives up on a list that never ends', async () => {
    const { client } = await startScriptedServer({
      'tools/list': ({ sendResult }) => sendResult({ tools: [], nextCursor: 'again' }),
    });

    await expect(client.connect()).rejects.toThrow('tools/list exceeds 200 pages');
  });

  test('skips invalid, repeated and task-only tools', async () => {
    const tools = [
      null,
      { name: '' },
      { name: 'valid' },
      { name: 'valid' },
      { name: 'task', execution: { taskSupport: 'required' } },
    ];
    const { client } = await startScriptedServer({
      'tools/list': ({ sendResult }) => sendResult({ tools }),
    });

    expect(await client.connect()).toEqual([
      { name: 'valid', description: '', inputSchema: { type: 'object' } },
    ]);
  });

  test('finds no tools on a server without the tools capability', async () => {
    const { client } = await startSdkServer({ tools: [] });

    expect(await client.connect()).toEqual([]);
  });
});

describe('calls', () => {
  test.each([
    ['ping', { result: {} }],
    ['sampling/createMessage', { error: { code: -32601 } }],
  ])('answers a %s request of the server during a call', async (method, expectedResponse) => {
    let call: ScriptedExchange;
    const { client } = await startScriptedServer({
      'tools/call': exchange => {
        call = exchange;
        call.response.write(formatMessageEvent({ id: call.id, method }));
      },
      response: ({ request }) =>
        call.response.end(formatMessageEvent({ id: call.id, result: JSON.parse(request.body) })),
    });

    expect(await callEcho(client)).toMatchObject(expectedResponse);
  });

  test('resumes a stream from its last event id', async () => {
    let callId: number;
    const { client } = await startScriptedServer({
      'tools/call': ({ id, response }) => {
        callId = id;
        response.end('id: event-7\nretry: 1\ndata: \n\n');
      },
      GET: ({ request, response }) =>
        response.write(
          formatMessageEvent({
            id: callId,
            result: { resumedFrom: request.headers['last-event-id'] },
          })
        ),
    });

    expect(await callEcho(client)).toEqual({ resumedFrom: 'event-7' });
  });

  test.each<[string, McpScript]>([
    ['the connection is cut', { 'tools/call': ({ response }) => response.destroy() }],
    ['the stream ends early', { 'tools/call': ({ response }) => response.end(': working\n\n') }],
    [
      'the session expires before the stream is resumed',
      {
        'tools/call': ({ response }) => response.end('id: 1\nretry: 1\ndata: \n\n'),
        GET: ({ response }) => response.writeHead(404).end(),
      },
    ],
  ])('does not repeat a call when %s', async (_, script) => {
    const { server, client } = await startScriptedServer(script);

    await expect(callEcho(client)).rejects.toMatchObject({ code: 'connection_lost' });
    expect(server.countRequests('tools/call')).toBe(1);
  });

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

describe('the stateless revision', () => {
  const discoveryScript: McpScript = {
    'server/discover': ({ sendResult }) => sendResult({ supportedVersions: ['2026-07-28'] }),
  };

  test('lists the tools again when the server expects a new parameter header', async () => {
    const inputSchema = z.object({ text: z.string().meta({ 'x-mcp-header': 'Text' }) });
    const { server, client } = await startSdkServer({
      transport: 'stateless',
      tools: [{ ...echoTool, inputSchema }],
    });

    await callEcho(client);

    expect(server.calls).toHaveLength(1);
  });

  test('continues a call with the request state that the server returned', async () => {
    const { client } = await startScriptedServer({
      ...discoveryScript,
      'tools/call': ({ params, sendResult }) =>
        sendResult(
          params.requestState
            ? { continuedFrom: params.requestState }
            : { resultType: 'input_required', requestState: 'step-2' }
        ),
    });

    expect(await callEcho(client)).toEqual({ continuedFrom: 'step-2' });
  });

  test('fails a call that asks the client for input', async () => {
    const { client } = await startScriptedServer({
      ...discoveryScript,
      'tools/call': ({ sendResult }) =>
        sendResult({
          resultType: 'input_required',
          requestState: 'step-2',
          inputRequests: { name: {} },
        }),
    });

    await expect(callEcho(client)).rejects.toMatchObject({ code: 'tool_input_unsupported' });
  });
});
