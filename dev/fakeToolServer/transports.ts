import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { NodeStreamableHTTPServerTransport, toNodeHandler } from '@modelcontextprotocol/node';
import { McpServer as LegacyMcpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import { SSEServerTransport } from '@modelcontextprotocol/sdk/server/sse.js';
import { createMcpHandler, McpServer } from '@modelcontextprotocol/server';

import type { FakeTool, FakeToolContext } from './fakeTool';

const SERVER_INFO = { name: 'fake-tool-server', version: '1.0.0' };

interface TransportHandler {
  path: string;
  handleRequest: (request: IncomingMessage, response: ServerResponse) => Promise<unknown>;
  /** Discards every session, as a restart does. */
  expireSessions: () => void;
}

interface ProgressNotification {
  method: 'notifications/progress';
  params: { progressToken: string | number; progress: number };
}

export const handlerFactories = {
  stateless: createStatelessHandler,
  streamable: createStreamableHandler,
  sse: createSseHandler,
};

/** Streamable HTTP in the 2026-07-28 revision only. */
function createStatelessHandler(tools: FakeTool[]): TransportHandler {
  const handler = createMcpHandler(() => createMcpServer(tools), { legacy: 'reject' });
  return { path: '/mcp', handleRequest: toNodeHandler(handler), expireSessions: () => {} };
}

/** Streamable HTTP with the handshake and the session id of the 2025 revisions. */
function createStreamableHandler(
  tools: FakeTool[],
  protocolVersion = '2025-11-25'
): TransportHandler {
  const sessions = new Map<string, NodeStreamableHTTPServerTransport>();

  async function startSession() {
    const transport: NodeStreamableHTTPServerTransport = new NodeStreamableHTTPServerTransport({
      sessionIdGenerator: randomUUID,
      onsessioninitialized: sessionId => void sessions.set(sessionId, transport),
    });
    await createMcpServer(tools, [protocolVersion]).connect(transport);
    return transport;
  }

  return {
    path: '/mcp',
    expireSessions: () => sessions.clear(),
    async handleRequest(request, response) {
      const sessionId = request.headers['mcp-session-id'];
      const transport = sessionId ? sessions.get(String(sessionId)) : await startSession();
      return transport ? transport.handleRequest(request, response) : response.writeHead(404).end();
    },
  };
}

/** The HTTP+SSE transport of 2024. */
function createSseHandler(tools: FakeTool[]): TransportHandler {
  const sessionsByPath = new Map<string, SSEServerTransport>();
  return {
    path: '/sse',
    expireSessions: () => sessionsByPath.clear(),
    async handleRequest(request, response) {
      if (request.method === 'GET') {
        const transport = new SSEServerTransport('/message', response);
        sessionsByPath.set(`/message?sessionId=${transport.sessionId}`, transport);
        return createLegacyMcpServer(tools).connect(transport);
      }
      const transport = sessionsByPath.get(request.url ?? '');
      return transport
        ? transport.handlePostMessage(request, response)
        : response.writeHead(404).end();
    },
  };
}

function createMcpServer(tools: FakeTool[], supportedProtocolVersions?: string[]): McpServer {
  const server = new McpServer(SERVER_INFO, { supportedProtocolVersions });
  for (const tool of tools) {
    server.registerTool(tool.name, tool, (input, { mcpReq }) =>
      tool.runTool(input, createContext(mcpReq.signal, mcpReq._meta?.progressToken, mcpReq.notify))
    );
  }
  return server;
}

/** Only version 1 of the SDK has the HTTP+SSE transport. */
function createLegacyMcpServer(tools: FakeTool[]): LegacyMcpServer {
  const server = new LegacyMcpServer(SERVER_INFO);
  for (const tool of tools) {
    server.registerTool(tool.name, tool, (input, { signal, _meta, sendNotification }) =>
      tool.runTool(input, createContext(signal, _meta?.progressToken, sendNotification))
    );
  }
  return server;
}

function createContext(
  signal: AbortSignal,
  progressToken: string | number | undefined,
  sendNotification: (notification: ProgressNotification) => Promise<void>
): FakeToolContext {
  return {
    signal,
    async reportProgress(progress) {
      if (progressToken === undefined) return;
      await sendNotification({
        method: 'notifications/progress',
        params: { ...progress, progressToken },
      });
    },
  };
}
