import { randomUUID } from 'node:crypto';

import type { FakeReply, ReplyEncoder } from '../types';

export function createEncoder(reasoningField: 'reasoning' | 'reasoning_content'): ReplyEncoder {
  return {
    contentType: 'text/event-stream',
    encodeReasoning: text => encodeDelta({ [reasoningField]: text }),
    encodeContent: content => encodeDelta({ content }),
    encodeEnd,
  };
}

function encodeEnd({ content, toolCalls, sources, finishReason, usage }: FakeReply): string {
  const annotations = sources.map(({ url, title, citedText }) => {
    const textToEnd = content.slice(0, content.indexOf(citedText) + citedText.length);
    return { type: 'url_citation', url_citation: { url, title, end_index: [...textToEnd].length } };
  });
  const hasCompleteCalls = toolCalls.length > 0 && finishReason === 'stop';
  return [
    ...toolCalls.map(encodeToolCall),
    encodeDelta({ annotations }, hasCompleteCalls ? 'tool_calls' : finishReason),
    encodeChunk({
      choices: [],
      usage: { prompt_tokens: usage.tokensIn, completion_tokens: usage.tokensOut },
    }),
    'data: [DONE]\n\n',
  ].join('');
}

/** Sends the name first, then the arguments in two fragments. */
function encodeToolCall(toolCall: FakeReply['toolCalls'][number], index: number): string {
  const text =
    typeof toolCall.arguments === 'string'
      ? toolCall.arguments
      : JSON.stringify(toolCall.arguments);
  const deltas = [
    { index, id: randomUUID(), type: 'function', function: { name: toolCall.name, arguments: '' } },
    { index, function: { arguments: text.slice(0, 1) } },
    { index, function: { arguments: text.slice(1) } },
  ];
  return deltas.map(delta => encodeDelta({ tool_calls: [delta] })).join('');
}

function encodeDelta(delta: object, finishReason: string | null = null): string {
  return encodeChunk({ choices: [{ index: 0, delta, finish_reason: finishReason }] });
}

function encodeChunk(chunk: object): string {
  return `data: ${JSON.stringify({ object: 'chat.completion.chunk', ...chunk })}\n\n`;
}
