import { throwIfCancelled } from '../../core';
import type { VectorMatch } from './chunkMatch';
import { selectCandidates, type VectorIndex } from './selectCandidates';
import { calculateDotProduct } from './vectors';

/** Bounds both the float32 data in memory and the time between two reads. */
const VECTORS_PER_PAGE = 200;

export interface StoredVector {
  rowNumber: number;
  vector: Float32Array;
}

export interface VectorSearch {
  index: VectorIndex;
  readVectors: (rowNumbers: number[]) => Promise<StoredVector[]>;
  /** Of unit length, like the stored vectors. */
  queryVector: Float32Array;
  topK: number;
  signal?: AbortSignal;
}

/** Returns the `topK` most similar chunks, best first. */
export async function searchVectors(search: VectorSearch): Promise<VectorMatch[]> {
  const { index, readVectors, queryVector, topK, signal } = search;
  const candidates = await selectCandidates(index, queryVector, signal);
  let matches: VectorMatch[] = [];
  for (let start = 0; start < candidates.length; start += VECTORS_PER_PAGE) {
    throwIfCancelled(signal);
    const page = await readVectors(candidates.slice(start, start + VECTORS_PER_PAGE));
    const requiredScore = matches[topK - 1]?.similarity ?? -Infinity;
    for (const { rowNumber, vector } of page) {
      const similarity = roundScore(calculateDotProduct(queryVector, vector));
      if (similarity >= requiredScore) matches.push({ rowNumber, similarity });
    }
    matches = matches
      .sort(
        (first, second) =>
          second.similarity - first.similarity || first.rowNumber - second.rowNumber
      )
      .slice(0, topK);
  }
  return matches;
}

/** Removes float32 rounding error, so that an identical vector reaches a `minScore` of 1. */
function roundScore(score: number): number {
  return Math.round(score * 1e6) / 1e6;
}
