import type { JsonObject, Model } from '../../core';
import type { ChatProtocol } from '../adapter';
import type { ChatRequest } from '../chatProvider';
import { normalizeToolSchema } from '../requests/toolFormats';
import { convertMessages } from './convertMessages';
import { getModelName, isBeforeGemini3, isGemma } from './modelIds';
import { createReplyParser } from './replyParser';

const AUTOMATIC_THINKING_BUDGET = -1;

const THINKING_BUDGETS: Record<string, number> = {
  none: 0,
  minimal: 512,
  low: 1024,
  medium: 8192,
  high: 24_576,
};

export const chatProtocol: ChatProtocol = {
  streamFormat: 'event_stream',
  getPath: remoteId => `/${getModelName(remoteId)}:streamGenerateContent?alt=sse`,
  buildOptionalFields: ({ model }) => ({
    temperature: model.temperature ?? undefined,
    topP: model.topP ?? undefined,
    maxOutputTokens: model.maxTokens ?? undefined,
    includeThoughts: true,
    ...convertReasoningEffort(model),
  }),
  buildBody,
  createReplyParser,
};

function convertReasoningEffort({ remoteId, reasoningEffort }: Model): JsonObject {
  if (reasoningEffort === null) return {};
  if (isBeforeGemini3(remoteId)) {
    return { thinkingBudget: THINKING_BUDGETS[reasoningEffort] ?? AUTOMATIC_THINKING_BUDGET };
  }
  // Gemini 3 and later cannot turn thinking off.
  return { thinkingLevel: reasoningEffort === 'none' ? 'minimal' : reasoningEffort };
}

function buildBody(request: ChatRequest, optionalFields: JsonObject): JsonObject {
  const { model, systemPrompt, messages } = request;
  const { temperature, topP, maxOutputTokens, ...thinkingConfig } = optionalFields;
  const contents = convertMessages(messages, combinesSearchWithTools(request));
  const systemParts = systemPrompt ? [{ text: systemPrompt }] : [];
  // Gemma has no system role.
  if (isGemma(model.remoteId)) contents[0]?.parts.unshift(...systemParts);
  return {
    contents,
    systemInstruction:
      systemPrompt && !isGemma(model.remoteId) ? { parts: systemParts } : undefined,
    generationConfig: {
      temperature,
      topP,
      maxOutputTokens,
      thinkingConfig: Object.keys(thinkingConfig).length > 0 ? thinkingConfig : undefined,
    },
    ...convertTools(request),
  };
}

function combinesSearchWithTools({ searchOn, tools }: ChatRequest): boolean {
  return searchOn && tools.length > 0;
}

function convertTools(request: ChatRequest): JsonObject {
  const searchTools = request.searchOn ? [{ google_search: {} }] : [];
  if (request.tools.length === 0) return request.searchOn ? { tools: searchTools } : {};
  const functionDeclarations = request.tools.map(({ name, description, inputSchema }) => ({
    name,
    description,
    // `parameters` would accept only a subset of JSON Schema.
    parametersJsonSchema: normalizeToolSchema(inputSchema),
  }));
  return {
    tools: [{ functionDeclarations }, ...searchTools],
    toolConfig: {
      functionCallingConfig: request.toolChoice === 'none' ? { mode: 'NONE' } : undefined,
      includeServerSideToolInvocations: combinesSearchWithTools(request) || undefined,
    },
  };
}
