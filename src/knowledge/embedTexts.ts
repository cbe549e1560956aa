import { AppError } from '../core';
import type { Database } from '../database';
import { getProvider, type EmbeddingRequest, type OpenProvider } from '../providers';
import { estimateTokens } from '../text';
import { recordUsage } from '../usage';
import { normalizeVector } from './retrieval/vectors';

export interface EmbeddingDependencies {
  database: Database;
  openProvider: OpenProvider;
}

interface EmbeddingOptions extends EmbeddingRequest {
  /** The length of the knowledge base's vectors, or `null` when it has none yet. */
  dimension: number | null;
  signal?: AbortSignal;
}

/** Returns a unit vector per text and records the usage. Rejects with `dimension_mismatch`. */
export async function embedTexts(
  { database, openProvider }: EmbeddingDependencies,
  { dimension, signal, ...request }: EmbeddingOptions
): Promise<Float32Array<ArrayBuffer>[]> {
  const { model, texts } = request;
  const provider = await getProvider(database, model.providerId);
  const chatProvider = await openProvider(provider.id);
  const { vectors, tokensIn } = await chatProvider.createEmbeddings(request, { signal });
  await recordUsage(database, provider, model, {
    tokensIn: tokensIn ?? estimateTokens(texts.join('')),
    tokensOut: 0,
    isEstimated: tokensIn === null,
  });

  const expected = dimension ?? vectors[0]?.length ?? 0;
  const actual = vectors.find(vector => vector.length !== expected)?.length;
  if (actual !== undefined) {
    const detail = `vector.length is ${actual}, expected ${expected}`;
    throw new AppError('dimension_mismatch', detail, { actual, expected });
  }
  return vectors.map(normalizeVector);
}
