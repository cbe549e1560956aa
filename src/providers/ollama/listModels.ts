import { z } from 'zod';

import { toErrorInfo } from '../../core';
import type { RemoteModel } from '../chatProvider';
import { createRemoteModel } from '../remoteModel';
import type { ProviderClient } from '../requests/providerClient';
import { jsonObjectSchema, lenientNumber, lenientStrings, makeLenient } from '../responseSchemas';

/** Ollama allocates memory for the whole context, so a model's maximum is too much by default. */
export const MAX_DEFAULT_CONTEXT_LIMIT = 8192;

const descriptionSchema = z.object({
  capabilities: lenientStrings,
  details: makeLenient(z.object({ context_length: lenientNumber })),
  model_info: makeLenient(jsonObjectSchema),
});

type Description = z.infer<typeof descriptionSchema>;

const tagsSchema = z.object({ models: z.array(descriptionSchema.extend({ name: z.string() })) });

export async function listModels(client: ProviderClient): Promise<RemoteModel[]> {
  const tags = await client.requestJson({ path: '/api/tags', purpose: 'model_list' }, tagsSchema);
  const models: RemoteModel[] = [];
  for (const tag of tags.models) {
    // Only newer servers include the capabilities in the list.
    const description = tag.capabilities ? tag : await fetchDescription(client, tag.name);
    models.push(toRemoteModel(tag.name, description));
  }
  return models;
}

async function fetchDescription(client: ProviderClient, remoteId: string): Promise<Description> {
  try {
    return await client.requestJson(
      { path: '/api/show', purpose: 'model_list', body: { model: remoteId } },
      descriptionSchema
    );
  } catch (error) {
    // An error response about one damaged model must not hide the others.
    if (toErrorInfo(error).values?.status) return {};
    throw error;
  }
}

function toRemoteModel(remoteId: string, description: Description): RemoteModel {
  const { capabilities } = description;
  return createRemoteModel(remoteId, {
    displayName: remoteId.replace(/:latest$/, ''),
    contextLimit: Math.min(getMaxContextLength(description) ?? Infinity, MAX_DEFAULT_CONTEXT_LIMIT),
    flags: {
      chat: capabilities?.includes('completion'),
      vision: capabilities?.includes('vision'),
      tools: capabilities?.includes('tools'),
      embedding: capabilities?.includes('embedding'),
    },
  });
}

function getMaxContextLength({ details, model_info: modelInfo }: Description) {
  const key = `${String(modelInfo?.['general.architecture'])}.context_length`;
  return details?.context_length ?? lenientNumber.parse(modelInfo?.[key]);
}
