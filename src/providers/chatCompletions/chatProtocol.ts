import type { JsonObject } from '../../core';
import type { ChatProtocol } from '../adapter';
import type { ChatRequest } from '../chatProvider';
import { toFunctionTool } from '../requests/toolFormats';
import { convertMessage } from './convertMessages';
import { createReplyParser } from './replyParser';

export const chatCompletionsProtocol: ChatProtocol = {
  streamFormat: 'event_stream',
  getPath: () => '/chat/completions',
  buildOptionalFields,
  buildBody,
  createReplyParser,
};

export function buildOptionalFields({ model }: ChatRequest): JsonObject {
  return {
    temperature: model.temperature ?? undefined,
    top_p: model.topP ?? undefined,
    max_tokens: model.maxTokens ?? undefined,
    reasoning_effort: model.reasoningEffort ?? undefined,
    stream_options: { include_usage: true },
  };
}

export function buildBody(
  { model, systemPrompt, messages, tools, toolChoice }: ChatRequest,
  optionalFields: JsonObject,
  toWireMessage = convertMessage
): JsonObject {
  const systemMessages = systemPrompt ? [{ role: 'system', content: systemPrompt }] : [];
  return {
    model: model.remoteId,
    messages: [...systemMessages, ...messages.map(toWireMessage)],
    stream: true,
    ...(tools.length > 0 && { tools: tools.map(toFunctionTool), tool_choice: toolChoice }),
    ...optionalFields,
  };
}
