import { sumBy } from '../../core';
import type { SqlExecutor } from '../../database';
import type { StoredVector } from './searchVectors';
import type { VectorIndex } from './selectCandidates';
import { getSignCodeWordCount } from './vectors';

const SIGN_CODES_PER_PAGE = 2000;

/** Keeps the index of the most recently searched folder in memory. */
export interface VectorIndexCache {
  getIndex: (folderId: string, dimension: number) => Promise<VectorIndex>;
  clear: () => void;
}

interface ReadyDocument {
  id: string;
  chunkCount: number;
  updatedAt: number;
}

export function createVectorIndexCache(database: SqlExecutor): VectorIndexCache {
  let entry: { key: string; index: VectorIndex } | null = null;
  return {
    async getIndex(folderId, dimension) {
      const documents = await database.selectAll<ReadyDocument>(
        `SELECT id, chunkCount, updatedAt FROM documents
         WHERE folderId = ? AND state = 'ready' ORDER BY id`,
        [folderId]
      );
      // The key changes whenever a document does, so writers need not invalidate the cache.
      const key = JSON.stringify(documents);
      if (entry?.key !== key)
        entry = { key, index: await loadIndex(database, documents, dimension) };
      return entry.index;
    },
    clear() {
      entry = null;
    },
  };
}

async function loadIndex(
  database: SqlExecutor,
  documents: readonly ReadyDocument[],
  dimension: number
): Promise<VectorIndex> {
  const wordCount = getSignCodeWordCount(dimension);
  const rowCount = sumBy(documents, document => document.chunkCount);
  const rowNumbers = new Int32Array(rowCount);
  const signCodes = new Int32Array(rowCount * wordCount);
  let row = 0;
  for (const document of documents) {
    for (let ordinal = 0; ordinal < document.chunkCount; ordinal += SIGN_CODES_PER_PAGE) {
      const page = await database.selectAll<{ rowNumber: number; signCode: ArrayBuffer }>(
        `SELECT rowNumber, signCode FROM chunks
         WHERE documentId = ? AND ordinal >= ? AND ordinal < ? AND signCode IS NOT NULL`,
        [document.id, ordinal, ordinal + SIGN_CODES_PER_PAGE]
      );
      for (const { rowNumber, signCode } of page) {
        rowNumbers[row] = rowNumber;
        signCodes.set(new Int32Array(signCode), row * wordCount);
        row++;
      }
    }
  }
  return { rowNumbers, signCodes };
}

export async function readVectors(
  database: SqlExecutor,
  rowNumbers: readonly number[]
): Promise<StoredVector[]> {
  const rows = await database.selectAll<{ rowNumber: number; vector: ArrayBuffer }>(
    `SELECT rowNumber, vector FROM chunks
     WHERE rowNumber IN (SELECT value FROM json_each(?)) AND vector IS NOT NULL`,
    [JSON.stringify(rowNumbers)]
  );
  return rows.map(({ rowNumber, vector }) => ({ rowNumber, vector: new Float32Array(vector) }));
}
