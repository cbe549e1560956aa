import { z } from 'zod';

import { createBearerHeaders, type ProviderAdapter } from '../adapter';
import { removeApiPath } from '../requests/baseUrl';
import { mergeExtraBody } from '../requests/extraBody';
import { lenientNumber, vectorSchema } from '../responseSchemas';
import { chatProtocol } from './chatProtocol';
import { listModels, MAX_DEFAULT_CONTEXT_LIMIT } from './listModels';

const embeddingsSchema = z.object({
  embeddings: z.array(vectorSchema),
  prompt_eval_count: lenientNumber,
});

export const ollamaAdapter: ProviderAdapter = {
  normalizeBaseUrl: removeApiPath,
  createAuthHeaders: createBearerHeaders,
  listModels,
  // Naming a model would make Ollama load it.
  buildKeyCheckBody: () => ({}),
  defaultContextLimit: MAX_DEFAULT_CONTEXT_LIMIT,
  chat: chatProtocol,

  async createEmbeddings(client, { model, texts }) {
    // By default Ollama embeds only the start of a long text, without saying so.
    const body = { model: model.remoteId, input: texts, truncate: false };
    const response = await client.requestJson(
      { path: '/api/embed', purpose: 'embedding', body: mergeExtraBody(body, model.extraBody) },
      embeddingsSchema
    );
    return { vectors: response.embeddings, tokensIn: response.prompt_eval_count ?? null };
  },
};
