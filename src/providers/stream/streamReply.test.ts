import { setImmediate as waitForNextTask } from 'node:timers/promises';

import fc from 'fast-check';

import {
  createChatRequest,
  openScriptedProvider,
  openTestProvider,
  respondWithJson,
} from '../../../test/support/openTestProvider';
import type { ChatStreamEvent } from '../chatProvider';

const STREAM_HEADERS = { 'content-type': 'text/event-stream' };
const CONTENT_EVENT = 'data: {"choices":[{"delta":{"content":"Hi"}}]}\n\n';
const FINISH_EVENT = 'data: {"choices":[{"delta":{},"finish_reason":"stop"}]}\n\n';

function openStream(text: string) {
  return openScriptedProvider(response => response.writeHead(200, STREAM_HEADERS).end(text));
}

test.each([
  ['a finish reason without [DONE]', FINISH_EVENT],
  ['[DONE] without a finish reason', 'data: [DONE]\n\n'],
  ['a last event without a blank line', FINISH_EVENT.trimEnd()],
])('completes a stream that ends with %s', async (_description, ending) => {
  const { sendChat } = await openStream(CONTENT_EVENT + ending);

  expect(await sendChat()).toMatchObject({ content: 'Hi', finishReason: 'stop' });
});

test('completes at [DONE] when the server leaves the connection open', async () => {
  const { sendChat } = await openScriptedProvider(response =>
    response.writeHead(200, STREAM_HEADERS).write(`${CONTENT_EVENT}data: [DONE]\n\n`)
  );

  expect((await sendChat()).content).toBe('Hi');
});

test('completes when the connection drops after the finish reason', async () => {
  const { sendChat } = await openScriptedProvider(response =>
    response
      .writeHead(200, STREAM_HEADERS)
      .write(CONTENT_EVENT + FINISH_EVENT, () => response.socket?.end())
  );

  expect((await sendChat()).finishReason).toBe('stop');
});

test.each([
  ['no end marker', '', 'connection_lost'],
  ['half an event', 'data: {"choices":[{"del', 'connection_lost'],
  [
    'an error chunk and [DONE]',
    'data: {"error":{"message":"Failed"}}\n\ndata: [DONE]\n\n',
    'reply_failed',
  ],
  ['an error event', 'event: error\ndata: {"error":{"code":429}}\n\n', 'rate_limited'],
  ['an error that is not an event', '{\n  "error": {"code": 503}\n}\n', 'provider_overloaded'],
])('keeps the partial text of a stream that ends with %s', async (_description, ending, code) => {
  const { chatProvider, model } = await openStream(CONTENT_EVENT + ending);
  const events: ChatStreamEvent[] = [];

  const result = chatProvider.streamChat(createChatRequest(model), {
    onEvent: event => events.push(event),
  });

  await expect(result).rejects.toMatchObject({ code });
  expect(events).toEqual([{ type: 'content_delta', text: 'Hi' }]);
});

test('never repeats a request after an error inside its stream', async () => {
  const { sendChat, model, server } = await openStream(
    'data: {"error":{"code":400,"message":"Bad temperature"}}\n\n'
  );

  await expect(sendChat({ model: { ...model, temperature: 1 } })).rejects.toThrow(
    'Bad temperature'
  );

  expect(server.requests).toHaveLength(1);
});

test('reads the JSON reply of a server that ignores stream', async () => {
  const { sendChat } = await openScriptedProvider(
    respondWithJson({ choices: [{ message: { content: 'Hi' } }] })
  );

  expect(await sendChat()).toMatchObject({ content: 'Hi', finishReason: 'stop' });
});

test('rejects a JSON response that is not a reply', async () => {
  const { sendChat } = await openScriptedProvider(respondWithJson({ status: 'ok' }));

  await expect(sendChat()).rejects.toMatchObject({ code: 'provider_response_invalid' });
});

test('rejects a web page in place of a reply', async () => {
  const { sendChat } = await openScriptedProvider(response =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<html>Sign in</html>')
  );

  await expect(sendChat()).rejects.toMatchObject({ code: 'html_response' });
});

test('closes the connection when the signal aborts', async () => {
  const { server, chatProvider, chatModel } = await openTestProvider();
  const heldReply = server.holdReply({ content: 'Hi' });
  const controller = new AbortController();

  const result = chatProvider.streamChat(createChatRequest(chatModel), {
    signal: controller.signal,
    onEvent: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  await heldReply.waitUntilClosed();
});

test.each([
  [
    'custom',
    ': keep-alive\n\n' +
      'data: {"choices":[{"delta":{"reasoning":"想"}}]}\r\n\r\n' +
      'data:{"choices":[{"delta":{"content":"é 你好 🙂"}}]}\n\n' +
      'data: [DONE]\n\n',
  ],
  [
    'gemini',
    'data: {"candidates":[{"content":{"parts":[{"text":"想","thought":true}]}}]}\r\n\r\n' +
      'data: {"candidates":[{"content":{"parts":[{"text":"é 你好 🙂"}]},"finishReason":"STOP"}]}\r\n\r\n',
  ],
  ['ollama', '{"message":{"thinking":"想"}}\n{"message":{"content":"é 你好 🙂"}}\n{"done":true}\n'],
] as const)(
  'any split of the bytes of a %s stream gives the same reply',
  async (presetId, text) => {
    const bytes = Buffer.from(text);
    let chunkLengths: number[] = [];
    const { sendChat } = await openScriptedProvider(async response => {
      response.writeHead(200, STREAM_HEADERS);
      let offset = 0;
      for (const chunkLength of chunkLengths) {
        response.write(bytes.subarray(offset, offset + chunkLength));
        offset += chunkLength;
        await waitForNextTask();
      }
      response.end(bytes.subarray(offset));
    }, presetId);

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer({ min: 1, max: 12 }), { maxLength: 60, size: 'max' }),
        async lengths => {
          chunkLengths = lengths;
          expect(await sendChat()).toMatchObject({
            reasoning: '想',
            content: 'é 你好 🙂',
            finishReason: 'stop',
          });
        }
      ),
      { numRuns: 50, examples: [[new Array<number>(bytes.length).fill(1)]] }
    );
  }
);
