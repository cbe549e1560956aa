import { z } from 'zod';

import type { EmbeddingRequest, EmbeddingResult } from '../chatProvider';
import { mergeExtraBody } from '../requests/extraBody';
import type { ProviderClient } from '../requests/providerClient';
import { vectorSchema } from '../responseSchemas';
import { getModelName } from './modelIds';

const TASKS = {
  document: { taskType: 'RETRIEVAL_DOCUMENT', textPrefix: 'title: none | text: ' },
  query: { taskType: 'RETRIEVAL_QUERY', textPrefix: 'task: search result | query: ' },
};

const responseSchema = z.object({ embeddings: z.array(z.object({ values: vectorSchema })) });

export async function createEmbeddings(
  client: ProviderClient,
  { model, texts, purpose }: EmbeddingRequest
): Promise<EmbeddingResult> {
  const modelName = getModelName(model.remoteId);
  const { taskType, textPrefix } = TASKS[purpose];
  // Models numbered like `-001` take a task type. Later ones read the task from the text.
  const takesTaskType = /-00\d$/.test(modelName);
  const requests = texts.map(text => {
    const taskFields = takesTaskType
      ? { content: { parts: [{ text }] }, taskType }
      : { content: { parts: [{ text: textPrefix + text }] } };
    return mergeExtraBody({ model: modelName, ...taskFields }, model.extraBody);
  });
  const { embeddings } = await client.requestJson(
    { path: `/${modelName}:batchEmbedContents`, purpose: 'embedding', body: { requests } },
    responseSchema
  );
  return { vectors: embeddings.map(embedding => embedding.values), tokensIn: null };
}
