import type { ProviderAdapter } from '../adapter';
import { baseAdapter } from './baseAdapter';
import { buildOptionalFields, chatCompletionsProtocol } from './chatProtocol';
import { createEmbeddings } from './createEmbeddings';
import { imageProtocol } from './imageProtocol';

/** A custom endpoint. */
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
