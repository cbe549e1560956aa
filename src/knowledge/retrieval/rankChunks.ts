import type { KnowledgeBase, Model } from '../../core';
import { embedTexts, type EmbeddingDependencies } from '../embedTexts';
import type { ChunkMatch, VectorMatch } from './chunkMatch';
import { fuseRankings } from './fuseRankings';
import { searchKeywords } from './searchKeywords';
import { searchVectors } from './searchVectors';
import { readVectors, type VectorIndexCache } from './vectorStorage';

export interface RetrievalDependencies extends EmbeddingDependencies {
  vectorIndexCache: VectorIndexCache;
}

interface RankingRequest {
  knowledgeBase: KnowledgeBase;
  /** `null` in keyword mode. */
  embedModel: Model | null;
  queries: string[];
  signal?: AbortSignal;
}

interface Ranking {
  /** At most `topK` chunks, best first. */
  matches: ChunkMatch[];
  /** The most similar chunks that `minScore` excluded. */
  belowMinScore: ChunkMatch[];
}

/** Searches for each query in the knowledge base's search mode, and fuses the results. */
export async function rankChunks(
  dependencies: RetrievalDependencies,
  request: RankingRequest
): Promise<Ranking> {
  const { knowledgeBase, queries } = request;
  const { searchMode, topK, minScore } = knowledgeBase;
  const nearestByQuery = await findNearestChunks(dependencies, request);
  const rankings: ChunkMatch[][] = [];
  for (const [index, query] of queries.entries()) {
    const vectorRanking =
      nearestByQuery[index]?.filter(match => match.similarity >= minScore) ?? [];
    const keywordRanking =
      searchMode === 'vector'
        ? []
        : await searchKeywords(dependencies.database, knowledgeBase, query);
    // Both rankings hold at most topK chunks, so fusion never drops the best keyword match.
    rankings.push(fuseRankings([keywordRanking, vectorRanking], topK));
  }
  const matches = fuseRankings(rankings, topK);
  const matchedRowNumbers = new Set(matches.map(match => match.rowNumber));
  const belowMinScore = nearestByQuery
    .flat()
    .filter(match => match.similarity < minScore && !matchedRowNumbers.has(match.rowNumber));
  return { matches, belowMinScore };
}

/** Returns the `topK` nearest chunks of each query, from a single embedding request. */
async function findNearestChunks(
  dependencies: RetrievalDependencies,
  { knowledgeBase: { folderId, dim, topK }, embedModel, queries, signal }: RankingRequest
): Promise<VectorMatch[][]> {
  if (!embedModel || queries.length === 0) return [];
  const queryVectors = await embedTexts(dependencies, {
    model: embedModel,
    texts: queries,
    purpose: 'query',
    dimension: dim,
    signal,
  });
  const nearestByQuery: VectorMatch[][] = [];
  for (const queryVector of queryVectors) {
    const nearestChunks = await searchVectors({
      index: await dependencies.vectorIndexCache.getIndex(folderId, queryVector.length),
      readVectors: rowNumbers => readVectors(dependencies.database, rowNumbers),
      queryVector,
      topK,
      signal,
    });
    nearestByQuery.push(nearestChunks);
  }
  return nearestByQuery;
}
