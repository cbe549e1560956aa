export interface ChunkMatch {
  rowNumber: number;
  /** Cosine similarity to the query, or `null` for a keyword match. */
  similarity: number | null;
}

export interface VectorMatch extends ChunkMatch {
  similarity: number;
}
