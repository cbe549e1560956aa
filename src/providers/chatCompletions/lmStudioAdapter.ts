import { z } from 'zod';

import { hasErrorCode } from '../../core';
import type { ProviderAdapter } from '../adapter';
import type { RemoteModel } from '../chatProvider';
import { createRemoteModel } from '../remoteModel';
import type { ProviderClient } from '../requests/providerClient';
import { lenientNumber, lenientString, lenientStrings } from '../responseSchemas';
import { runnerAdapter } from './runnerAdapter';

/** The context length with which LM Studio loads a model on demand, unless configured otherwise. */
const DEFAULT_LOADED_CONTEXT_LIMIT = 4096;

const entrySchema = z.object({
  id: z.string(),
  type: lenientString,
  max_context_length: lenientNumber,
  loaded_context_length: lenientNumber,
  capabilities: lenientStrings,
});

export const lmStudioAdapter: ProviderAdapter = { ...runnerAdapter, listModels };

/** `/v1/models` has only ids, but it is all that a reverse proxy may expose. */
async function listModels(client: ProviderClient): Promise<RemoteModel[]> {
  try {
    const { data } = await client.requestJson(
      { path: '/api/v0/models', isOutsideApiPath: true, purpose: 'model_list' },
      z.object({ data: z.array(entrySchema) })
    );
    return data.map(toRemoteModel);
  } catch (error) {
    if (!hasErrorCode(error, 'endpoint_not_found')) throw error;
    return runnerAdapter.listModels(client);
  }
}

function toRemoteModel(entry: z.infer<typeof entrySchema>): RemoteModel {
  const isEmbeddingModel = entry.type === 'embeddings';
  return createRemoteModel(entry.id, {
    contextLimit:
      entry.loaded_context_length ??
      Math.min(entry.max_context_length ?? Infinity, DEFAULT_LOADED_CONTEXT_LIMIT),
    flags: {
      chat: !isEmbeddingModel,
      vision: entry.type === 'vlm',
      tools: entry.capabilities?.includes('tool_use') ?? false,
      embedding: isEmbeddingModel,
    },
  });
}
