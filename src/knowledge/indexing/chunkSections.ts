import { createId, throwIfCancelled, yieldToEventLoop } from '../../core';
import type { SqlExecutor } from '../../database';
import { createSearchText } from '../../text';
import { splitIntoChunks } from '../chunking/splitIntoChunks';
import { chunkTable, findDocumentSection } from '../tables';
import type { IndexingJob } from './indexingJob';

/** One long DELETE would make every other statement, such as a chat's, wait for it. */
const CHUNKS_PER_DELETE = 500;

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
  let chunkCount = 0;
  for (let ordinal = 0; ordinal < sectionCount; ordinal++) {
    const section = await findDocumentSection(database, document.id, ordinal);
    if (!section) break;
    const chunks = splitIntoChunks(section.text, knowledgeBase).map((text, index) => ({
      id: createId(),
      documentId: document.id,
      ordinal: chunkCount + index,
      pageNumber: section.pageNumber,
      text,
      searchText: createSearchText(text),
    }));
    await chunkTable.insertAll(database, chunks);
    chunkCount += chunks.length;
    onProgress({ step: 'chunking', completedCount: ordinal + 1, totalCount: sectionCount });
    await yieldToEventLoop(signal);
  }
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
