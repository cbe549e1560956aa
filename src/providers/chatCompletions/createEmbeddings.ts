import { z } from 'zod';

import type { EmbeddingRequest, EmbeddingResult } from '../chatProvider';
import { mergeExtraBody } from '../requests/extraBody';
import type { ProviderClient } from '../requests/providerClient';
import { lenientNumber, makeLenient, vectorSchema } from '../responseSchemas';

const responseSchema = z.object({
  data: z.array(z.object({ index: z.number().catch(0), embedding: vectorSchema })),
  usage: makeLenient(z.object({ prompt_tokens: lenientNumber })),
});

export async function createEmbeddings(
  client: ProviderClient,
  { model, texts }: EmbeddingRequest
): Promise<EmbeddingResult> {
  const body = mergeExtraBody({ model: model.remoteId, input: texts }, model.extraBody);
  const { data, usage } = await client.requestJson(
    { path: '/embeddings', purpose: 'embedding', body },
    responseSchema
  );
  return {
    vectors: data.sort((a, b) => a.index - b.index).map(entry => entry.embedding),
    tokensIn: usage?.prompt_tokens ?? null,
  };
}
