import type { SqlExecutor } from '../../database';
import type { ChunkMatch } from './chunkMatch';
import { buildKeywordQuery } from './keywords';

/** Returns the folder's `topK` best chunks for `question` by BM25. */
export async function searchKeywords(
  database: SqlExecutor,
  { folderId, topK }: { folderId: string; topK: number },
  question: string
): Promise<ChunkMatch[]> {
  const keywordQuery = buildKeywordQuery(question);
  if (keywordQuery === '') return [];
  // CROSS JOIN fixes the join order: starting from documents would repeat the MATCH for each chunk.
  return database.selectAll<ChunkMatch>(
    `SELECT chunks.rowNumber, NULL AS similarity FROM chunkSearch
     CROSS JOIN chunks ON chunks.rowNumber = chunkSearch.rowid
     CROSS JOIN documents ON documents.id = chunks.documentId
     WHERE chunkSearch MATCH ? AND documents.folderId = ? AND documents.state = 'ready'
     ORDER BY bm25(chunkSearch) LIMIT ?`,
    [keywordQuery, folderId, topK]
  );
}
