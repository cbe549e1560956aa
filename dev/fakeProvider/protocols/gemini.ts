import { z } from 'zod';

import { embedTexts } from '../embedTexts';
import { generateImage } from '../generateImage';
import type { FakeProtocol, Route, RouteContext, RouteResult } from '../types';
import { createEncoder, parseConversation } from './geminiChat';

/** Smaller than the real limit of 1,000, so that a long list needs several pages. */
const PAGE_SIZE = 50;
const IMAGE_SHORT_SIDE_LENGTH = 1024;
const TASK_PREFIX = /^(title: none \| text|task: search result \| query): /;

const embeddingsRequestSchema = z.object({
  requests: z.array(
    z.object({
      model: z.string().startsWith('models/'),
      content: z.object({ parts: z.tuple([z.object({ text: z.string() })]) }),
    })
  ),
});

const imageRequestSchema = z.object({
  generationConfig: z.object({
    responseModalities: z.tuple([z.literal('TEXT'), z.literal('IMAGE')]),
    imageConfig: z.object({ aspectRatio: z.string().default('1:1') }),
  }),
});

export const geminiProtocol: FakeProtocol = {
  keyHeader: 'x-goog-api-key',
  routes: [
    createRoute('', 'models', listModels),
    createRoute('/(.+):streamGenerateContent', 'chat', ({ pathParameter: modelId, body }) => ({
      conversation: parseConversation(modelId, body),
      encoder: createEncoder(modelId),
    })),
    createRoute('/(.+):batchEmbedContents', 'embeddings', embedContents),
    createRoute('/(.+):generateContent', 'image', createImage),
  ],
  formatError({ status, message }) {
    if (status !== 401) return { status, json: { error: { code: status, message } } };
    const details = [{ reason: 'API_KEY_INVALID' }];
    return { status: 400, json: { error: { code: 400, message: 'API key not valid.', details } } };
  },
};

function createRoute(
  pathPattern: string,
  type: Route['type'],
  handleRequest: Route['handleRequest']
): Route {
  const path = new RegExp(`^/gemini/v1beta/models${pathPattern}$`);
  return { path, type, key: 'required', handleRequest };
}

function listModels({ query, settings }: RouteContext): RouteResult {
  const startIndex = Number(query.get('pageToken'));
  const endIndex = startIndex + PAGE_SIZE;
  const models = settings.models.slice(startIndex, endIndex).map(model => ({
    name: `models/${model.remoteId}`,
    displayName: model.displayName,
    inputTokenLimit: model.contextLimit,
    supportedGenerationMethods: [
      model.caps.includes('embedding') ? 'embedContent' : 'generateContent',
    ],
  }));
  const nextPageToken = endIndex < settings.models.length ? String(endIndex) : undefined;
  return { json: { models, nextPageToken } };
}

function embedContents({ body, pathParameter: modelId, settings }: RouteContext): RouteResult {
  const { requests } = embeddingsRequestSchema.parse(body);
  const texts = requests.map(request => request.content.parts[0].text.replace(TASK_PREFIX, ''));
  return { json: { embeddings: embedTexts(settings, modelId, texts).map(values => ({ values })) } };
}

function createImage({ body }: RouteContext): RouteResult {
  const { aspectRatio } = imageRequestSchema.parse(body).generationConfig.imageConfig;
  const [widthRatio = 1, heightRatio = 1] = aspectRatio.split(':').map(Number);
  const scale = IMAGE_SHORT_SIDE_LENGTH / Math.min(widthRatio, heightRatio);
  const image = generateImage(Math.round(widthRatio * scale), Math.round(heightRatio * scale));
  const parts = [{ inlineData: { mimeType: 'image/png', data: image.toString('base64') } }];
  return { json: { candidates: [{ content: { role: 'model', parts }, finishReason: 'STOP' }] } };
}
