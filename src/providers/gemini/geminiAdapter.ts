import type { ProviderAdapter } from '../adapter';
import { chatProtocol } from './chatProtocol';
import { createEmbeddings } from './createEmbeddings';
import { imageProtocol } from './imageProtocol';
import { listModels } from './listModels';
import { isBeforeGemini3 } from './modelIds';

export const geminiAdapter: ProviderAdapter = {
  createAuthHeaders: apiKey => ({ 'x-goog-api-key': apiKey }),
  listModels,
  chat: chatProtocol,
  search: { canCombineWithTools: remoteId => !isBeforeGemini3(remoteId) },
  createEmbeddings,
  images: imageProtocol,
};
