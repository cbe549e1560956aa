import { z } from 'zod';

import { AppError } from '../../core';
import type { RemoteModel } from '../chatProvider';
import { createRemoteModel } from '../remoteModel';
import type { ProviderClient } from '../requests/providerClient';
import { lenientNumber, lenientString } from '../responseSchemas';
import { isGemma, toRemoteId } from './modelIds';

const PAGE_SIZE = 1000;
const MAX_PAGE_COUNT = 50;

const entrySchema = z.object({
  name: z.string(),
  displayName: lenientString,
  inputTokenLimit: lenientNumber,
  supportedGenerationMethods: z.array(z.string()).catch([]),
});

const pageSchema = z.object({ models: z.array(entrySchema), nextPageToken: lenientString });

export async function listModels(client: ProviderClient): Promise<RemoteModel[]> {
  const models: RemoteModel[] = [];
  let pageQuery = '';
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const path = `/models?pageSize=${PAGE_SIZE}${pageQuery}`;
    const page = await client.requestJson({ path, purpose: 'model_list' }, pageSchema);
    models.push(...page.models.map(toRemoteModel));
    if (!page.nextPageToken) return models;
    pageQuery = `&pageToken=${encodeURIComponent(page.nextPageToken)}`;
  }
  throw new AppError('provider_response_invalid', `model list exceeds ${MAX_PAGE_COUNT} pages`);
}

/** The list has no flag for vision, tools or search, which all Gemini chat models have. */
function toRemoteModel(entry: z.infer<typeof entrySchema>): RemoteModel {
  const remoteId = toRemoteId(entry.name);
  const methods = entry.supportedGenerationMethods;
  return createRemoteModel(remoteId, {
    displayName: entry.displayName,
    contextLimit: entry.inputTokenLimit,
    flags: {
      vision: true,
      search: !isGemma(remoteId),
      embedding: methods.includes('embedContent'),
      ...(!methods.includes('generateContent') && { chat: false, image: false }),
    },
  });
}
