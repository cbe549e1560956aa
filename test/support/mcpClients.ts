import { z } from 'zod';

import {
  createTextResult,
  defineFakeTool,
  type FakeToolServerOptions,
} from '../../dev/fakeToolServer';
import { getOrigin } from '../../src/http';
import { createMcpClient, type McpClient } from '../../src/tools/mcp/mcpClient';
import type { RequestOptions } from '../../src/tools/mcp/types';
import { registerCleanup } from './cleanup';
import { createTestHttpClient } from './createTestHttpClient';
import { startTestToolServer } from './seedToolServer';
import { startScriptedMcpServer, type McpScript } from './startScriptedMcpServer';

export const echoTool = defineFakeTool({
  name: 'echo',
  description: 'Repeats the text',
  inputSchema: z.object({ text: z.string() }),
  async runTool({ text }, { reportProgress }) {
    await reportProgress({ progress: 1, total: 2, message: 'Halfway' });
    return createTextResult(text);
  },
});

export function createTestMcpClient(url: string, authValue = 'Bearer secret-token'): McpClient {
  const httpClient = createTestHttpClient(getOrigin(url), {
    headers: { Authorization: authValue },
  });
  const client = createMcpClient(httpClient, url, { protocolVersion: null, sessionId: null });
  registerCleanup(client.close);
  return client;
}

export async function startSdkServer(options: FakeToolServerOptions) {
  const server = await startTestToolServer({ tools: [echoTool], ...options });
  return { server, client: createTestMcpClient(server.url, server.authValue) };
}

export async function startScriptedServer(script: McpScript) {
  const server = await startScriptedMcpServer(script);
  return { server, client: createTestMcpClient(server.url) };
}

export function callEcho(client: McpClient, options: Partial<RequestOptions> = {}) {
  const tool = { name: 'echo', description: '', inputSchema: {} };
  return client.callTool(
    tool,
    { text: '你好' },
    { signal: new AbortController().signal, ...options }
  );
}
