import { createCancellationError, toErrorInfo, type KnowledgeBaseSettings } from '../core';
import type { SqlExecutor } from '../database';
import type { KnowledgeDependencies } from './knowledgeDependencies';
import { ensureKnowledgeBase, knowledgeSettingsSchema } from './knowledgeSettings';
import { notifyFolderChanged } from './notifyFolderChanged';
import { runInterruptingTransaction } from './runInterruptingTransaction';
import { documentTable, IS_UNFINISHED, updateDocumentRow, updateKnowledgeBaseRow } from './tables';

const indexingSettingNames = ['searchMode', 'embedModelId', 'chunkSize', 'overlapPct'];

/** A change to how documents are indexed stops the running work first, so no text uses the old one. */
export async function updateKnowledgeSettings(
  dependencies: KnowledgeDependencies,
  folderId: string,
  changes: Partial<KnowledgeBaseSettings>
): Promise<void> {
  const validChanges = knowledgeSettingsSchema.partial().parse(changes);
  async function saveChanges(transaction: SqlExecutor) {
    await ensureKnowledgeBase(transaction, folderId);
    await updateKnowledgeBaseRow(transaction, folderId, validChanges);
  }

  if (indexingSettingNames.some(name => name in validChanges)) {
    return runInterruptingTransaction(dependencies, folderId, saveChanges);
  }
  await dependencies.database.runTransaction(saveChanges);
  notifyFolderChanged(dependencies, folderId);
}

/** Chunks and embeds every document again, from its stored text. */
export function rebuildIndex(dependencies: KnowledgeDependencies, folderId: string): Promise<void> {
  return runInterruptingTransaction(dependencies, folderId, async transaction => {
    await updateKnowledgeBaseRow(transaction, folderId, { dim: null, indexFingerprint: null });
    await transaction.execute(
      `UPDATE documents
       SET state = 'queued', error = NULL, chunkCount = NULL, awaitsRebuild = 1, updatedAt = ?
       WHERE folderId = ? AND sectionCount IS NOT NULL`,
      [Date.now(), folderId]
    );
  });
}

/** Continues a rebuild that failed or was cancelled, without embedding a finished chunk again. */
export function resumeRebuild(
  dependencies: KnowledgeDependencies,
  folderId: string
): Promise<void> {
  return runInterruptingTransaction(dependencies, folderId, async transaction => {
    await transaction.execute(
      `UPDATE documents SET state = 'queued', error = NULL, updatedAt = ?
       WHERE folderId = ? AND awaitsRebuild`,
      [Date.now(), folderId]
    );
  });
}

/** Stops the folder's unfinished documents. Each keeps its progress for `retryDocument`. */
export function cancelIndexing(
  dependencies: KnowledgeDependencies,
  folderId: string
): Promise<void> {
  return runInterruptingTransaction(dependencies, folderId, async transaction => {
    await transaction.execute(
      `UPDATE documents SET state = 'error', error = ?, updatedAt = ?
       WHERE folderId = ? AND ${IS_UNFINISHED}`,
      [JSON.stringify(toErrorInfo(createCancellationError())), Date.now(), folderId]
    );
  });
}

export interface RetryInput {
  password?: string;
  encoding?: string;
}

/** Queues a failed document again, with the PDF `password` or text `encoding` that it lacked. */
export async function retryDocument(
  dependencies: KnowledgeDependencies,
  documentId: string,
  { password, encoding }: RetryInput = {}
): Promise<void> {
  const { database, indexingQueue } = dependencies;
  const { folderId } = await documentTable.get(database, documentId);
  if (password !== undefined) indexingQueue.setPassword(documentId, password);
  await updateDocumentRow(database, documentId, { state: 'queued', error: null, encoding });
  notifyFolderChanged(dependencies, folderId);
  indexingQueue.startFolder(folderId);
}
