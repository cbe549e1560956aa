import { readReply } from '../../../test/support/readReply';
import { createReplyParser } from './replyParser';

function readDeltas(deltas: object[], finishReason = 'stop') {
  const chunks = deltas.map(delta => ({ choices: [{ delta }] }));
  return readReply(createReplyParser(), [
    ...chunks,
    { choices: [{ finish_reason: finishReason }] },
  ]);
}

function readToolCalls(...deltas: object[]) {
  return readDeltas(deltas.map(delta => ({ tool_calls: [delta] }))).toolCalls;
}

test('ignores null fields, unknown fields, empty choices and keep-alive data', () => {
  const delta = { role: 'assistant', content: 'Hi', tool_calls: null, reasoning: 7, audio: {} };

  const reply = readReply(createReplyParser(), [
    { choices: [], usage: null },
    'ping',
    { choices: [{ delta, finish_reason: '' }] },
    '[DONE]',
  ]);

  expect(reply).toMatchObject({ content: 'Hi', reasoning: '', usage: null, finishReason: 'stop' });
});

test.each([
  ['reasoning_content', { reasoning_content: 'Hm.' }],
  ['reasoning', { reasoning: 'Hm.' }],
  ['reasoning_details', { reasoning_details: [{ type: 'reasoning.summary', summary: 'Hm.' }] }],
  ['two fields at once', { reasoning: 'Hm.', reasoning_content: 'Hm.' }],
  ['a content array', { content: [{ type: 'thinking', thinking: [{ text: 'Hm.' }] }] }],
  ['think tags', { content: '<think>Hm.</think>' }],
])('reads reasoning from %s', (_description, delta) => {
  expect(readDeltas([delta, { content: 'Yes' }])).toMatchObject({
    reasoning: 'Hm.',
    content: 'Yes',
  });
});

describe('tool calls', () => {
  test('joins interleaved fragments by index, which can start at 1', () => {
    const toolCalls = readToolCalls(
      { index: 1, id: 'a', function: { name: 'add', arguments: '{"x"' } },
      { index: 2, id: 'b', function: { name: 'sub', arguments: '{"y"' } },
      { index: 1, function: { arguments: ':1}' } },
      { index: 2, function: { arguments: ':2}' } }
    );

    expect(toolCalls).toEqual([
      { id: 'a', name: 'add', argumentsJson: '{"x":1}' },
      { id: 'b', name: 'sub', argumentsJson: '{"y":2}' },
    ]);
  });

  test.each([undefined, 0])('starts a call at each new id when every index is %s', index => {
    const toolCalls = readToolCalls(
      { index, id: 'a', function: { name: 'add', arguments: '{}' } },
      { index, id: 'b', function: { name: 'add', arguments: '{"x"' } },
      { index, function: { arguments: ':1}' } }
    );

    expect(toolCalls.map(toolCall => toolCall.argumentsJson)).toEqual(['{}', '{"x":1}']);
  });

  test('keeps the id and name when a continuation has empty ones', () => {
    const toolCalls = readToolCalls(
      { index: 0, id: 'a', function: { name: 'add' } },
      { index: 0, id: '', function: { name: '', arguments: '{}' } }
    );

    expect(toolCalls).toMatchObject([{ id: 'a', name: 'add' }]);
  });

  test('generates a missing id', () => {
    expect(readToolCalls({ function: { name: 'add' } })[0]?.id).toMatch(/^[\da-f-]{36}$/);
  });

  test.each([
    ['', '{}'],
    [{ x: 1 }, '{"x":1}'],
    ['{"x":', '{"x":'],
  ])('reads the arguments %j as %s', (sentArguments, argumentsJson) => {
    const toolCalls = readToolCalls({
      id: 'a',
      function: { name: 'add', arguments: sentArguments },
    });

    expect(toolCalls).toMatchObject([{ argumentsJson }]);
  });

  test('reports tool_calls although the finish reason is stop', () => {
    const reply = readDeltas([{ tool_calls: [{ id: 'a', function: { name: 'add' } }] }], 'stop');

    expect(reply.finishReason).toBe('tool_calls');
  });

  test('emits no call from an incomplete stream', () => {
    const delta = { tool_calls: [{ id: 'a', function: { name: 'delete_all' } }] };

    expect(readReply(createReplyParser(), [{ choices: [{ delta }] }]).toolCalls).toEqual([]);
  });
});

describe('usage', () => {
  const usage = { prompt_tokens: 5, completion_tokens: 7 };

  test.each([
    ['a later chunk', [{ choices: [], usage }]],
    ['the choice', [{ choices: [{ usage }] }]],
    ['x_groq', [{ x_groq: { usage } }]],
    ['the last of several chunks', [{ usage: { ...usage, completion_tokens: 1 } }, { usage }]],
    [
      'a total that includes reasoning',
      [{ usage: { ...usage, completion_tokens: 2, total_tokens: 12 } }],
    ],
  ])('is read from %s', (_description, chunks) => {
    const reply = readReply(createReplyParser(), [
      { choices: [{ finish_reason: 'stop' }] },
      ...chunks,
    ]);

    expect(reply.usage).toEqual({ tokensIn: 5, tokensOut: 7 });
  });
});

describe('finish reasons', () => {
  test.each([
    ['eos', 'stop'],
    ['length', 'length'],
    ['model_context_window_exceeded', 'length'],
    ['content_filter', 'content_filter'],
    ['sensitive', 'content_filter'],
  ])('%s means %s', (rawFinishReason, expected) => {
    expect(readDeltas([], rawFinishReason).finishReason).toBe(expected);
  });

  test.each(['network_error', 'insufficient_system_resource'])('%s is a failure', reason => {
    expect(() => readDeltas([], reason)).toThrow(`finish reason is ${reason}`);
  });

  test('a refusal is shown as filtered content', () => {
    expect(readDeltas([{ refusal: 'No.' }])).toMatchObject({
      content: 'No.',
      finishReason: 'content_filter',
    });
  });
});

describe('annotations', () => {
  function readAnnotations(content: string, ...citations: object[]) {
    return readDeltas([
      { content, annotations: citations.map(citation => ({ url_citation: citation })) },
    ]);
  }

  test('gives one number to a URL that is cited twice', () => {
    const url = 'https://example.org/a';

    const reply = readAnnotations('🙂. B.', { url, end_index: 2 }, { url, end_index: 5 });

    expect(reply).toMatchObject({ content: '🙂.[1] B.[1]', citations: [{ url }] });
  });

  test('lists a source without a position or title under its host, with no marker', () => {
    const reply = readAnnotations('A.', { url: 'https://example.org/a', end_index: 0 });

    expect(reply).toMatchObject({ content: 'A.', citations: [{ title: 'example.org' }] });
  });

  test('ignores a source that is not a web address', () => {
    expect(readAnnotations('A.', { url: 'tel:123', end_index: 2 }).citations).toEqual([]);
  });
});
