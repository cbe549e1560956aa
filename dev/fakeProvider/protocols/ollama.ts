import { z } from 'zod';

import type { ModelCapability } from '../../../src/core';
import { embedTexts } from '../embedTexts';
import { REASONING_MODEL_ID } from '../models';
import {
  ApiError,
  type FakeProtocol,
  type ReplyEncoder,
  type RouteContext,
  type RouteResult,
} from '../types';
import { functionToolSchema } from './chatCompletionsRequest';

const CAPABILITY_NAMES: Partial<Record<ModelCapability, string>> = {
  chat: 'completion',
  vision: 'vision',
  tools: 'tools',
  embedding: 'embedding',
};

const messageSchema = z.object({
  role: z.enum(['system', 'user', 'assistant', 'tool']),
  content: z.string(),
  images: z.array(z.base64()).default([]),
  tool_calls: z
    .array(z.object({ function: z.object({ arguments: z.looseObject({}) }) }))
    .optional(),
});

const chatRequestSchema = z.object({
  model: z.string(),
  messages: z.array(messageSchema),
  tools: z.array(functionToolSchema).default([]),
  think: z.union([z.boolean(), z.enum(['low', 'medium', 'high', 'max'])]).optional(),
  options: z.object({ num_predict: z.number().optional() }).default({}),
});

const encoder: ReplyEncoder = {
  contentType: 'application/x-ndjson',
  encodeReasoning: thinking => encodeLine({ thinking }),
  encodeContent: content => encodeLine({ content }),
  encodeEnd: ({ toolCalls, finishReason, usage }) =>
    toolCalls.map(toolCall => encodeLine({ tool_calls: [{ function: toolCall }] })).join('') +
    encodeLine(
      {},
      {
        done: true,
        done_reason: finishReason,
        prompt_eval_count: usage.tokensIn,
        eval_count: usage.tokensOut,
      }
    ),
};

export const ollamaProtocol: FakeProtocol = {
  routes: [
    { path: /^\/ollama\/api\/tags$/, type: 'models', key: 'ignored', handleRequest: listModels },
    { path: /^\/ollama\/api\/show$/, type: 'models', key: 'ignored', handleRequest: showModel },
    { path: /^\/ollama\/api\/chat$/, type: 'chat', key: 'ignored', handleRequest: parseChat },
    {
      path: /^\/ollama\/api\/embed$/,
      type: 'embeddings',
      key: 'ignored',
      handleRequest: embedInputs,
    },
  ],
  formatError: ({ status, message }) => ({ status, json: { error: message } }),
};

function listModels({ settings }: RouteContext): RouteResult {
  const models = settings.models.filter(model => !model.caps.includes('image'));
  return { json: { models: models.map(model => ({ name: model.remoteId })) } };
}

function showModel({ body, settings }: RouteContext): RouteResult {
  const model = settings.models.find(({ remoteId }) => remoteId === body.model);
  if (!model) throw new ApiError(404, 'model not found');
  return {
    json: {
      capabilities: model.caps.flatMap(capability => CAPABILITY_NAMES[capability] ?? []),
      model_info: { 'general.architecture': 'llama', 'llama.context_length': model.contextLimit },
    },
  };
}

function parseChat({ body }: RouteContext): RouteResult {
  const { model, messages, tools, think, options } = chatRequestSchema.parse(body);
  if (think && model !== REASONING_MODEL_ID) {
    throw new ApiError(400, `"${model}" does not support thinking`);
  }
  const conversation = {
    modelId: model,
    messages: messages.map(({ role, content, images }) => ({
      role,
      text: content,
      imageCount: images.length,
    })),
    tools,
    searchOn: false,
    maxTokens: options.num_predict,
  };
  return { conversation, encoder };
}

function embedInputs({ body, settings }: RouteContext): RouteResult {
  const { model, input } = z.object({ model: z.string(), input: z.array(z.string()) }).parse(body);
  return { json: { embeddings: embedTexts(settings, model, input) } };
}

function encodeLine(messageFields: object, lineFields = {}): string {
  const message = { role: 'assistant', content: '', ...messageFields };
  return `${JSON.stringify({ message, done: false, ...lineFields })}\n`;
}
