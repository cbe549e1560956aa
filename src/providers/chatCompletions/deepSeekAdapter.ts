import type { JsonObject } from '../../core';
import type { ProviderAdapter } from '../adapter';
import type { ChatRequest, RequestMessage } from '../chatProvider';
import { buildBody, buildOptionalFields } from './chatProtocol';
import { baseAdapter } from './baseAdapter';
import { convertMessage } from './convertMessages';
import { listModels } from './listModels';

const DEFAULT_CONTEXT_LIMIT = 131_072;

export const deepSeekAdapter: ProviderAdapter = {
  ...baseAdapter,
  listModels: client => listModels(client, DEFAULT_CONTEXT_LIMIT),
  defaultContextLimit: DEFAULT_CONTEXT_LIMIT,
  chat: {
    ...baseAdapter.chat,
    buildOptionalFields: buildFieldsWithThinking,
    buildBody: (request, fields) => buildBody(request, fields, convertMessageWithReasoning),
  },
};

/** Thinking is on by default, and has a switch of its own. */
function buildFieldsWithThinking(request: ChatRequest): JsonObject {
  const fields = buildOptionalFields(request);
  if (request.model.reasoningEffort !== 'none') return fields;
  return { ...fields, reasoning_effort: undefined, thinking: { type: 'disabled' } };
}

/** DeepSeek requires `reasoning_content` even on a tool call that another model made. */
function convertMessageWithReasoning(message: RequestMessage): JsonObject {
  const wireMessage = convertMessage(message);
  if (message.role !== 'assistant') return wireMessage;
  // Only the reasoning behind a tool call is needed, and the rest would be billed as input.
  const reasoning = message.toolCalls.length > 0 ? message.reasoning : '';
  return { ...wireMessage, reasoning_content: reasoning };
}
