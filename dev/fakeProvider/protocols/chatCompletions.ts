import { z } from 'zod';

import { embedTexts } from '../embedTexts';
import { generateImage } from '../generateImage';
import { REASONING_MODEL_ID } from '../models';
import {
  ApiError,
  type FakeProtocol,
  type Route,
  type RouteContext,
  type RouteResult,
} from '../types';
import { createEncoder } from './chatCompletionsReply';
import { parseConversation, type ChatCompletionsRequest } from './chatCompletionsRequest';
import {
  formatCustomModel,
  formatDeepSeekModel,
  formatHuggingFaceModel,
  formatLlamaCppModel,
  formatLmStudioModel,
  type FormatModel,
} from './modelLists';

/** The custom endpoint, DeepSeek, Hugging Face, LM Studio and llama.cpp. */
export const chatCompletionsProtocol: FakeProtocol = {
  routes: [
    createListRoute(/^\/v1\/models$/, 'required', formatCustomModel),
    createChatRoute(/^\/v1\/chat\/completions$/, 'required', 'reasoning', checkSamplingFields),
    { path: /^\/v1\/embeddings$/, type: 'embeddings', key: 'required', handleRequest: embedInputs },
    {
      path: /^\/v1\/images\/generations$/,
      type: 'image',
      key: 'required',
      handleRequest: createImage,
    },
    {
      path: /^\/files\/(\d+x\d+)\.png$/,
      type: 'image_download',
      key: 'ignored',
      handleRequest: ({ pathParameter }) => ({ png: generateImageOfSize(pathParameter) }),
    },

    createListRoute(/^\/deepseek\/models$/, 'required', formatDeepSeekModel),
    createChatRoute(
      /^\/deepseek\/chat\/completions$/,
      'required',
      'reasoning_content',
      checkReasoningContent
    ),

    createListRoute(/^\/huggingface\/v1\/models$/, 'ignored', formatHuggingFaceModel),
    createChatRoute(/^\/huggingface\/v1\/chat\/completions$/, 'required', 'reasoning'),
    {
      path: /^\/huggingface\/v1\/embeddings$/,
      type: 'embeddings',
      key: 'required',
      handleRequest: embedInputs,
    },
    {
      path: /^\/huggingface\/hf-inference\/models\/.+$/,
      type: 'image',
      key: 'required',
      handleRequest: createRawImage,
    },

    createListRoute(/^\/lmstudio\/api\/v0\/models$/, 'optional', formatLmStudioModel),
    createListRoute(/^\/llamacpp\/v1\/models$/, 'ignored', formatLlamaCppModel),
    createChatRoute(
      /^\/(lmstudio|llamacpp)\/v1\/chat\/completions$/,
      'optional',
      'reasoning_content',
      checkRoleOrder
    ),
    {
      path: /^\/(lmstudio|llamacpp)\/v1\/embeddings$/,
      type: 'embeddings',
      key: 'optional',
      handleRequest: embedInputs,
    },
  ],
  formatError: ({ status, message }) => ({ status, json: { error: { message, code: status } } }),
};

function createListRoute(path: RegExp, key: Route['key'], formatModel: FormatModel): Route {
  return {
    path,
    key,
    type: 'models',
    handleRequest: ({ settings }) => ({
      json: { data: settings.models.map(formatModel).filter(Boolean) },
    }),
  };
}

function createChatRoute(
  path: RegExp,
  key: Route['key'],
  reasoningField: 'reasoning' | 'reasoning_content',
  checkRequest?: (request: ChatCompletionsRequest) => void
): Route {
  const encoder = createEncoder(reasoningField);
  return {
    path,
    key,
    type: 'chat',
    handleRequest: ({ body }) => ({ conversation: parseConversation(body, checkRequest), encoder }),
  };
}

function checkSamplingFields(request: ChatCompletionsRequest): void {
  if (request.model !== REASONING_MODEL_ID) return;
  const field = ['max_tokens', 'temperature', 'top_p'].find(name => name in request);
  if (!field) return;
  const advice = field === 'max_tokens' ? " Use 'max_completion_tokens' instead." : '';
  throw new ApiError(400, `Unsupported parameter: '${field}'.${advice}`);
}

function checkReasoningContent({ messages }: ChatCompletionsRequest): void {
  if (messages.some(message => message.tool_calls && message.reasoning_content === undefined)) {
    throw new ApiError(400, 'Missing `reasoning_content` field in an assistant message.');
  }
}

/** The rule of strict chat templates, such as Gemma's. */
function checkRoleOrder({ messages }: ChatCompletionsRequest): void {
  const roles = messages.map(message => message.role).join(' ');
  if (!/^(system )?user/.test(roles) || /user user|assistant assistant| system/.test(roles)) {
    throw new ApiError(500, 'Conversation roles must alternate user/assistant/user/assistant/...');
  }
}

function embedInputs({ body, settings }: RouteContext): RouteResult {
  const { model, input } = z.object({ model: z.string(), input: z.array(z.string()) }).parse(body);
  const data = embedTexts(settings, model, input).map((embedding, index) => ({ index, embedding }));
  return { json: { data, usage: { prompt_tokens: Math.ceil(input.join('').length / 4) } } };
}

function createImage({ body, settings }: RouteContext): RouteResult {
  const { size } = z
    .object({ prompt: z.string().min(1), size: z.string().default('1024x1024') })
    .parse(body);
  const image = settings.imageOrigin
    ? { url: `${settings.imageOrigin}/files/${size}.png` }
    : { b64_json: generateImageOfSize(size).toString('base64') };
  return { json: { data: [image] } };
}

function createRawImage({ body }: RouteContext): RouteResult {
  const parametersSchema = z.object({ width: z.number(), height: z.number() });
  const { parameters } = z.object({ inputs: z.string(), parameters: parametersSchema }).parse(body);
  return { png: generateImage(parameters.width, parameters.height) };
}

function generateImageOfSize(size: string): Buffer {
  const [width, height] = size.split('x');
  return generateImage(Number(width), Number(height));
}
