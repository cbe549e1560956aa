import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { localhostHostValidation, localhostOriginValidation } from '@modelcontextprotocol/node';

import { createCalendarTools } from './calendarTools';
import type { FakeTool } from './fakeTool';
import { handlerFactories } from './transports';

const AUTH_VALUE = 'Bearer test-tool-token-c41d';

export interface FakeToolServerOptions {
  port?: number;
  transport?: keyof typeof handlerFactories;
  /** The only revision that the `streamable` transport negotiates. */
  protocolVersion?: string;
  /** Defaults to the tools of a calendar. */
  tools?: FakeTool[];
}

export interface FakeToolServer {
  url: string;
  /** The value that the `Authorization` header must have. */
  authValue: string;
  /** Every call that reached a tool. */
  calls: { name: string; input: unknown }[];
  expireSessions: () => void;
  close: () => Promise<void>;
}

/** Starts an MCP server, built on the official SDK, on loopback. */
export async function startFakeToolServer({
  port = 0,
  transport = 'streamable',
  protocolVersion,
  tools = createCalendarTools(),
}: FakeToolServerOptions = {}): Promise<FakeToolServer> {
  const calls: FakeToolServer['calls'] = [];
  const recordedTools = tools.map((tool): FakeTool => ({
    ...tool,
    runTool(input, context) {
      calls.push({ name: tool.name, input });
      return tool.runTool(input, context);
    },
  }));
  const { path, handleRequest, expireSessions } = handlerFactories[transport](
    recordedTools,
    protocolVersion
  );
  const validators = [localhostHostValidation(), localhostOriginValidation()];

  const server = createServer((request, response) => {
    if (!validators.every(validate => validate(request, response))) return;
    if (request.headers.authorization === AUTH_VALUE) {
      handleRequest(request, response).catch((error: Error) => response.destroy(error));
    } else {
      response.writeHead(401).end('The Authorization header is missing or invalid');
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`,
    authValue: AUTH_VALUE,
    calls,
    expireSessions,
    close: () => new Promise(resolve => server.close(() => resolve()).closeAllConnections()),
  };
}
