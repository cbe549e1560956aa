import { createAscendingId, throwIfCancelled, yieldToEventLoop } from '../../core';
import type { SqlExecutor } from '../../database';
import { createSearchText } from '../../text';
import { splitIntoChunks } from '../chunking/splitIntoChunks';
import { chunkTable, findDocumentSection, type TextChunk } from '../tables';
import type { IndexingJob } from './indexingJob';

/** One long DELETE would make every other statement, such as a chat's, wait for it. */
const CHUNKS_PER_DELETE = 500;
/** Each INSERT syncs to disk and adds an FTS5 segment to merge, so sections share one. */
const CHUNKS_PER_INSERT = 200;

/** Replaces the document's chunks with new ones from its sections, and returns their count. */
export async function chunkSections(
  database: SqlExecutor,
  { document, knowledgeBase, signal, onProgress }: IndexingJob
): Promise<number> {
  await deleteChunks(database, document.id, signal);
  const sectionCount = await database.selectValue<number>(
    'SELECT count(*) FROM documentSections WHERE documentId = ?',
    [document.id]
  );
  const pendingChunks: TextChunk[] = [];
  let chunkCount = 0;
  for (let ordinal = 0; ordinal < sectionCount; ordinal++) {
    const section = await findDocumentSection(database, document.id, ordinal);
    if (!section) break;
    const chunks = splitIntoChunks(section.text, knowledgeBase).map((text, index) => ({
      id: createAscendingId(),
      documentId: document.id,
      ordinal: chunkCount + index,
      pageNumber: section.pageNumber,
      text,
      searchText: createSearchText(text),
    }));
    chunkCount += chunks.length;
    pendingChunks.push(...chunks);
    while (pendingChunks.length >= CHUNKS_PER_INSERT) {
      await chunkTable.insertAll(database, pendingChunks.splice(0, CHUNKS_PER_INSERT));
    }
    onProgress({ step: 'chunking', completedCount: ordinal + 1, totalCount: sectionCount });
    await yieldToEventLoop(signal);
  }
  await chunkTable.insertAll(database, pendingChunks);
  return chunkCount;
}

async function deleteChunks(database: SqlExecutor, documentId: string, signal: AbortSignal) {
  let deletedCount: number;
  do {
    throwIfCancelled(signal);
    deletedCount = await database.execute(
      'DELETE FROM chunks WHERE rowNumber IN (SELECT rowNumber FROM chunks WHERE documentId = ? LIMIT ?)',
      [documentId, CHUNKS_PER_DELETE]
    );
  } while (deletedCount > 0);
}
