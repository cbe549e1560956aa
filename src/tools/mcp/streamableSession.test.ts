import { callEcho, startScriptedServer } from '../../../test/support/mcpClients';
import {
  formatMessageEvent,
  type McpScript,
  type ScriptedExchange,
} from '../../../test/support/startScriptedMcpServer';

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
