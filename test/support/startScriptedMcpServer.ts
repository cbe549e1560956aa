import type { ServerResponse } from 'node:http';

import type { JsonObject } from '../../src/core';
import { startLoopbackServer, type ReceivedRequest } from './startLoopbackServer';

export interface ScriptedExchange {
  request: ReceivedRequest;
  response: ServerResponse;
  id: number;
  params: JsonObject;
  sendResult: (result: JsonObject) => void;
  sendError: (status: number, error: { code: number; message: string; data?: unknown }) => void;
}

/** Handlers by JSON-RPC method. `response` gets the client's responses, and `GET` its GET requests. */
export type McpScript = Record<string, (exchange: ScriptedExchange) => unknown>;

const handshakeScript: McpScript = {
  'server/discover': ({ sendError }) =>
    sendError(400, { code: -32000, message: 'Not initialized' }),
  initialize: ({ response, sendResult }) => {
    response.setHeader('mcp-session-id', 'session-1');
    sendResult({ protocolVersion: '2025-11-25' });
  },
};

/** A Streamable HTTP server for the behaviour that the official SDK cannot be made to show. */
export async function startScriptedMcpServer(script: McpScript) {
  const methods: string[] = [];
  const server = await startLoopbackServer((response, request) => {
    const {
      id,
      params,
      method = request.body ? 'response' : request.method,
    } = JSON.parse(request.body || '{}');
    methods.push(method);
    const handleExchange = script[method] ?? handshakeScript[method];
    if (!handleExchange) return response.writeHead(request.body ? 202 : 405).end();

    const sendMessage = (status: number, message: JsonObject) =>
      response
        .writeHead(status, { 'content-type': 'application/json' })
        .end(JSON.stringify({ jsonrpc: '2.0', id, ...message }));
    return handleExchange({
      request,
      response: response.setHeader('content-type', 'text/event-stream'),
      id,
      params,
      sendResult: result => sendMessage(200, { result }),
      sendError: (status, error) => sendMessage(status, { error }),
    });
  });
  return {
    ...server,
    url: `${server.origin}/mcp`,
    countRequests: (method: string) => methods.filter(name => name === method).length,
  };
}

/** Returns `message` as a server-sent event. */
export function formatMessageEvent(message: JsonObject): string {
  return `data: ${JSON.stringify({ jsonrpc: '2.0', ...message })}\n\n`;
}
