import { crc32 } from 'node:zlib';

import { LARGE_EMBEDDING_MODEL_ID } from './models';
import { ApiError, type FakeProviderSettings } from './types';
import { extractWords } from './words';

/** The similarity of texts without a shared word: just below the app's default threshold of 0.3. */
const BASE_SIMILARITY = 0.27;

export function embedTexts(
  settings: FakeProviderSettings,
  modelId: string,
  texts: string[]
): number[][] {
  const { embeddingDimension, maxEmbeddingInputCount, maxEmbeddingInputLength } = settings;
  if (texts.length > maxEmbeddingInputCount) {
    throw new ApiError(400, `The batch size must not be larger than ${maxEmbeddingInputCount}.`);
  }
  if (texts.some(text => text.length > maxEmbeddingInputLength)) {
    throw new ApiError(413, 'An input is too large to process.');
  }
  if (texts.includes('')) throw new ApiError(400, 'An input must not be empty.');
  const dimension = embeddingDimension * (modelId === LARGE_EMBEDDING_MODEL_ID ? 2 : 1);
  return texts.map(text => embedText(text, dimension));
}

/** Index 0 is common to all texts, and each word sets the index that its hash selects. */
export function embedText(text: string, dimension: number): number[] {
  const indexes = new Set([...extractWords(text)].map(word => 1 + (crc32(word) % (dimension - 1))));
  const vector = new Array<number>(dimension).fill(0);
  vector[0] = Math.sqrt(BASE_SIMILARITY);
  for (const index of indexes) vector[index] = Math.sqrt((1 - BASE_SIMILARITY) / indexes.size);
  return vector;
}
