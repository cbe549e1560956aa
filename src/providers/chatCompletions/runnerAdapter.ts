import type { ProviderAdapter } from '../adapter';
import { addDefaultApiPath } from '../requests/baseUrl';
import { listCallableTools } from '../requests/toolFormats';
import { buildBody } from './chatProtocol';
import { baseAdapter } from './baseAdapter';
import { createEmbeddings } from './createEmbeddings';

/** llama.cpp, and any other local runner that follows the convention. */
export const runnerAdapter: ProviderAdapter = {
  ...baseAdapter,
  normalizeBaseUrl: addDefaultApiPath,
  // Naming a model would make the runner load it.
  buildKeyCheckBody: () => ({}),
  chat: {
    ...baseAdapter.chat,
    buildBody: (request, fields) =>
      buildBody({ ...request, tools: listCallableTools(request) }, fields),
  },
  createEmbeddings,
};
