import {
  createChatRequest,
  createTestModel,
  createToolRound,
  weatherTool,
} from '../../../test/support/openTestProvider';
import { readReply } from '../../../test/support/readReply';
import type { ChatRequest } from '../chatProvider';
import { getPreset, type PresetId } from '../presets';
import { buildChatRequestBody } from '../providerInfo';
import { createReplyParser } from './replyParser';

const toolCallDelta = { id: 'call_1', function: { name: 'get_weather', arguments: '{}' } };

function buildBody(presetId: PresetId, fields: Partial<ChatRequest> = {}) {
  const request = createChatRequest(createTestModel({ id: 'model-id' }), fields);
  return JSON.parse(JSON.stringify(buildChatRequestBody(getPreset(presetId), request)));
}

/** Returns the assistant message that is sent back after a reply made of `deltas`. */
function replayDeltas(deltas: object[], modelId = 'model-id') {
  const chunks = [...deltas, { tool_calls: [toolCallDelta] }].map(delta => ({
    choices: [{ delta }],
  }));
  const messages = createToolRound(readReply(createReplyParser(), [...chunks, '[DONE]']));
  return buildBody('custom', { model: createTestModel({ id: modelId }), messages }).messages[1];
}

test('builds the default body of a custom endpoint', () => {
  expect(buildBody('custom', { systemPrompt: 'Be brief.' })).toEqual({
    model: 'test-model',
    messages: [
      { role: 'system', content: 'Be brief.' },
      { role: 'user', content: 'hello' },
    ],
    stream: true,
    stream_options: { include_usage: true },
    store: false,
  });
});

test('sends the values that the user set, including 0', () => {
  const model = createTestModel({
    temperature: 0,
    topP: 0.9,
    maxTokens: 50,
    reasoningEffort: 'low',
  });

  expect(buildBody('custom', { model })).toMatchObject({
    temperature: 0,
    top_p: 0.9,
    max_tokens: 50,
    reasoning_effort: 'low',
  });
});

test('gives a tool schema an object root and removes $schema', () => {
  const tools = [{ ...weatherTool, inputSchema: { $schema: 'draft-07' } }];

  expect(buildBody('custom', { tools }).tools[0].function.parameters).toEqual({
    type: 'object',
    properties: {},
  });
});

test('turns off the thinking of DeepSeek for the reasoning effort none', () => {
  const body = buildBody('deepseek', { model: createTestModel({ reasoningEffort: 'none' }) });

  expect([body.thinking, body.reasoning_effort]).toEqual([{ type: 'disabled' }, undefined]);
});

describe('a tool round', () => {
  test.each(['reasoning_content', 'reasoning'])(
    'returns reasoning that arrived in %s there',
    field => {
      expect(replayDeltas([{ [field]: 'Hm.' }])).toEqual({
        role: 'assistant',
        content: '',
        [field]: 'Hm.',
        tool_calls: [{ ...toolCallDelta, type: 'function' }],
      });
    }
  );

  test('returns thinking parts as content parts', () => {
    const content = [{ type: 'thinking', thinking: [{ type: 'text', text: 'Hm.' }] }];

    expect(replayDeltas([{ content }]).content).toEqual(content);
  });

  test('returns reasoning_details with the text joined and encrypted entries unchanged', () => {
    const fragments = [
      { type: 'reasoning.text', text: 'H' },
      { type: 'reasoning.text', text: 'm.' },
      { type: 'reasoning.text', signature: 'c2ln' },
      { type: 'reasoning.encrypted', data: 'one' },
      { type: 'reasoning.encrypted', data: 'two' },
    ];

    const message = replayDeltas(fragments.map(fragment => ({ reasoning_details: [fragment] })));

    expect(message.reasoning_details).toEqual([
      { type: 'reasoning.text', text: 'Hm.', signature: 'c2ln' },
      { type: 'reasoning.encrypted', data: 'one' },
      { type: 'reasoning.encrypted', data: 'two' },
    ]);
  });

  test('returns the extra_content of a call', () => {
    const message = replayDeltas([
      { tool_calls: [{ id: 'call_1', extra_content: { signature: 'c2ln' } }] },
    ]);

    expect(message.tool_calls[0].extra_content).toEqual({ signature: 'c2ln' });
  });

  test('gives another model none of the metadata', () => {
    const message = replayDeltas(
      [{ reasoning_details: [{ type: 'reasoning.encrypted' }] }],
      'other-model-id'
    );

    expect(Object.keys(message)).toEqual(['role', 'content', 'tool_calls']);
  });
});
