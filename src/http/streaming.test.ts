import { once } from 'node:events';
import type { ServerResponse } from 'node:http';

import fc from 'fast-check';

import { registerCleanup } from '../../test/support/cleanup';
import { createTestHttpClient } from '../../test/support/createTestHttpClient';
import { startLoopbackServer, type RequestHandler } from '../../test/support/startLoopbackServer';
import { sleep } from '../core';
import type { StreamEvent } from '../platform';
import { createXhrTransport } from './transport/xhrTransport';
import type { StreamRequest } from './types';

async function startStreamEndpoint(handler: RequestHandler) {
  const server = await startLoopbackServer((response, request) =>
    handler(response.setHeader('content-type', 'text/event-stream'), request)
  );
  const events: StreamEvent[] = [];
  const request: StreamRequest = {
    url: server.origin,
    method: 'POST',
    purpose: 'chat',
    json: {},
    onEvent: event => events.push(event),
  };
  return { server, events, request, client: createTestHttpClient(server.origin) };
}

function writeThenDisconnect(response: ServerResponse, text: string) {
  response.write(text, () => response.destroy());
}

afterEach(() => jest.useRealTimers());

test.each<[string, RequestHandler]>([
  ['a normal end', response => response.end('data: a\n\n')],
  ['a retry field', response => response.end('retry: 1\ndata: a\n\n')],
  ['a disconnection', response => writeThenDisconnect(response, 'retry: 1\ndata: a\n\n')],
  ['status 429', response => response.writeHead(429).end('{}')],
  ['an empty body', response => response.end()],
])('sends one POST and schedules no other after %s', async (_, handler) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const { server, client, request } = await startStreamEndpoint(handler);

  await Promise.allSettled([client.streamEvents(request)]);

  expect(server.requests).toHaveLength(1);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  {
    method: 'streamEvents',
    body: ': ping\r\n\r\nevent: unused\n\ndata: 你好🙂\r\n\r\nevent: error\rid: 7\rdata: a\ndata: b\n\n\nretry: 500\ndata: last',
    expectedEvents: [
      { type: 'message', data: '你好🙂' },
      { type: 'error', data: 'a\nb', lastEventId: '7' },
      { type: 'message', data: 'last', lastEventId: '7', retryMs: 500 },
    ],
  },
  {
    method: 'streamLines',
    body: '{"text":"你好🙂"}\r\n\n{"done":true}',
    expectedEvents: [
      { type: 'message', data: '{"text":"你好🙂"}' },
      { type: 'message', data: '{"done":true}' },
    ],
  },
] as const)(
  '$method gives the same events for any split of the bytes',
  async ({ method, body, expectedEvents }) => {
    const bytes = Buffer.from(body);
    const { client, request, events } = await startStreamEndpoint(async (response, received) => {
      let startOffset = 0;
      for (const endOffset of JSON.parse(received.body)) {
        response.write(bytes.subarray(startOffset, endOffset));
        startOffset = endOffset;
        await sleep(0);
      }
      response.end(bytes.subarray(startOffset));
    });

    await fc.assert(
      fc.asyncProperty(fc.subarray([...bytes.keys()]), async offsets => {
        await client[method]({ ...request, json: offsets });
        expect(events.splice(0)).toEqual(expectedEvents);
      }),
      { numRuns: 30 }
    );
  }
);

test('delivers the complete events of a stream that is cut, then rejects', async () => {
  const { client, request, events } = await startStreamEndpoint(response =>
    writeThenDisconnect(response, 'data: complete\n\ndata: incompl')
  );

  await expect(client.streamEvents(request)).rejects.toMatchObject({ code: 'connection_lost' });
  expect(events).toEqual([{ type: 'message', data: 'complete' }]);
});

test.each([
  [500, 'text/event-stream'],
  [200, 'application/json; charset=utf-8'],
  [200, 'text/html'],
])('returns a %d %s body whole', async (status, contentType) => {
  const { client, request, events } = await startStreamEndpoint(response =>
    response.writeHead(status, { 'content-type': contentType }).end('first\nsecond')
  );

  expect(await client.streamLines(request)).toMatchObject({
    isStreamed: false,
    text: 'first\nsecond',
  });
  expect(events).toEqual([]);
});

test('reports the headers before the body starts', async () => {
  let openResponse: ServerResponse;
  const { client, request } = await startStreamEndpoint(response => {
    openResponse = response;
    response.setHeader('Mcp-Session-Id', 'abc').flushHeaders();
  });

  const { text } = await client.streamEvents({
    ...request,
    onHead: ({ headers }) => openResponse.end(headers['mcp-session-id']),
  });

  expect(text).toBe('abc');
});

test('closes the connection when the signal aborts', async () => {
  const controller = new AbortController();
  let connectionClosed: Promise<unknown> | undefined;
  const { client, request } = await startStreamEndpoint(response => {
    connectionClosed = once(response, 'close');
    response.write('data: a\n\n');
  });

  await expect(
    client.streamEvents({
      ...request,
      signal: controller.signal,
      onEvent: () => controller.abort(),
    })
  ).rejects.toMatchObject({ code: 'cancelled' });
  await expect(connectionClosed).resolves.toEqual([]);
});

test('resolves without further events when the listener closes the stream', async () => {
  const { client, request } = await startStreamEndpoint(response =>
    response.write('data: a\n\ndata: b\n\n')
  );
  const onEvent = jest.fn((_event, closeStream) => closeStream());

  const response = await client.streamEvents({ ...request, onEvent });

  expect(response).toMatchObject({ status: 200, isStreamed: true });
  expect(onEvent).toHaveBeenCalledTimes(1);
});

test('rejects with the error that the listener throws', async () => {
  const { client, request } = await startStreamEndpoint(response => response.end('data: a'));
  const onEvent = () => {
    throw new Error('invalid event');
  };

  await expect(client.streamEvents({ ...request, onEvent })).rejects.toThrow('invalid event');
});

test('restarts the idle timeout when a comment arrives', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  const { client, request, events } = await startStreamEndpoint(async response => {
    for (let index = 0; index < 3; index++) {
      setTimeoutSpy.mockClear();
      response.write(': keep-alive\n\n');
      while (setTimeoutSpy.mock.calls.length === 0) await new Promise(setImmediate);
      jest.advanceTimersByTime(119_000);
    }
    response.end('data: late\n\n');
  });

  await client.streamEvents(request);

  expect(events).toEqual([{ type: 'message', data: 'late' }]);
});

test('keeps reading an active stream after the native idle timeout has passed', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  // As on iOS, and unlike the stand-in, `timeout` must not limit the whole request.
  class IdleTimeoutXhr extends XMLHttpRequest {
    override send(body?: string) {
      this.timeout = 0;
      super.send(body);
    }
  }
  const standInGlobals = { XMLHttpRequest };
  Object.assign(globalThis, { XMLHttpRequest: IdleTimeoutXhr });
  registerCleanup(() => Object.assign(globalThis, standInGlobals));
  const responses: ServerResponse[] = [];
  const { server, request } = await startStreamEndpoint(response => {
    responses.push(response);
    response.write('data: a\n\n');
  });
  const transport = createXhrTransport({ nativeTimeoutMs: 1000 });

  const { text } = await createTestHttpClient(server.origin, { transport }).streamEvents({
    ...request,
    onEvent: () => {
      jest.advanceTimersByTime(1000);
      responses[0]?.end(': end');
    },
  });

  expect(text).toBe('data: a\n\n: end');
});
