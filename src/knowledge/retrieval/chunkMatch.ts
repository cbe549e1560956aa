export interface ChunkMatch {
  rowNumber: number;
  /** Cosine similarity to the query, or `null` for a keyword match or a sampled chunk. */
  similarity: number | null;
}

export interface VectorMatch extends ChunkMatch {
  similarity: number;
}
