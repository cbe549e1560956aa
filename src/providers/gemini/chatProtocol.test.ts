import {
  createChatRequest,
  createTestModel,
  createToolRound,
  weatherTool,
} from '../../../test/support/openTestProvider';
import { readReply } from '../../../test/support/readReply';
import type { Model } from '../../core';
import type { ChatRequest } from '../chatProvider';
import { buildChatBody } from '../requests/chatBody';
import { chatProtocol } from './chatProtocol';

function buildBody(modelFields: Partial<Model>, fields: Partial<ChatRequest> = {}) {
  return buildChatBody(chatProtocol, createChatRequest(createTestModel(modelFields), fields));
}

test('sends the system prompt and the parameters in their own fields', () => {
  expect(buildBody({ temperature: 0, maxTokens: 9 }, { systemPrompt: 'Be brief.' })).toEqual({
    contents: [{ role: 'user', parts: [{ text: 'hello' }] }],
    systemInstruction: { parts: [{ text: 'Be brief.' }] },
    generationConfig: {
      temperature: 0,
      maxOutputTokens: 9,
      thinkingConfig: { includeThoughts: true },
    },
  });
});

test('puts the system prompt of a Gemma model in the first user message', () => {
  expect(buildBody({ remoteId: 'gemma-4-31b-it' }, { systemPrompt: 'Be brief.' })).toMatchObject({
    contents: [{ parts: [{ text: 'Be brief.' }, { text: 'hello' }] }],
    systemInstruction: undefined,
  });
});

test.each([
  ['gemini-2.5-flash', 'none', { thinkingBudget: 0 }],
  ['gemini-2.5-flash', 'low', { thinkingBudget: 1024 }],
  ['gemini-9-pro', 'none', { thinkingLevel: 'minimal' }],
  ['gemini-9-pro', 'high', { thinkingLevel: 'high' }],
])('sends %s the reasoning effort %s as %j', (remoteId, reasoningEffort, thinkingConfig) => {
  expect(buildBody({ remoteId, reasoningEffort }).generationConfig).toMatchObject({
    thinkingConfig,
  });
});

test('sends a full JSON Schema as parametersJsonSchema', () => {
  const properties = {
    tags: { type: 'object', additionalProperties: { enum: [1, 2] }, propertyNames: {} },
  };

  const body = buildBody({}, { tools: [{ ...weatherTool, inputSchema: { properties } }] });

  expect(body.tools).toMatchObject([
    { functionDeclarations: [{ parametersJsonSchema: { type: 'object', properties } }] },
  ]);
});

test('returns each part of a reply that searched and called tools, with its own signature', () => {
  const parts = [
    { toolCall: { id: 's' }, thoughtSignature: 'first' },
    { toolResponse: { id: 's' } },
    { text: 'Checking.', thoughtSignature: 'second' },
    { functionCall: { id: 'a', name: 'get_weather', args: {} }, thoughtSignature: 'third' },
    { functionCall: { id: 'b', name: 'get_weather', args: {} } },
  ];
  const reply = readReply(chatProtocol.createReplyParser(), [
    { candidates: [{ content: { parts }, finishReason: 'STOP' }] },
  ]);

  const body = buildBody(
    { id: 'model-id' },
    { messages: createToolRound(reply), tools: [weatherTool], searchOn: true }
  );

  expect(body.contents).toContainEqual({ role: 'model', parts });
});
