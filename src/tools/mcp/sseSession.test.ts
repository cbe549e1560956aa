import type { ServerResponse } from 'node:http';

import { callEcho, startScriptedServer } from '../../../test/support/mcpClients';
import {
  formatMessageEvent,
  type ScriptedExchange,
} from '../../../test/support/startScriptedMcpServer';
import type { JsonObject } from '../../core';

test('pings the server with a call, so that an idle stream does not time out during it', async () => {
  let stream: ServerResponse;
  let reportPing = () => {};
  const pingReceived = new Promise<void>(resolve => (reportPing = resolve));
  function streamResult({ id, response }: ScriptedExchange, result: JsonObject) {
    response.writeHead(202).end();
    stream.write(formatMessageEvent({ id, result }));
  }
  const { server, client } = await startScriptedServer({
    GET: ({ response }) => {
      stream = response;
      stream.write('event: endpoint\ndata: /message\n\n');
    },
    initialize: exchange =>
      exchange.request.url === '/message'
        ? streamResult(exchange, { protocolVersion: '2024-11-05' })
        : exchange.response.writeHead(405).end(),
    ping: reportPing,
    'tools/call': exchange => streamResult(exchange, {}),
  });

  await Promise.all([callEcho(client), pingReceived]);

  expect(server.countRequests('ping')).toBe(1);
});
