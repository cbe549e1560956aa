import { AppError, hasErrorCode, type IndexingProgress, type Model } from '../../core';
import { embedTexts } from '../embedTexts';
import { createSignCode } from '../retrieval/vectors';
import { knowledgeBaseTable, updateKnowledgeBaseRow } from '../tables';
import type { IndexingDependencies, IndexingJob } from './indexingJob';
import { retryWithBackoff } from './retryWithBackoff';

const INITIAL_BATCH_SIZE = 32;

interface PendingChunk {
  rowNumber: number;
  text: string;
}

/** Embeds the document's chunks in order. Each batch is stored, so a later run continues after it. */
export async function embedChunks(
  dependencies: IndexingDependencies,
  job: IndexingJob,
  model: Model
): Promise<void> {
  const { database, networkStatus } = dependencies;
  const { document, signal, onProgress } = job;
  const countChunks = (column: string) =>
    database.selectValue<number>(`SELECT count(${column}) FROM chunks WHERE documentId = ?`, [
      document.id,
    ]);
  const totalCount = await countChunks('*');
  let completedCount = await countChunks('signCode');
  let batchSize = INITIAL_BATCH_SIZE;

  while (completedCount < totalCount) {
    const progress: IndexingProgress = { step: 'embedding', completedCount, totalCount };
    onProgress(progress);
    const batch = await database.selectAll<PendingChunk>(
      'SELECT rowNumber, text FROM chunks WHERE documentId = ? AND ordinal >= ? ORDER BY ordinal LIMIT ?',
      [document.id, completedCount, batchSize]
    );
    if (batch.length === 0) throw new AppError('not_found', `document ${document.id} was deleted`);
    try {
      await retryWithBackoff(() => embedBatch(dependencies, job, model, batch), {
        networkStatus,
        signal,
        onRetry: retryCause => onProgress({ ...progress, retryCause }),
      });
      completedCount += batch.length;
    } catch (error) {
      batchSize = reduceBatchSize(batch, error);
    }
  }
}

/** Returns the size to try after `batch` failed with `error`, or throws if no size can help. */
function reduceBatchSize(batch: readonly PendingChunk[], error: unknown): number {
  const isTooLarge = hasErrorCode(error, 'input_too_large');
  // Services word their batch limits in many ways, so an unexplained refusal can be one too.
  const mayBeBatchLimit = isTooLarge || hasErrorCode(error, 'request_rejected');
  if (mayBeBatchLimit && batch.length > 1) return Math.ceil(batch.length / 2);
  if (!isTooLarge) throw error;
  throw new AppError('chunk_too_long', error.message, { length: batch[0]!.text.length });
}

async function embedBatch(
  dependencies: IndexingDependencies,
  { document: { folderId }, signal }: IndexingJob,
  model: Model,
  batch: readonly PendingChunk[]
): Promise<void> {
  const { database } = dependencies;
  const { dim } = await knowledgeBaseTable.get(database, folderId);
  const vectors = await embedTexts(dependencies, {
    model,
    texts: batch.map(chunk => chunk.text),
    purpose: 'document',
    dimension: dim,
    signal,
  });
  await database.runTransaction(async transaction => {
    if (dim === null)
      await updateKnowledgeBaseRow(transaction, folderId, { dim: vectors[0]!.length });
    for (const [index, vector] of vectors.entries()) {
      await transaction.execute(
        'UPDATE chunks SET dim = ?, signCode = ?, vector = ? WHERE rowNumber = ?',
        [vector.length, createSignCode(vector).buffer, vector.buffer, batch[index]!.rowNumber]
      );
    }
  });
}
