import { createBearerHeaders, type ProviderAdapter } from '../adapter';
import { buildOptionalFields, chatCompletionsProtocol } from './chatProtocol';
import { createEmbeddings } from './createEmbeddings';
import { imageProtocol } from './imageProtocol';
import { listModels } from './listModels';

/** The part of the convention that every service in this directory implements. */
export const baseAdapter: ProviderAdapter = {
  createAuthHeaders: createBearerHeaders,
  listModels,
  buildKeyCheckBody: remoteId => ({ model: remoteId }),
  chat: chatCompletionsProtocol,
};

export const compatibleAdapter: ProviderAdapter = {
  ...baseAdapter,
  chat: {
    ...chatCompletionsProtocol,
    buildOptionalFields: request => ({
      ...buildOptionalFields(request),
      store: false,
      web_search_options: request.searchOn ? {} : undefined,
    }),
  },
  search: { canCombineWithTools: () => true },
  createEmbeddings,
  images: imageProtocol,
};
