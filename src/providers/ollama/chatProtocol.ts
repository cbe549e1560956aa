import type { JsonObject } from '../../core';
import type { ChatProtocol } from '../adapter';
import type { ChatRequest, RequestMessage } from '../chatProvider';
import {
  findToolName,
  listCallableTools,
  parseToolArguments,
  toFunctionTool,
} from '../requests/toolFormats';
import { createReplyParser } from './replyParser';

/** The native API, because only it can set the context size. */
export const chatProtocol: ChatProtocol = {
  streamFormat: 'ndjson',
  getPath: () => '/api/chat',
  buildOptionalFields: ({ model }) => ({
    think: model.reasoningEffort === 'none' ? false : (model.reasoningEffort ?? undefined),
    temperature: model.temperature ?? undefined,
    top_p: model.topP ?? undefined,
    num_predict: model.maxTokens ?? undefined,
  }),
  buildBody,
  createReplyParser,
};

function buildBody(request: ChatRequest, { think, ...options }: JsonObject): JsonObject {
  const { model, systemPrompt, messages } = request;
  const systemMessages = systemPrompt ? [{ role: 'system', content: systemPrompt }] : [];
  return {
    model: model.remoteId,
    messages: [...systemMessages, ...messages.map(convertMessage)],
    tools: omitIfEmpty(listCallableTools(request).map(toFunctionTool)),
    stream: true,
    think,
    // Without `num_ctx`, Ollama silently drops the history that exceeds its own default.
    options: { ...options, num_ctx: model.contextLimit },
  };
}

function convertMessage(
  message: RequestMessage,
  index: number,
  messages: RequestMessage[]
): JsonObject {
  const { role, content } = message;
  switch (role) {
    case 'user':
      return { role, content, images: omitIfEmpty(message.images.map(image => image.base64)) };
    case 'assistant':
      if (message.toolCalls.length === 0) return { role, content };
      return {
        role,
        content,
        thinking: message.reasoning || undefined,
        tool_calls: message.toolCalls.map(toolCall => ({
          id: toolCall.id,
          function: { name: toolCall.name, arguments: parseToolArguments(toolCall) },
        })),
      };
    case 'tool':
      return {
        role,
        content,
        tool_call_id: message.toolCallId,
        tool_name: findToolName(messages, index, message.toolCallId),
      };
  }
}

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}
