import { createReplyParser as createChatCompletionsParser } from '../../src/providers/chatCompletions/replyParser';
import { classifyError } from '../../src/providers/errors/classifyError';
import { createReplyParser as createGeminiParser } from '../../src/providers/gemini/replyParser';
import { createReplyParser as createOllamaParser } from '../../src/providers/ollama/replyParser';
import { findAdjustment } from '../../src/providers/requests/fieldAdjustments';
import { readReply } from '../support/readReply';
import { assertEqual, test } from './harness';

test('separates think tags that span chat-completions chunks', () => {
  const chunks = ['<thi', 'nk>想</th', 'ink>你好'].map(content => ({
    choices: [{ delta: { content } }],
  }));

  const reply = readReply(createChatCompletionsParser(), [...chunks, '[DONE]']);

  assertEqual([reply.reasoning, reply.content, reply.finishReason], ['想', '你好', 'stop']);
});

test('inserts a Gemini citation at a byte offset', () => {
  const candidate = {
    content: { parts: [{ text: '晴🙂。再见' }] },
    finishReason: 'STOP',
    groundingMetadata: {
      groundingChunks: [{ web: { uri: 'https://example.org' } }],
      groundingSupports: [{ segment: { endIndex: 10 }, groundingChunkIndices: [0] }],
    },
  };

  assertEqual(
    readReply(createGeminiParser(), [{ candidates: [candidate] }]).content,
    '晴🙂。[1]再见'
  );
});

test('generates an id for an Ollama tool call', () => {
  const message = { tool_calls: [{ function: { name: 'add', arguments: { x: 1 } } }] };

  assertEqual(
    readReply(createOllamaParser(), [{ message, done: true }]).toolCalls[0]?.id.length,
    36
  );
});

test('reads a Retry-After date', () => {
  const headers = { 'retry-after': new Date(Date.now() + 3_600_000).toUTCString() };

  assertEqual(
    classifyError({ status: 429, headers, text: '' }, 'chat').code,
    'rate_limited_with_delay'
  );
});

test('finds the field that an error rejects', () => {
  const text = '{"error":{"message":"Thinking level is not supported."}}';
  const error = classifyError({ status: 400, headers: {}, text }, 'chat');

  assertEqual(findAdjustment(error, { topP: 1, thinkingLevel: 'low' })?.field, 'thinkingLevel');
});
