import type { ChunkMatch } from './chunkMatch';

/** The usual constant of reciprocal rank fusion. It makes agreement outweigh a single high rank. */
const RANK_OFFSET = 60;

/** Merges `rankings` by reciprocal rank. A tie goes to the earlier ranking. */
export function fuseRankings(rankings: readonly ChunkMatch[][], topK: number): ChunkMatch[] {
  const entries = new Map<number, ChunkMatch & { score: number }>();
  for (const ranking of rankings) {
    ranking.forEach(({ rowNumber, similarity }, rank) => {
      const entry = entries.get(rowNumber);
      entries.set(rowNumber, {
        rowNumber,
        similarity: entry?.similarity ?? similarity,
        score: (entry?.score ?? 0) + 1 / (RANK_OFFSET + rank),
      });
    });
  }
  return [...entries.values()]
    .sort((first, second) => second.score - first.score)
    .slice(0, topK)
    .map(({ rowNumber, similarity }) => ({ rowNumber, similarity }));
}
